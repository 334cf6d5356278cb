import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { countByStatus, fetchAccount, postPurchase } from '../credits/support';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const storyId = randomUUID();
let client;
let receipt;

beforeEach(async () => {
  client = await server.signIn();
  receipt = `fake-${randomUUID()}`;
});

describe('POST /purchases', () => {
  it.each([
    ['finish_first', { entitlements: ['finish_first'], purchases: [{ storyId }] }],
    ['story_slot', { entitlements: ['story_slot_1'], purchases: [{ storyId }] }],
    ['full', { entitlements: ['full'], purchases: [{ storyId: null }] }],
    ['ai_pack_20', { entitlements: [], packCredits: 20 }],
    ['ai_pack_100', { entitlements: [], packCredits: 100 }],
    ['ai_monthly', { entitlements: [], planActive: true, planCredits: 100 }],
  ])('grants %s', async (productId, expectedAccount) => {
    const { body } = await postPurchase(client, productId, { storyId }).expect(200);

    expect(body.account).toMatchObject(expectedAccount);
  });

  it("shows a purchase on the account's other devices", async () => {
    const { body } = await postPurchase(client, 'finish_first', { storyId });

    const account = await fetchAccount(await server.signIn({ uid: client.uid }));

    expect(account.purchases).toEqual([{ purchaseId: body.purchaseId, productId: 'finish_first', storyId }]);
  });

  it('numbers story slots', async () => {
    await postPurchase(client, 'story_slot');

    const { body } = await postPurchase(client, 'story_slot');

    expect(body.account.entitlements).toEqual(['story_slot_1', 'story_slot_2']);
  });

  it('grants concurrent replays once', async () => {
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => postPurchase(client, 'ai_pack_20', { receipt })),
    );

    expect(countByStatus(responses)).toEqual({ 200: 5 });
    expect((await fetchAccount(client)).packCredits).toBe(20);
  });

  it('keeps the purchaseId and the assignment on a replay', async () => {
    const firstResponse = await postPurchase(client, 'story_slot', { receipt, storyId });

    const replayResponse = await postPurchase(client, 'story_slot', { receipt, storyId: randomUUID() }).expect(200);

    expect(replayResponse.body).toEqual(firstResponse.body);
  });

  it('grants a receipt to one of several accounts that send it at once', async () => {
    const clients = await Promise.all(Array.from({ length: 5 }, () => server.signIn()));

    const responses = await Promise.all(clients.map(sender => postPurchase(sender, 'ai_pack_20', { receipt })));

    expect(countByStatus(responses)).toEqual({ 200: 1, 409: 4 });
  });

  it.each([
    ['ai_pack_20', 409, 0],
    ['story_slot', 409, 0],
    ['full', 200, 1],
    ['ai_monthly', 200, 1],
  ])("answers a deleted account's %s receipt with %i", async (productId, expectedStatus, expectedPurchaseCount) => {
    const deletedClient = await server.signIn();
    await postPurchase(deletedClient, productId, { receipt }).expect(200);
    await deletedClient.http.post('/account/delete').expect(204);

    await postPurchase(client, productId, { receipt }).expect(expectedStatus);

    expect((await fetchAccount(client)).purchases).toHaveLength(expectedPurchaseCount);
  });
});

describe('PATCH /purchases/{purchaseId}', () => {
  it.each([
    ['moves a purchase to another story', randomUUID()],
    ['releases a purchase', null],
  ])('%s', async (_description, nextStoryId) => {
    const { purchaseId } = (await postPurchase(client, 'story_slot', { storyId })).body;

    const { body } = await client.http.patch(`/purchases/${purchaseId}`).send({ storyId: nextStoryId }).expect(200);

    expect(body.purchases).toMatchObject([{ purchaseId, storyId: nextStoryId }]);
  });

  it("does not change another account's purchase", async () => {
    const { purchaseId } = (await postPurchase(client, 'story_slot', { storyId })).body;
    const otherClient = await server.signIn();

    await otherClient.http.patch(`/purchases/${purchaseId}`).send({ storyId: null }).expect(404);

    expect((await fetchAccount(client)).purchases).toMatchObject([{ storyId }]);
  });

  it('refuses to assign a product that is not for one story', async () => {
    const { purchaseId } = (await postPurchase(client, 'ai_pack_20')).body;

    const { body } = await client.http.patch(`/purchases/${purchaseId}`).send({ storyId }).expect(422);

    expect(body.code).toBe('purchase_not_assignable');
  });
});
