import { postPurchase } from '../credits/support';
import { DAY_MS } from '../support/clock';
import { startTestServer } from '../support/server';
import { startAppleMock } from './appleMock';
import { startGoogleMock } from './googleMock';

const START_TIME = Date.now();

export function getDate(dayOffset) {
  return new Date(START_TIME + dayOffset * DAY_MS);
}

/** Starts a server whose real verifier for `store` talks to a mock of that store. */
export async function startStoreFixture(store) {
  const { mock, purchaseVerifier } = await { apple: startAppleMock, google: startGoogleMock }[store]();
  const server = await startTestServer({ purchaseVerifier });
  const client = await server.signIn();

  return {
    mock,
    server,
    client,
    /** Adds a purchase to the mock. Changing the returned object changes what the mock reports. */
    addPurchase(productId, overrides = {}) {
      const expiresAt = productId === 'ai_monthly' ? getDate(30) : undefined;
      const defaults = { receipt: mock.generateReceipt(), appId: 'com.quillstep', state: 'paid', periodIndex: 0 };
      const purchase = { ...defaults, productId, expiresAt, ...overrides };
      mock.purchases.set(purchase.receipt, purchase);
      return purchase;
    },
    sendReceipt: ({ productId, receipt }, sender = client) => postPurchase(sender, productId, { store, receipt }),
  };
}
