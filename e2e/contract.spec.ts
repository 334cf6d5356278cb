import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import type { AxiosResponse } from 'axios';

import type { Entity, EntityType } from '../src/domain/entities';
import { getStoryContent } from '../src/domain/storyContent';
import { readBackup } from '../src/export/readBackup';
import { buildAnswer, buildChapter, buildMoment, buildStory, STORY_ID } from '../test/builders';
import { connectToTarget, CONTRACT_TARGETS } from './support/contractClient';
import { createEmail } from './support/signIn';

function buildChange(entityType: EntityType, entity: Entity, baseVersion = 0) {
  return { entityType, entityId: entity.id, storyId: STORY_ID, baseVersion, entity };
}

function expectError({ status, data }: AxiosResponse, expectedStatus: number, expectedCode: string) {
  expect([status, data.code]).toEqual([expectedStatus, expectedCode]);
}

const [story, answer, moment, chapter] = [buildStory(), buildAnswer(), buildMoment(), buildChapter()];
const chapterChange = buildChange('chapter', chapter);
const changes = [
  chapterChange,
  buildChange('answer', answer),
  buildChange('moment', moment),
  buildChange('story', story),
];

for (const target of CONTRACT_TARGETS) {
  test.describe(target, () => {
    const { publicClient, requestCode, submitCode, signInDevice } = connectToTarget(target);

    test('creates an account with 3 free credits once for each address', async () => {
      const { account, email, isNewAccount } = await signInDevice();

      expect({ ...account, isNewAccount }).toMatchObject({ freeCredits: 3, purchases: [], isNewAccount: true });
      expect(await signInDevice(` ${email.toUpperCase()} `)).toMatchObject({ account, isNewAccount: false });
    });

    test('rejects a malformed address', async () => {
      expectError(await publicClient.post('/auth/code', { email: 'writer@' }), 400, 'invalid_email');
    });

    test('accepts a code once', async () => {
      const email = createEmail();
      const code = await requestCode(email);
      await submitCode(email, code);

      expectError(await submitCode(email, code), 400, 'expired_code');
    });

    test('allows 5 attempts at a code', async () => {
      const email = createEmail();
      const code = await requestCode(email);
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
        expectError(await submitCode(email, '1'), 400, 'wrong_code');
      }

      expectError(await submitCode(email, code), 429, 'too_many_attempts');
    });

    for (const [method, url] of [
      ['delete', '/auth/session'],
      ['post', '/account/delete'],
    ]) {
      test(`revokes the token at ${url}`, async () => {
        const { client } = await signInDevice();

        expect((await client.request({ method, url })).status).toBe(204);
        expectError(await client.get('/account'), 401, 'unauthorized');
      });
    }

    test('returns pushed entities unchanged, in version order, to the same account only', async () => {
      const device = await signInDevice();
      await device.pushChanges(changes);

      expect(await device.pullRecords()).toMatchObject({
        records: changes.map(({ entity }, index) => ({ entity, version: index + 1, isFromSameDevice: true })),
        cursor: 4,
        hasMore: false,
      });
      expect(await device.pullRecords(4)).toMatchObject({ records: [], cursor: 4 });
      expect(await (await signInDevice()).pullRecords()).toMatchObject({ records: [] });
    });

    test('applies the rest of a batch that has a stale change and an oversized one', async () => {
      const device = await signInDevice();
      await device.pushChanges([chapterChange]);
      const oversizedChange = buildChange('answer', buildAnswer({ text: 'a'.repeat(200_001) }));

      const reply = await (await signInDevice(device.email)).pushChanges([oversizedChange, ...changes.slice(0, 2)]);

      expect(reply.status).toBe(409);
      expect(reply.data).toMatchObject({
        appliedChanges: [{ entityId: answer.id, version: 2 }],
        conflicts: [{ entity: chapter, version: 1, isFromSameDevice: false }],
        rejectedChanges: [{ entityId: oversizedChange.entityId, code: 'text_too_long' }],
      });
    });

    test('refuses 201 changes and an old epoch', async () => {
      const { client, pushChanges } = await signInDevice();

      expectError(await pushChanges(Array(201).fill(chapterChange)), 413, 'too_many_changes');
      expectError(await pushChanges(changes, 'old'), 410, 'epoch_changed');
      expectError(await client.get('/sync', { params: { epoch: 'old' } }), 410, 'epoch_changed');
    });

    test('leaves one record of a removed story and rejects later changes', async () => {
      const { client, pullRecords, pushChanges } = await signInDevice();
      await pushChanges(changes);

      for (const reason of ['syncDisabled', 'deleted']) {
        await client.delete(`/stories/${STORY_ID}`, { params: { reason } });
      }

      expect((await pullRecords()).records).toMatchObject([
        { entity: null, removalReason: 'syncDisabled', version: 5 },
      ]);
      expect((await pushChanges([chapterChange])).data.rejectedChanges).toMatchObject([{ code: 'story_removed' }]);
    });

    test('exports the account in the backup format', async () => {
      const { client, pushChanges } = await signInDevice();
      await pushChanges(changes);

      expect((await client.get('/export')).data).toMatchObject({
        formatVersion: 1,
        stories: [{ ...story, answers: [answer], moments: [moment], chapters: [chapter] }],
      });
    });

    test('exports a file that the app can restore', async () => {
      const { client, pushChanges } = await signInDevice();
      await pushChanges(changes);
      const text = JSON.stringify((await client.get('/export')).data);

      const stories = await readBackup({ name: 'export.json', byteCount: text.length, readText: async () => text });

      expect(stories.map(getStoryContent)).toEqual([
        { story, answers: [answer], moments: [moment], chapters: [chapter] },
      ]);
    });

    test('grants a receipt once, to one account, and assigns it to a story', async () => {
      const { client } = await signInDevice();
      const body = { store: 'apple', productId: 'story_slot', receipt: `fake-${randomUUID()}`, storyId: null };
      await client.post('/purchases', body);
      const { purchaseId } = (await client.post('/purchases', body)).data;

      expect((await client.patch(`/purchases/${purchaseId}`, { storyId: STORY_ID })).data).toMatchObject({
        entitlements: ['story_slot_1'],
        purchases: [{ purchaseId, productId: 'story_slot', storyId: STORY_ID }],
      });
      expectError(
        await (await signInDevice()).client.post('/purchases', body),
        409,
        'purchase_owned_by_another_account',
      );
      expectError(await client.post('/purchases', { ...body, receipt: 'unknown' }), 422, 'purchase_invalid');
    });

    test('grants the non-consumable of a deleted account to another account', async () => {
      const body = { store: 'apple', receipt: `fake-${randomUUID()}`, productId: 'full', storyId: null };
      const { client } = await signInDevice();
      await client.post('/purchases', body);
      await client.post('/account/delete');

      const reply = await (await signInDevice()).client.post('/purchases', body);

      expect(reply.data.account.entitlements).toEqual(['full']);
    });

    test('gives both sides of a referral 5 credits, once', async () => {
      const [referrer, friend] = [await signInDevice(), await signInDevice()];
      const body = { code: referrer.account.referralCode.toLowerCase() };

      expect((await friend.client.post('/referrals/claim', body)).data.freeCredits).toBe(8);
      expect((await referrer.client.get('/account')).data.freeCredits).toBe(8);
      expectError(await friend.client.post('/referrals/claim', body), 409, 'already_referred');
      expectError(await referrer.client.post('/referrals/claim', body), 422, 'self_referral');
    });

    test('charges a credit for each AI request until none is left', async () => {
      const { client } = await signInDevice();
      const requestProofreading = () =>
        client.post('/ai/proofread', {
          requestId: randomUUID(),
          storyId: STORY_ID,
          kind: 'memoir',
          text: 'We took teh tram.',
        });

      for (const freeCredits of [2, 1, 0]) {
        expect((await requestProofreading()).data).toMatchObject({
          corrections: [{ replacement: 'the' }],
          account: { freeCredits },
        });
      }
      expectError(await requestProofreading(), 402, 'insufficient_credits');
    });

    test('serves the config and the health check without a token', async () => {
      const emptyConfig = { addedQuestions: [], updatedQuestions: [], retiredQuestionIds: [] };

      expect((await publicClient.get('/config')).data).toEqual(emptyConfig);
      expect((await publicClient.get('/health')).data).toEqual({ status: 'ok' });
    });
  });
}
