import { setMaxListeners } from 'node:events';
import { finished } from 'node:stream/promises';

import type { RequestHandler, Response } from 'express';
import type { z } from 'zod';

import { getAccount } from '../accounts/getAccount';
import type { Account } from '../accounts/schemas';
import { chargeCredit, confirmCharge, refundCharge } from '../credits/service';
import { ApiError } from '../errors';
import { parseRequest } from '../http/route';
import { refreshPlans, type PlanDependencies } from '../purchases/plans';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import { LanguageModelError, type LanguageModel, type ModelContext } from './languageModel';
import type { AiRequest, AiRequestType } from './schemas';

// Shorter than the app's 30 s timeout, so that the app receives the failure.
const DEFAULT_AI_TIMEOUT_MS = 25_000;

export interface AiDependencies extends PlanDependencies {
  rateLimiter: RateLimiter;
  languageModel: LanguageModel | null;
  aiTimeoutMs?: number;
}

export interface AiOperation<Body, Result> {
  route: {
    path: string;
    operationId: AiRequestType;
    requestSchema: z.ZodType<NoInfer<Body>>;
    responseSchema: z.ZodType<NoInfer<Result> & { account: Account }>;
  };
  /** Runs before the charge. */
  assertLimits?: (body: Body) => void;
  generateResult: (context: ModelContext, body: Body) => Promise<Result>;
  getItems: (result: Result) => unknown[];
}

/** The handler charges one credit, and keeps the charge only if it sends a non-empty result in full. */
export function createAiHandler<Body extends AiRequest, Result>(
  dependencies: AiDependencies,
  { route, assertLimits, generateResult, getItems }: AiOperation<Body, Result>,
): RequestHandler {
  const { database, rateLimiter, languageModel, aiTimeoutMs = DEFAULT_AI_TIMEOUT_MS } = dependencies;

  return async (request, response) => {
    const body = parseRequest(route.requestSchema, request.body);
    assertLimits?.(body);
    const { uid } = request.session;
    const requestKey = { uid, requestId: body.requestId };
    if (!languageModel) {
      throw new ApiError('ai_unavailable', 'The server has no language model configured');
    }
    const { signal, delivery } = monitorResponse(response, aiTimeoutMs);

    await rateLimiter.consume('aiRequestByAccount', uid);
    await refreshPlans(dependencies, uid);
    await chargeCredit(database, { ...requestKey, storyId: body.storyId, type: route.operationId });

    try {
      const result = await generateResult({ languageModel, signal }, body);
      if (getItems(result).length === 0) {
        await refundCharge(database, requestKey);
      }
      response.json({ ...result, account: await getAccount(database, uid) });
    } catch (error) {
      await refundCharge(database, requestKey);
      throw error instanceof LanguageModelError ? new ApiError('ai_failed', error.message, { cause: error }) : error;
    }

    if (await delivery) {
      await confirmCharge(database, requestKey);
    } else {
      await refundCharge(database, requestKey);
    }
  };
}

/**
 * `delivery` resolves to false if the connection closes before the reply is written. `signal` aborts after
 * `timeoutMs` or when `response` ends in either way, which cancels the model requests still in progress.
 */
function monitorResponse(response: Response, timeoutMs: number): { signal: AbortSignal; delivery: Promise<boolean> } {
  const controller = new AbortController();
  // Each proofreading chunk adds a listener, and Node warns past 10.
  setMaxListeners(Infinity, controller.signal);
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const delivery = finished(response)
    .then(
      () => response.writableEnded,
      () => false,
    )
    .finally(() => {
      clearTimeout(timer);
      controller.abort();
    });
  return { signal: controller.signal, delivery };
}
