import { expect, it } from 'vitest';

import { startTestServer } from '../support/server';

const server = await startTestServer();

it('starts an account with 3 free credits and no purchases', async () => {
  const client = await server.signIn();

  const { body } = await client.http.get('/account').expect(200);

  expect(body).toEqual({
    uid: client.uid,
    freeCredits: 3,
    packCredits: 0,
    planCredits: 0,
    planActive: false,
    planRenewsAt: null,
    referralCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    referredBy: null,
    entitlements: [],
    purchases: [],
  });
});
