import { expect, it } from 'vitest';

import { countByStatus, fetchAccount } from '../credits/support';
import { startTestServer } from '../support/server';

const server = await startTestServer();

function createClients(clientCount) {
  return Promise.all(
    Array.from({ length: clientCount }, async () => {
      const client = await server.signIn();
      return { ...client, code: (await fetchAccount(client)).referralCode };
    }),
  );
}

function claimCode(client, code) {
  return client.http.post('/referrals/claim').send({ code });
}

async function fetchFreeCredits(clients) {
  return (await Promise.all(clients.map(fetchAccount))).map(account => account.freeCredits);
}

it('gives both accounts 5 free credits', async () => {
  const [claimant, referrer] = await createClients(2);

  const { body } = await claimCode(claimant, referrer.code).expect(200);

  expect(body).toMatchObject({ freeCredits: 8, referredBy: referrer.code });
  expect(await fetchAccount(referrer)).toMatchObject({ freeCredits: 8, referredBy: null });
});

it.each(['-', ' ', '\u00A0–\u200B'])('ignores case and the separator %j', async separator => {
  const [claimant, { code }] = await createClients(2);

  const { body } = await claimCode(claimant, ` ${code.slice(0, 4)}${separator}${code.slice(4)}\n`.toLowerCase());

  expect(body.referredBy).toBe(code);
});

it('refuses an unknown code', async () => {
  const { body } = await claimCode(await server.signIn(), '00000000').expect(404);

  expect(body.code).toBe('unknown_referral_code');
});

it("refuses the account's own code", async () => {
  const [client] = await createClients(1);

  const { body } = await claimCode(client, client.code).expect(422);

  expect(body.code).toBe('self_referral');
  expect(await fetchAccount(client)).toMatchObject({ freeCredits: 3, referredBy: null });
});

it('refuses a second claim, even after the first referrer is deleted', async () => {
  const [claimant, firstReferrer, secondReferrer] = await createClients(3);
  await claimCode(claimant, firstReferrer.code).expect(200);
  await firstReferrer.http.post('/account/delete').expect(204);

  const { body } = await claimCode(claimant, secondReferrer.code).expect(409);

  expect(body.code).toBe('already_referred');
  expect(await fetchFreeCredits([claimant, secondReferrer])).toEqual([8, 3]);
});

it('rewards concurrent claims once', async () => {
  const [claimant, referrer] = await createClients(2);

  const responses = await Promise.all(Array.from({ length: 10 }, () => claimCode(claimant, referrer.code)));

  expect(countByStatus(responses)).toEqual({ 200: 1, 409: 9 });
  expect(await fetchFreeCredits([claimant, referrer])).toEqual([8, 8]);
});

it('does not deadlock when two accounts claim each other at once', async () => {
  for (let attempt = 0; attempt < 20; attempt++) {
    const [first, second] = await createClients(2);

    const responses = await Promise.all([claimCode(first, second.code), claimCode(second, first.code)]);

    expect(countByStatus(responses)).toEqual({ 200: 2 });
    expect(await fetchFreeCredits([first, second])).toEqual([13, 13]);
  }
});

it('rate-limits failed claims', async () => {
  const rateLimits = { referralClaimByAccount: { maxRequests: 1, windowSeconds: 600 } };
  const client = await (await startTestServer({ rateLimits })).signIn();
  await claimCode(client, '00000000').expect(404);

  const { body } = await claimCode(client, '00000001').expect(429);

  expect(body.code).toBe('rate_limited');
});
