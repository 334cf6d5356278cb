import express, { type RequestHandler } from 'express';

/** PostgreSQL refuses U+0000 and lone surrogates, so one such character would block a device's sync queue. */
function sanitizeString(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

export function parseJsonBody(maxBytes: number): RequestHandler {
  return express.json({ limit: maxBytes, reviver: sanitizeString });
}
