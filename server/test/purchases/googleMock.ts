import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createGoogleVerifier } from '../../src/purchases/stores/googleVerifier';
import { startHttpMock } from '../support/httpMock';

const CREDENTIALS = { packageName: 'com.quillstep', serviceAccountEmail: 'billing@example.com' };
const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = '/androidpublisher/v3/applications/:packageName/purchases';
const PURCHASE_STATES = { paid: 'PURCHASED', pending: 'PENDING', refunded: 'CANCELLED' };
const SUBSCRIPTION_STATES = {
  paid: 'ACTIVE',
  pending: 'PENDING',
  cancelled: 'CANCELED',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2_048 });

function sendError(response, code, reason) {
  response.status(code).json({ error: { code, errors: [{ reason }] } });
}

async function issueAccessToken(request, response) {
  const { payload } = await jwtVerify(request.body.assertion, publicKey, {
    issuer: CREDENTIALS.serviceAccountEmail,
    audience: `http://${request.host}/token`,
    requiredClaims: ['iat', 'exp'],
  });
  const isValid =
    request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
  return isValid ? response.json({ access_token: ACCESS_TOKEN, expires_in: 3_599 }) : response.sendStatus(400);
}

/** Mocks Google's token endpoint and Play Developer API. `failureStatus` and `failureReason` make the latter fail. */
export async function startGoogleMock() {
  const mock = {
    purchases: new Map(),
    failureStatus: null,
    failureReason: 'backendError',
    generateReceipt: randomUUID,
  };
  const router = Router().post('/token', issueAccessToken);

  router.param('token', (request, response, next, token) => {
    response.locals.purchase = mock.purchases.get(token);
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return sendError(response, 401, 'authError');
    }
    if (mock.failureStatus) {
      return sendError(response, mock.failureStatus, mock.failureReason);
    }
    return response.locals.purchase?.appId === request.params.packageName
      ? next()
      : sendError(response, 400, 'invalid');
  });
  router.get(`${PURCHASES_PATH}/productsv2/tokens/:token`, (_request, response) => {
    const { productId, state, isConsumed } = response.locals.purchase;
    const consumptionState = `CONSUMPTION_STATE_${isConsumed ? 'CONSUMED' : 'YET_TO_BE_CONSUMED'}`;
    response.json({
      productLineItem: [{ productId, productOfferDetails: { quantity: 1, consumptionState } }],
      purchaseStateContext: { purchaseState: PURCHASE_STATES[state] },
    });
  });
  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (_request, response) => {
    const { receipt, productId, state, periodIndex, expiresAt, linkedPurchaseToken } = response.locals.purchase;
    const period = { expiryTime: expiresAt.toISOString(), latestSuccessfulOrderId: `GPA.${receipt}..${periodIndex}` };
    response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${SUBSCRIPTION_STATES[state]}`,
      linkedPurchaseToken,
      lineItems: [{ productId, ...(state === 'pending' ? {} : period) }],
    });
  });

  const url = await startHttpMock(router);
  const urls = { api: url, token: `${url}/token` };
  return { mock, purchaseVerifier: createGoogleVerifier({ ...CREDENTIALS, privateKey, urls }) };
}
