import { generateKeyPairSync, randomInt } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify, SignJWT } from 'jose';

import { createAppleVerifier } from '../../src/purchases/stores/appleVerifier';
import { startHttpMock } from '../support/httpMock';

const CREDENTIALS = { bundleId: 'com.quillstep', issuerId: 'test-issuer', keyId: 'test-key' };
const STATUS_BY_STATE = { paid: 1, expired: 2, onHold: 3, gracePeriod: 4, refunded: 5 };

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

function signTransaction({ receipt, originalReceipt = receipt, appId, productId, state, periodIndex, expiresAt }) {
  return signPayload({
    transactionId: String(Number(receipt) + periodIndex),
    originalTransactionId: originalReceipt,
    bundleId: appId,
    productId,
    expiresDate: state === 'gracePeriod' ? Date.now() - 1_000 : expiresAt?.getTime(),
    revocationDate: state === 'refunded' ? Date.now() : undefined,
  });
}

async function requireBearerToken(request, response, next) {
  const { payload, protectedHeader } = await jwtVerify(
    request.headers.authorization.replace('Bearer ', ''),
    publicKey,
    {
      issuer: CREDENTIALS.issuerId,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
    },
  );
  const isValid =
    payload.bid === CREDENTIALS.bundleId &&
    protectedHeader.kid === CREDENTIALS.keyId &&
    payload.exp - payload.iat <= 3_600;
  return isValid ? next() : response.sendStatus(401);
}

/** Mocks the App Store Server API. `failureStatus` makes its production environment fail. */
export async function startAppleMock() {
  const mock = { purchases: new Map(), failureStatus: null, generateReceipt: () => String(randomInt(2 ** 47)) };
  const router = Router().use(requireBearerToken);

  router.param('transactionId', (request, response, next, transactionId) => {
    const purchase = mock.purchases.get(transactionId);
    if (mock.failureStatus && request.params.environment === 'production') {
      return response.sendStatus(mock.failureStatus);
    }
    if (!purchase || request.params.environment !== (purchase.environment ?? 'production')) {
      return response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    response.locals.purchase = purchase;
    next();
  });
  router.get('/:environment/inApps/v1/transactions/:transactionId', async (_request, response) => {
    response.json({ signedTransactionInfo: await signTransaction(response.locals.purchase) });
  });
  router.get('/:environment/inApps/v1/subscriptions/:transactionId', async (_request, response) => {
    const { receipt, originalReceipt = receipt, state, expiresAt } = response.locals.purchase;
    const lastTransaction = {
      originalTransactionId: originalReceipt,
      status: STATUS_BY_STATE[state],
      signedTransactionInfo: await signTransaction(response.locals.purchase),
      signedRenewalInfo: await signPayload(
        state === 'gracePeriod' ? { gracePeriodExpiresDate: expiresAt.getTime() } : {},
      ),
    };
    response.json({ data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] });
  });

  const url = await startHttpMock(router);
  const urls = { production: `${url}/production`, sandbox: `${url}/sandbox` };
  return { mock, purchaseVerifier: createAppleVerifier({ ...CREDENTIALS, privateKey, urls }) };
}
