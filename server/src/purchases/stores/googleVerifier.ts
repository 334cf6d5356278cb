import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { PLAN_PRODUCT_ID } from '../products';
import type { PurchaseVerifier, StoreReceipt, Verification } from '../verifier';
import { getSuccessBody, sendStoreRequest, STORE_TIMEOUT_MS, type StoreResponse } from './storeRequest';

const GOOGLE_URLS = {
  api: 'https://androidpublisher.googleapis.com',
  token: 'https://oauth2.googleapis.com/token',
};
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// CANCELED means that renewal is off; the subscription runs until its expiryTime.
const PAID_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface GoogleVerifierOptions {
  packageName: string;
  serviceAccountEmail: string;
  privateKey: KeyObject;
  urls?: typeof GOOGLE_URLS;
}

const tokenResponseSchema = z.object({ access_token: z.string() });
const errorResponseSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });
const productPurchaseSchema = z.object({
  productLineItem: z.array(z.object({ productId: z.string() })),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'CANCELLED', 'PENDING']) }),
});
const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.looseObject({ productId: z.string() })),
});
const paidLineItemSchema = z.object({
  expiryTime: z.iso.datetime({ offset: true }),
  latestSuccessfulOrderId: z.string().optional(),
});

async function fetchAccessToken(options: GoogleVerifierOptions, signal: AbortSignal): Promise<string> {
  const { serviceAccountEmail, privateKey, urls = GOOGLE_URLS } = options;
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccountEmail)
    .setAudience(urls.token)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await sendStoreRequest(urls.token, { method: 'POST', body, signal });
  return tokenResponseSchema.parse(getSuccessBody(response)).access_token;
}

function isUnknownToken({ status, body }: StoreResponse): boolean {
  // A wrong packageName also gives 404, and must not make paid receipts invalid.
  const reason = errorResponseSchema.safeParse(body).data?.error.errors[0]?.reason;
  return UNKNOWN_TOKEN_STATUSES.includes(status) && reason !== 'applicationNotFound';
}

/** Ignores `consumptionState`, because the app may consume a purchase before the server has recorded it. */
function parseProductPurchase(body: unknown, { productId, receipt }: StoreReceipt): Verification {
  const { productLineItem, purchaseStateContext } = productPurchaseSchema.parse(body);
  if (!productLineItem.some(item => item.productId === productId)) {
    return { status: 'invalid' };
  }
  if (purchaseStateContext.purchaseState === 'PENDING') {
    return { status: 'pending' };
  }
  return { status: purchaseStateContext.purchaseState === 'PURCHASED' ? 'purchased' : 'ended', purchaseKey: receipt };
}

function parseSubscriptionPurchase(body: unknown, { productId, receipt }: StoreReceipt): Verification {
  const { subscriptionState, linkedPurchaseToken, lineItems } = subscriptionPurchaseSchema.parse(body);
  const lineItem = lineItems.find(item => item.productId === productId);
  if (!lineItem) {
    return { status: 'invalid' };
  }
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    return { status: 'pending' };
  }
  if (!PAID_SUBSCRIPTION_STATES.includes(subscriptionState)) {
    return { status: 'ended', purchaseKey: receipt };
  }

  const { expiryTime, latestSuccessfulOrderId } = paidLineItemSchema.parse(lineItem);
  const subscription = {
    periodId: latestSuccessfulOrderId ?? receipt,
    expiresAt: new Date(expiryTime),
    replacedPurchaseKey: linkedPurchaseToken,
  };
  return { status: 'purchased', purchaseKey: receipt, subscription };
}

/** Looks up a purchase token in the Google Play Developer API. */
export function createGoogleVerifier(options: GoogleVerifierOptions): PurchaseVerifier {
  const { packageName, urls = GOOGLE_URLS } = options;
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${packageName}/purchases`;

  return {
    async verifyReceipt(storeReceipt) {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const isSubscription = storeReceipt.productId === PLAN_PRODUCT_ID;
      const resourceName = isSubscription ? 'subscriptionsv2' : 'productsv2';
      const url = `${purchasesUrl}/${resourceName}/tokens/${encodeURIComponent(storeReceipt.receipt)}`;
      const headers = { Authorization: `Bearer ${await fetchAccessToken(options, signal)}` };
      const response = await sendStoreRequest(url, { headers, signal });
      if (isUnknownToken(response)) {
        return { status: 'invalid' };
      }
      const parsePurchase = isSubscription ? parseSubscriptionPurchase : parseProductPurchase;
      return parsePurchase(getSuccessBody(response), storeReceipt);
    },
  };
}
