import { once } from 'node:events';

import express from 'express';
import { onTestFinished } from 'vitest';

/** Serves `handler` on loopback until the current test ends, and returns its URL. */
export async function startHttpMock(handler) {
  const listener = express().use(express.json(), express.urlencoded(), handler).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close().closeAllConnections());
  return `http://127.0.0.1:${listener.address().port}`;
}
