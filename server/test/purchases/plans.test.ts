import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it, vi } from 'vitest';

import { chargeCredit, refundCharge } from '../../src/credits/service';
import { postProofread } from '../ai/support';
import { fetchAccount, postPurchase } from '../credits/support';
import { advanceClock, DAY_MS, MINUTE_MS } from '../support/clock';
import { database } from '../support/database';
import { startTestServer } from '../support/server';
import { getDate } from './support';

const verifyReceipt = vi.fn();
const server = await startTestServer({ purchaseVerifier: { verifyReceipt } });
let client;
let purchaseKey;

function mockPaidPeriod(periodId, expiryDay) {
  const subscription = { periodId, expiresAt: getDate(expiryDay) };
  verifyReceipt.mockResolvedValue({ status: 'purchased', purchaseKey, subscription });
}

// Each test starts on day 0 with a plan that has 99 credits and expires on day 30.
beforeEach(async () => {
  client = await server.signIn();
  purchaseKey = randomUUID();
  mockPaidPeriod('period-1', 30);
  await postPurchase(client, 'ai_monthly').expect(200);
  await postProofread(client).expect(200);
  verifyReceipt.mockClear();
});

it('does not ask the store again within an hour', async () => {
  expect(await fetchAccount(client)).toMatchObject({ planCredits: 99, planRenewsAt: getDate(30).toISOString() });
  expect(verifyReceipt).not.toHaveBeenCalled();
});

it('keeps the balance when the receipt is sent again in the same period', async () => {
  const { body } = await postPurchase(client, 'ai_monthly');

  expect(body.account.planCredits).toBe(99);
});

it('resets to 100 credits at renewal, without carry-over', async () => {
  mockPaidPeriod('period-2', 60);
  advanceClock(30 * DAY_MS);

  expect(await fetchAccount(client)).toMatchObject({ planCredits: 100, planRenewsAt: getDate(60).toISOString() });
});

it('applies a renewal once before charging concurrent requests', async () => {
  mockPaidPeriod('period-2', 60);
  advanceClock(31 * DAY_MS);

  await Promise.all(Array.from({ length: 5 }, () => postProofread(client).expect(200)));

  expect(await fetchAccount(client)).toMatchObject({ planCredits: 95, freeCredits: 3 });
});

it('does not exceed 100 credits when a refund follows a renewal', async () => {
  const requestKey = { uid: client.uid, requestId: randomUUID() };
  await chargeCredit(database, { ...requestKey, storyId: randomUUID(), type: 'findGaps' });
  mockPaidPeriod('period-2', 60);
  await postPurchase(client, 'ai_monthly');

  await refundCharge(database, requestKey);

  expect((await fetchAccount(client)).planCredits).toBe(100);
});

it('keeps the remaining credits during a grace period', async () => {
  mockPaidPeriod('period-1', 37);
  advanceClock(31 * DAY_MS);

  expect(await fetchAccount(client)).toMatchObject({ planActive: true, planCredits: 99 });
});

it('resets the credits for a renewal that ends when the grace period would have', async () => {
  mockPaidPeriod('period-1', 60);
  advanceClock(31 * DAY_MS);
  await fetchAccount(client);

  mockPaidPeriod('period-2', 60);
  advanceClock(DAY_MS);

  expect((await fetchAccount(client)).planCredits).toBe(100);
});

it('ignores a lookup that reports expiry after a concurrent request has recorded a renewal', async () => {
  mockPaidPeriod('period-2', 61);
  verifyReceipt.mockImplementationOnce(async () => {
    await postPurchase(client, 'ai_monthly');
    return { status: 'ended', purchaseKey };
  });
  advanceClock(31 * DAY_MS);

  expect(await fetchAccount(client)).toMatchObject({ planActive: true, planCredits: 100 });
});

it.each([
  ['a refund', 10],
  ['expiry', 31],
])('ends the plan after %s', async (_description, dayOffset) => {
  verifyReceipt.mockResolvedValue({ status: 'ended', purchaseKey });
  advanceClock(dayOffset * DAY_MS);

  const { body } = await postProofread(client);

  expect(body.account).toMatchObject({ planActive: false, planCredits: 0, planRenewsAt: null, freeCredits: 2 });
});

it('keeps a paid period while the store is down', async () => {
  verifyReceipt.mockRejectedValue(new Error('The store is down'));
  advanceClock(10 * DAY_MS);

  expect(await fetchAccount(client)).toMatchObject({ planActive: true, planCredits: 99 });
});

it('finds a renewal a minute after a failed lookup', async () => {
  mockPaidPeriod('period-2', 60);
  verifyReceipt.mockRejectedValueOnce(new Error('The store is down'));
  advanceClock(31 * DAY_MS);
  expect((await fetchAccount(client)).planActive).toBe(false);

  advanceClock(MINUTE_MS);

  expect((await fetchAccount(client)).planCredits).toBe(100);
});
