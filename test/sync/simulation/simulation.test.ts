import fc from 'fast-check';

import { listChildRecords } from '../../../src/domain/records';
import { resolveConflict } from '../../../src/store/actions/syncActions';
import { getConflictingDraft } from '../../../src/sync/mergeRecord';
import { hasQueuedChanges, listAccountStories } from '../../../src/sync/syncQueue';
import { EMAIL, type SyncDevice } from '../syncDevice';
import {
  completeCycle,
  createSimulation,
  listChildren,
  loadReachableTokens,
  type Simulation,
  trackHistory,
  waitUntilIdle,
} from './state';
import { addStory, freeDisk, STEPS } from './steps';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 300);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const MAX_STEP_COUNT = 120;
const TIMEOUT_MS = HISTORY_COUNT * 1_000;

const stepArbitrary = fc.record({
  name: fc.oneof(...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) }))),
  deviceIndex: fc.nat(2),
  choiceIndex: fc.nat(59),
});
const historyArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

type History = { name: string; deviceIndex: number; choiceIndex: number }[];

async function syncEveryDevice(simulation: Simulation) {
  for (const node of simulation.nodes) {
    await completeCycle(simulation, node);
  }
}

/** Ends every fault, and lets each device in turn push its changes and resolve its conflicts. */
async function recoverDevices(simulation: Simulation) {
  for (const node of simulation.nodes) {
    freeDisk(node);
    await node.device.signIn();
    await completeCycle(simulation, node);
    expect(hasQueuedChanges(node.device.stores, simulation.uid)).toBe(false);
  }
  for (const node of simulation.nodes) {
    await completeCycle(simulation, node);
    listChildren(node.device).forEach(({ entity }) => resolveConflict(node.device.stores, entity.id, 'local'));
    await completeCycle(simulation, node);
  }
  await syncEveryDevice(simulation);
}

async function expectNoLostText({ nodes, expectedTokens, purgedIds, historyTokensById }: Simulation) {
  const reachableTokens = await Promise.all(
    nodes.map(({ device }) => loadReachableTokens(device, listChildren(device))),
  );
  const purgedTokens = [...purgedIds].flatMap(entityId => [...(historyTokensById.get(entityId) ?? [])]);
  const accountedTokens = new Set([...reachableTokens.flat(), ...purgedTokens]);

  expect([...expectedTokens].filter(token => !accountedTokens.has(token))).toEqual([]);
}

function expectDeviceToMatchServer({ api, uid }: Simulation, device: SyncDevice) {
  const { records } = api.state.usersByEmail.get(EMAIL)!;
  const library = device.stores.library.store.getState();
  const isDeviceOnly = (storyId: string) => storyId in library && library[storyId].story.ownerUid !== uid;
  const expectedEntries = [...records.values()]
    .filter(({ storyId }) => records.get(storyId)?.entity && !isDeviceOnly(storyId))
    .map(({ entityId, entity, version }) => [entityId, { entity, version, dirty: false }]);
  const entries = listAccountStories(device.stores, uid)
    .flatMap(story => [story.story, ...listChildRecords(story)])
    .map(({ entity, version, dirty }) => [entity.id, { entity, version, dirty }]);

  expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
}

async function expectSecondSyncToMoveNothing(simulation: Simulation) {
  const logs = simulation.nodes.map(({ device }) => Object.assign(device.log, { requests: [], writeCount: 0 }));

  await syncEveryDevice(simulation);

  logs.forEach(log => expect(log).toMatchObject({ requests: [{ method: 'get' }], writeCount: 0 }));
}

function expectNoConflict({ nodes: [{ device }] }: Simulation) {
  expect(listChildren(device).filter(getConflictingDraft)).toEqual([]);
  expect(device.listStories().filter(({ answers }) => answers.length > 1)).toEqual([]);
}

async function checkHistory(deviceCount: number, history: History, checkStep?: (simulation: Simulation) => void) {
  const simulation = await createSimulation(deviceCount);
  const { nodes } = simulation;
  nodes.forEach(({ device }) => trackHistory(simulation, device));
  addStory(nodes[0].device.stores, simulation.uid);
  await syncEveryDevice(simulation);

  for (const { name, deviceIndex, choiceIndex } of history) {
    const node = nodes[deviceIndex % deviceCount];
    const selectOne = <Item>(items: Item[]) => items.filter((_, index) => index === choiceIndex % items.length);
    const [, runStep] = STEPS[name];
    jest.advanceTimersByTime(1);
    await runStep({ simulation, node, stores: node.device.stores, selectOne });
    await waitUntilIdle();
    checkStep?.(simulation);
  }

  await recoverDevices(simulation);
  jest.clearAllTimers();
  expect(simulation.unexpectedErrors).toEqual([]);
  await expectNoLostText(simulation);
  nodes.forEach(({ device }) => expectDeviceToMatchServer(simulation, device));
  await expectSecondSyncToMoveNothing(simulation);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

it(
  `loses no text and converges in ${HISTORY_COUNT} histories of three devices`,
  async () => {
    const property = fc.asyncProperty(historyArbitrary, history => checkHistory(3, history));

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT, unbiased: true });
  },
  TIMEOUT_MS,
);

it(
  'never makes a lone device conflict with itself',
  async () => {
    const property = fc.asyncProperty(historyArbitrary, history => checkHistory(1, history, expectNoConflict));

    await fc.assert(property, { seed: SEED, numRuns: Math.ceil(HISTORY_COUNT / 4), unbiased: true });
  },
  TIMEOUT_MS,
);
