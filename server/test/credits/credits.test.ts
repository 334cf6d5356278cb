import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { createFakeLanguageModel } from '../../dev/fakeLanguageModel';
import { accounts } from '../../src/accounts/tables';
import { chargeCredit, confirmCharge, refundAbandonedRequests, refundCharge } from '../../src/credits/service';
import { aiRequests } from '../../src/credits/tables';
import { plans } from '../../src/purchases/tables';
import { postProofread } from '../ai/support';
import { database } from '../support/database';
import { startTestServer } from '../support/server';
import { countByStatus, fetchAccount, postPurchase } from './support';

const POLL_OPTIONS = { timeout: 10_000 };

const server = await startTestServer();

async function signInWithBalance({ planCredits, freeCredits, packCredits }) {
  const client = await server.signIn();
  const { body } = await postPurchase(client, 'ai_monthly');
  await database.update(plans).set({ credits: planCredits }).where(eq(plans.purchaseId, body.purchaseId));
  await database.update(accounts).set({ freeCredits, packCredits }).where(eq(accounts.uid, client.uid));
  return client;
}

async function createPendingRequest({ uid }, ageSeconds = 0) {
  const requestId = randomUUID();
  await chargeCredit(database, { uid, requestId, storyId: randomUUID(), type: 'findGaps' });
  const createdAt = new Date(Date.now() - ageSeconds * 1_000);
  await database.update(aiRequests).set({ createdAt }).where(eq(aiRequests.requestId, requestId));
  return { uid, requestId };
}

function listRequests({ uid }) {
  return database.select().from(aiRequests).where(eq(aiRequests.uid, uid));
}

it('spends plan credits, then free credits, then pack credits', async () => {
  const client = await signInWithBalance({ planCredits: 1, freeCredits: 1, packCredits: 1 });

  for (const expectedBalance of [
    { planCredits: 0, freeCredits: 1, packCredits: 1 },
    { planCredits: 0, freeCredits: 0, packCredits: 1 },
    { planCredits: 0, freeCredits: 0, packCredits: 0 },
  ]) {
    expect((await postProofread(client)).body.account).toMatchObject(expectedBalance);
  }
});

it('answers 402 and records no request at a balance of 0', async () => {
  const client = await signInWithBalance({ planCredits: 0, freeCredits: 0, packCredits: 0 });

  const { body } = await postProofread(client).expect(402);

  expect(body.code).toBe('insufficient_credits');
  expect(await listRequests(client)).toEqual([]);
});

it('records a delivered request as succeeded', async () => {
  const client = await server.signIn();

  await postProofread(client).expect(200);

  await expect
    .poll(() => listRequests(client), POLL_OPTIONS)
    .toMatchObject([{ type: 'proofread', status: 'succeeded', costCredits: 1 }]);
});

it('charges exactly 3 of 20 concurrent requests on a balance of 3', async () => {
  const client = await server.signIn();

  const responses = await Promise.all(Array.from({ length: 20 }, () => postProofread(client)));

  expect(countByStatus(responses)).toEqual({ 200: 3, 402: 17 });
  expect((await fetchAccount(client)).freeCredits).toBe(0);
});

it('answers 409 at no charge to a repeated requestId', async () => {
  const client = await server.signIn();
  const requestId = randomUUID();

  const responses = await Promise.all(Array.from({ length: 3 }, () => postProofread(client, { requestId })));

  expect(countByStatus(responses)).toEqual({ 200: 1, 409: 2 });
  expect((await fetchAccount(client)).freeCredits).toBe(2);
});

it.each([
  ['plan', { planCredits: 1, freeCredits: 1, packCredits: 1 }],
  ['free', { planCredits: 0, freeCredits: 1, packCredits: 1 }],
  ['pack', { planCredits: 0, freeCredits: 0, packCredits: 1 }],
])('refunds a %s credit to its source', async (_source, balance) => {
  const client = await signInWithBalance(balance);

  await refundCharge(database, await createPendingRequest(client));

  expect(await fetchAccount(client)).toMatchObject(balance);
});

it.each(['success', 'error'])('refunds when the connection closes before the model ends with %s', async outcome => {
  const fakeModel = createFakeLanguageModel();
  fakeModel.setOutcome(outcome);
  const generateOutput = async modelRequest => {
    httpRequest.abort();
    await vi.waitUntil(() => modelRequest.signal.aborted, POLL_OPTIONS);
    return fakeModel.generateOutput(modelRequest);
  };
  const client = await (await startTestServer({ languageModel: { generateOutput } })).signIn();

  const httpRequest = postProofread(client);

  await expect(httpRequest).rejects.toThrow('Aborted');
  await expect.poll(() => listRequests(client), POLL_OPTIONS).toMatchObject([{ status: 'failed' }]);
  expect((await fetchAccount(client)).freeCredits).toBe(3);
});

it('refunds an abandoned request once when several instances find it', async () => {
  const client = await server.signIn();
  const requestKey = await createPendingRequest(client, 120);

  await Promise.all([
    refundAbandonedRequests(database),
    refundAbandonedRequests(database),
    refundCharge(database, requestKey),
  ]);

  expect((await fetchAccount(client)).freeCredits).toBe(3);
});

it('treats only an old pending request as abandoned', async () => {
  const client = await server.signIn();
  await createPendingRequest(client);
  await confirmCharge(database, await createPendingRequest(client, 120));
  const abandonedRequest = await createPendingRequest(client, 120);

  await refundAbandonedRequests(database);

  expect((await listRequests(client)).filter(request => request.status === 'failed')).toMatchObject([abandonedRequest]);
  expect((await fetchAccount(client)).freeCredits).toBe(1);
});
