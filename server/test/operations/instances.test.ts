import { expect, it, vi } from 'vitest';

import { lockAccount } from '../../src/accounts/queries';
import { runTransaction } from '../../src/db/database';
import { buildAnswer, buildStory } from '../support/builders';
import { database } from '../support/database';
import { startInstance, waitForOutput } from '../support/processes';
import { createSignedInClient } from '../support/server';
import { deleteStory, pullEntities, pushEntity } from '../support/sync';

const WAIT_TIMEOUT_MS = 30_000;
const APPLICATION_NAME = 'instance-under-test';
const story = buildStory();

async function startInstanceWithClient(uid?) {
  const instance = await startInstance({ PGAPPNAME: APPLICATION_NAME, DATABASE_POOL_SIZE: '2' });
  return { instance, ...(await createSignedInClient(instance.url, { uid })) };
}

function queryInstanceConnections(selection, condition = 'true') {
  return database.$client.query(
    `select ${selection} from pg_stat_activity where datname = current_database() and application_name = $1 and ${condition}`,
    [APPLICATION_NAME],
  );
}

function dropInstanceConnections() {
  return queryInstanceConnections('pg_terminate_backend(pid)');
}

/** Runs `callback` while a removal of `story` is blocked inside its transaction, and returns its response. */
async function interruptRemoval(client, callback) {
  let response;
  await runTransaction(database, async transaction => {
    await lockAccount(transaction, client.uid);
    // supertest sends a request only once it is resolved.
    response = Promise.resolve(deleteStory(client, story));
    await vi.waitUntil(
      async () => (await queryInstanceConnections('pid', "wait_event_type = 'Lock'")).rowCount,
      WAIT_TIMEOUT_MS,
    );
    await callback();
  });
  return response;
}

/** Pushes new answers on 4 connections until `stop` is called. */
function startWriters(client) {
  const acknowledgedAnswers = [];
  let isStopped = false;
  const writers = [1, 2, 3, 4].map(async () => {
    while (!isStopped) {
      const answer = buildAnswer(story);
      const result = await pushEntity(client, answer).catch(() => undefined);
      if (result?.appliedChanges?.length === 1) {
        acknowledgedAnswers.push(answer);
      }
    }
  });

  return {
    async waitForWrites(writeCount) {
      const expectedCount = acknowledgedAnswers.length + writeCount;
      await vi.waitUntil(() => acknowledgedAnswers.length >= expectedCount, WAIT_TIMEOUT_MS);
    },
    async stop() {
      isStopped = true;
      await Promise.all(writers);
      return acknowledgedAnswers;
    },
  };
}

it('applies 1 of 2 changes that two instances receive for the same version', async () => {
  const firstClient = await startInstanceWithClient();
  const clients = [firstClient, await startInstanceWithClient(firstClient.uid)];

  for (let version = 0; version < 10; version++) {
    const results = await Promise.all(clients.map(client => pushEntity(client, story, version)));

    expect(results.flatMap(result => result.appliedChanges)).toEqual([{ entityId: story.id, version: version + 1 }]);
  }
});

it('serves every write that a killed instance acknowledged', async () => {
  const client = await startInstanceWithClient();
  const otherClient = await startInstanceWithClient(client.uid);
  const writers = startWriters(client);
  await writers.waitForWrites(20);

  client.instance.child.kill('SIGKILL');
  const acknowledgedAnswers = await writers.stop();
  await pushEntity(otherClient, story);

  expect(await pullEntities(otherClient)).toEqual(expect.arrayContaining([...acknowledgedAnswers, story]));
});

it('loses no acknowledged write when its connections are dropped 10 times', async () => {
  const client = await startInstanceWithClient();
  const writers = startWriters(client);

  for (let dropCount = 0; dropCount < 10; dropCount++) {
    await writers.waitForWrites(5);
    await dropInstanceConnections();
  }
  await writers.waitForWrites(20);
  const acknowledgedAnswers = await writers.stop();

  expect(await pullEntities(client)).toEqual(expect.arrayContaining(acknowledgedAnswers));
});

it('fails only the request whose connection is dropped inside a transaction', async () => {
  const client = await startInstanceWithClient();

  const response = await interruptRemoval(client, dropInstanceConnections);

  expect(response.status).toBe(500);
  await vi.waitFor(() => client.http.get('/health').expect(200), WAIT_TIMEOUT_MS);
});

it('answers the request in progress before it exits on SIGTERM', async () => {
  const client = await startInstanceWithClient();

  const response = await interruptRemoval(client, async () => {
    client.instance.child.kill('SIGTERM');
    await waitForOutput(client.instance, /Shutting down/);
  });

  expect(response.status).toBe(204);
  expect(await client.instance.exitCode).toBe(0);
});
