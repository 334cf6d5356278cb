import { setMaxListeners } from 'node:events';
import { finished } from 'node:stream/promises';

import type { Response } from 'express';

import { getAccount } from '../accounts/getAccount';
import type { Account } from '../accounts/schemas';
import { chargeCredit, confirmCharge, refundCharge } from '../credits/service';
import { ApiError } from '../errors';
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

interface AiOperation<Body, Result> {
  type: AiRequestType;
  body: Body;
  generateResult: (context: ModelContext, body: Body) => Promise<Result>;
  countItems: (result: Result) => number;
  response: Response<NoInfer<Result> & { account: Account }>;
}

/** Charges one credit and answers with the result. The charge stands only if a non-empty result is sent in full. */
export async function serveAiRequest<Body extends AiRequest, Result>(
  dependencies: AiDependencies,
  { type, body, generateResult, countItems, response }: AiOperation<Body, Result>,
): Promise<void> {
  const { database, rateLimiter, languageModel, aiTimeoutMs = DEFAULT_AI_TIMEOUT_MS } = dependencies;
  const { uid } = response.req.session;
  const requestKey = { uid, requestId: body.requestId };
  if (!languageModel) {
    throw new ApiError('ai_unavailable', 'The server has no language model configured');
  }
  const { signal, delivery } = monitorResponse(response, aiTimeoutMs);

  await rateLimiter.consume('aiRequestByAccount', uid);
  await refreshPlans(dependencies, uid);
  await chargeCredit(database, { ...requestKey, storyId: body.storyId, type });

  try {
    const result = await generateResult({ languageModel, signal }, body);
    if (countItems(result) === 0) {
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
