import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { PLAN_PRODUCT_ID } from '../products';
import type { PurchaseVerifier, Verification } from '../verifier';
import { getSuccessBody, sendStoreRequest, STORE_TIMEOUT_MS, type StoreResponse } from './storeRequest';

const APPLE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ERROR_CODES = { invalidTransactionId: 4000006, transactionIdNotFound: 4040010 };
const SUBSCRIPTION_STATUSES = { active: 1, billingGracePeriod: 4 };

interface AppleVerifierOptions {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  urls?: typeof APPLE_URLS;
}

// The signature is not checked, because the payload comes from Apple over TLS and never from the app.
const jwsPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const signedTransactionSchema = jwsPayloadSchema.pipe(
  z.object({
    originalTransactionId: z.string(),
    bundleId: z.string(),
    productId: z.string(),
    expiresDate: z.number().optional(),
    revocationDate: z.number().optional(),
  }),
);
const transactionResponseSchema = z.object({ signedTransactionInfo: signedTransactionSchema });
const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: signedTransactionSchema,
  signedRenewalInfo: jwsPayloadSchema.pipe(z.object({ gracePeriodExpiresDate: z.number().optional() })),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});
const unknownTransactionErrorSchema = z.object({ errorCode: z.literal(Object.values(ERROR_CODES)) });

function isUnknownTransaction(response: StoreResponse): boolean {
  return unknownTransactionErrorSchema.safeParse(response.body).success;
}

function createBearerToken({ bundleId, issuerId, keyId, privateKey }: AppleVerifierOptions): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Falls back to the sandbox, because App Review buys there and production answers 401 until the first release. */
async function fetchResource(options: AppleVerifierOptions, path: string, signal: AbortSignal): Promise<StoreResponse> {
  const { urls = APPLE_URLS } = options;
  const request = { headers: { Authorization: `Bearer ${await createBearerToken(options)}` }, signal };
  const productionResponse = await sendStoreRequest(urls.production + path, request);
  if (productionResponse.status !== 401 && !isUnknownTransaction(productionResponse)) {
    return productionResponse;
  }
  const sandboxResponse = await sendStoreRequest(urls.sandbox + path, request);
  // After a 401 from production, a transaction that the sandbox lacks may still be a paid one.
  return isUnknownTransaction(sandboxResponse) ? productionResponse : sandboxResponse;
}

function parseSubscriptionStatus(body: unknown, purchaseKey: string): Verification {
  const lastTransaction = statusResponseSchema
    .parse(body)
    .data.flatMap(group => group.lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === purchaseKey);
  if (!lastTransaction) {
    return { status: 'invalid' };
  }

  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = lastTransaction;
  const expiryTime = {
    [SUBSCRIPTION_STATUSES.active]: transaction.expiresDate,
    [SUBSCRIPTION_STATUSES.billingGracePeriod]: renewal.gracePeriodExpiresDate,
  }[status];
  if (expiryTime === undefined) {
    return { status: 'ended', purchaseKey };
  }
  // The transaction id cannot identify the period, because a restore changes it too.
  const subscription = { periodId: String(transaction.expiresDate), expiresAt: new Date(expiryTime) };
  return { status: 'purchased', purchaseKey, subscription };
}

/** Looks up a transaction id in the App Store Server API. */
export function createAppleVerifier(options: AppleVerifierOptions): PurchaseVerifier {
  return {
    async verifyReceipt({ productId, receipt }) {
      if (!/^\d+$/.test(receipt)) {
        return { status: 'invalid' };
      }
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const response = await fetchResource(options, `/inApps/v1/transactions/${receipt}`, signal);
      if (isUnknownTransaction(response)) {
        return { status: 'invalid' };
      }

      const transaction = transactionResponseSchema.parse(getSuccessBody(response)).signedTransactionInfo;
      if (transaction.bundleId !== options.bundleId || transaction.productId !== productId) {
        return { status: 'invalid' };
      }
      const purchaseKey = transaction.originalTransactionId;
      if (productId !== PLAN_PRODUCT_ID) {
        return { status: transaction.revocationDate === undefined ? 'purchased' : 'ended', purchaseKey };
      }

      const statusResponse = await fetchResource(options, `/inApps/v1/subscriptions/${receipt}`, signal);
      return parseSubscriptionStatus(getSuccessBody(statusResponse), purchaseKey);
    },
  };
}
