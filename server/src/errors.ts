import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,

  // Sign-in failures are not 401, which tells the app that its session has ended.
  invalid_email: 400,
  wrong_code: 400,
  expired_code: 400,
  too_many_attempts: 429,
  mail_unavailable: 503,

  epoch_changed: 410,
  too_many_changes: 413,

  insufficient_credits: 402,
  duplicate_request: 409,
  chapter_too_long: 413,
  ai_failed: 502,
  ai_unavailable: 503,

  unknown_referral_code: 404,
  self_referral: 422,
  already_referred: 409,

  purchase_pending: 409,
  purchase_invalid: 422,
  purchase_owned_by_another_account: 409,
  purchase_not_assignable: 422,
  store_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ErrorResponse' });

/** A failure that the client receives as `{ code, message }`. `options.cause` is logged when `status` is 5xx. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** An invalid setting. Its message is printed for the operator, so it holds no secret. */
export class ConfigError extends Error {}
