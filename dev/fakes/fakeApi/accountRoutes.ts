import { v4 as createUuid } from 'uuid';

import type { ApiSchemas } from '../../../src/api/types';
import { isConsumable } from '../../../src/domain/purchase';
import { REFERRAL_CREDITS } from '../../../src/domain/referralCode';
import { createApiError, type FakeRequest, type FakeRoutes } from './routing';
import type { FakeState, FakeUser } from './state';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[Math.floor(Math.random() * alphabet.length)]).join('');
}

function normalizeEmail(input: string): string {
  const email = input.trim().toLowerCase();
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw createApiError(400, 'invalid_email');
  }
  return email;
}

function createUser(email: string): FakeUser {
  const account = {
    uid: createUuid(),
    freeCredits: 3,
    packCredits: 0,
    planCredits: 0,
    planActive: false,
    planRenewsAt: null,
    referralCode: generateCode('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 8),
    referredBy: null,
    entitlements: [],
    purchases: [],
  };
  return { email, account, syncCounter: 0, records: new Map() };
}

export function createSession(state: FakeState, email: string, deviceId: string): ApiSchemas['SessionResponse'] {
  const existingUser = state.usersByEmail.get(email);
  const user = existingUser ?? createUser(email);
  const token = createUuid();
  state.usersByEmail.set(email, user);
  state.sessionsByToken.set(token, { token, deviceId, user });
  return { token, account: user.account, isNewAccount: !existingUser };
}

export const accountRoutes: FakeRoutes = {
  'POST /auth/code': ({ state, body }: FakeRequest<ApiSchemas['SignInCodeRequest']>) => {
    const code = generateCode('0123456789', 6);
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    state.codesByEmail.set(normalizeEmail(body.email), { code, expiresAt, attemptCount: 0 });
    state.lastSignInCode = code;
  },

  'POST /auth/session': ({ state, body }: FakeRequest<ApiSchemas['SessionRequest']>) => {
    const email = normalizeEmail(body.email);
    const activeCode = state.codesByEmail.get(email);
    if (!activeCode || activeCode.expiresAt <= Date.now()) {
      throw createApiError(400, 'expired_code');
    }
    activeCode.attemptCount += 1;
    if (activeCode.attemptCount > MAX_ATTEMPT_COUNT) {
      throw createApiError(429, 'too_many_attempts');
    }
    if (activeCode.code !== body.code.replace(/\D/g, '')) {
      throw createApiError(400, 'wrong_code');
    }
    state.codesByEmail.delete(email);
    return createSession(state, email, body.deviceId);
  },

  'DELETE /auth/session': ({ state, session }) => {
    state.sessionsByToken.delete(session.token);
  },

  'GET /account': ({ session }) => session.user.account,

  'POST /account/delete': ({ state, session: { user } }) => {
    const releasedIds = user.account.purchases
      .filter(({ productId }) => !isConsumable(productId))
      .map(({ purchaseId }) => purchaseId);
    state.purchaseIdsByReceipt = new Map([...state.purchaseIdsByReceipt].filter(([, id]) => !releasedIds.includes(id)));
    state.usersByEmail.delete(user.email);
    state.sessionsByToken = new Map([...state.sessionsByToken].filter(([, session]) => session.user !== user));
  },

  'POST /referrals/claim': ({ state, session, body }: FakeRequest<ApiSchemas['ClaimReferralRequest']>) => {
    const { account } = session.user;
    const code = body.code.replace(/[\s-]/g, '').toUpperCase();
    const referrer = [...state.usersByEmail.values()].find(user => user.account.referralCode === code);
    if (account.referredBy) {
      throw createApiError(409, 'already_referred');
    }
    if (!referrer) {
      throw createApiError(404, 'unknown_referral_code');
    }
    if (referrer === session.user) {
      throw createApiError(422, 'self_referral');
    }
    account.referredBy = code;
    account.freeCredits += REFERRAL_CREDITS;
    referrer.account.freeCredits += REFERRAL_CREDITS;
    return account;
  },
};
