import { setImmediate as waitUntilIdle } from 'node:timers/promises';

import { createFakeApi } from '../../../dev/fakes/fakeApi';
import { classifyFailure } from '../../../src/api/failures';
import { type EntityRecord, getRecordText, listChildRecords } from '../../../src/domain/records';
import { getConflictingDraft } from '../../../src/sync/mergeRecord';
import { backUpServer, createSyncDevice, type SyncDevice } from '../syncDevice';
import { createNetwork } from './network';

export { waitUntilIdle };

export async function createSimulation(deviceCount: number) {
  const api = createFakeApi();
  // Small pages make children arrive before their story.
  api.state.pageSize = 3;
  const nodes = [];
  let uid = '';
  for (let index = 0; index < deviceCount; index += 1) {
    const device = await createSyncDevice(api);
    const network = createNetwork(api.adapter);
    device.faults.adapter = network.adapter;
    uid = await device.signIn();
    nodes.push({ device, network, unstoredTokens: [] as string[] });
  }
  return {
    api,
    uid,
    nodes,
    restoreServer: backUpServer(api),
    tokenCount: 0,
    /** Each edit types a unique token. One leaves this set only if it is deleted on purpose or was never stored. */
    expectedTokens: new Set<string>(),
    /** A purge erases an entity's History on every device, whenever it arrives. */
    purgedIds: new Set<string>(),
    historyTokensById: new Map<string, Set<string>>(),
    unexpectedErrors: [] as unknown[],
  };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;
export type SimulationNode = Simulation['nodes'][number];

export function startCycle(simulation: Simulation, { device }: SimulationNode) {
  device.runCycle().catch(error => classifyFailure(error) === 'unknown' && simulation.unexpectedErrors.push(error));
}

export async function completeCycle(simulation: Simulation, node: SimulationNode) {
  startCycle(simulation, node);
  do {
    await node.network.advanceRequest();
    await waitUntilIdle();
  } while (node.network.hasPendingRequest());
}

export function listChildren(device: SyncDevice) {
  return device.listStories().flatMap(listChildRecords);
}

export function parseTokens(text: string): string[] {
  return text.match(/<\d+>/g) ?? [];
}

/** Lists the tokens that the writer can reach in `records`: in their text, a conflicting draft or History. */
export async function loadReachableTokens(device: SyncDevice, records: EntityRecord[]) {
  const historyTexts = await Promise.all(records.map(record => device.loadHistoryTexts(record.entity.id)));
  const texts = records.flatMap(record => [getRecordText(record), getConflictingDraft(record)?.text]);
  return parseTokens([...texts, ...historyTexts.flat()].join(' '));
}

/** Records every token that enters History on `device`. */
export function trackHistory({ historyTokensById }: Simulation, { stores: { history } }: SyncDevice) {
  const { addVersion, importVersions } = history;
  const addTokens = (entityId: string, text: string) =>
    historyTokensById.set(entityId, new Set([...(historyTokensById.get(entityId) ?? []), ...parseTokens(text)]));

  history.addVersion = (entityId, text, reason) => {
    addTokens(entityId, text);
    addVersion(entityId, text, reason);
  };
  history.importVersions = (entityId, versions) => {
    versions.forEach(({ text }) => addTokens(entityId, text));
    importVersions(entityId, versions);
  };
}
