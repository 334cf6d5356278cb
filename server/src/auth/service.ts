import { getAccount } from '../accounts/getAccount';
import { findOrCreateAccount } from '../accounts/service';
import { ApiError } from '../errors';
import { computeHmac } from '../hash';
import { refreshPlans, type PlanDependencies } from '../purchases/plans';
import type { RateLimiter } from '../rateLimits/rateLimiter';
import type { Mailer } from './mailer';
import { normalizeEmail } from './normalizeEmail';
import type { SessionRequest, SessionResponse } from './schemas';
import { createSession } from './sessions';
import { generateSignInCode, redeemSignInCode, storeSignInCode } from './signInCodes';

export interface AuthDependencies extends PlanDependencies {
  rateLimiter: RateLimiter;
  mailer: Mailer;
  emailHashKey: string;
}

function hashCode(emailHashKey: string, email: string, code: string): string {
  return computeHmac(emailHashKey, `${email}:${code}`);
}

export async function requestSignInCode(dependencies: AuthDependencies, emailInput: string): Promise<void> {
  const { database, rateLimiter, mailer, emailHashKey } = dependencies;
  const email = normalizeEmail(emailInput);
  const emailHash = computeHmac(emailHashKey, email);
  await rateLimiter.consume('signInCodeByEmail', emailHash);

  const code = generateSignInCode();
  try {
    await mailer.sendSignInCode(email, code);
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message', { cause });
  }
  // Stored after sending, so that a failed resend leaves the previous code valid.
  await storeSignInCode(database, emailHash, hashCode(emailHashKey, email, code));
}

export async function signIn(dependencies: AuthDependencies, request: SessionRequest): Promise<SessionResponse> {
  const { database, emailHashKey } = dependencies;
  const email = normalizeEmail(request.email);
  const emailHash = computeHmac(emailHashKey, email);
  await redeemSignInCode(database, emailHash, hashCode(emailHashKey, email, request.code));

  const { uid, isNewAccount } = await findOrCreateAccount(database, emailHash);
  const token = await createSession(database, uid, request.deviceId);
  await refreshPlans(dependencies, uid);
  return { token, account: await getAccount(database, uid), isNewAccount };
}
