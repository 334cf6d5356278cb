import type { Response } from 'express';
import type { z } from 'zod';

import { ApiError } from '../errors';

const MAX_REPORTED_ISSUES = 5;

/** The one description of a route, from which its validation, handler types and OpenAPI entry come. */
export interface RouteDefinition {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In Express syntax, such as `/stories/:storyId`. */
  path: string;
  operationId: string;
  summary: string;
  /** Whether the route needs no bearer token. */
  isPublic?: boolean;
  paramsSchema?: z.ZodObject;
  querySchema?: z.ZodObject;
  requestSchema?: z.ZodType;
  /** Absent when the route answers 204. */
  responseSchema?: z.ZodType;
  /** The statuses whose body is `responseSchema`; `[200]` by default. */
  responseStatuses?: number[];
}

export type RouteResponse<Route extends RouteDefinition> = Response<z.output<Route['responseSchema']>>;

/** Validates a request's body, query or params, and throws `invalid_request` when `input` does not match. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const descriptions = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new ApiError('invalid_request', descriptions.join('; '));
  }
  return result.data;
}
