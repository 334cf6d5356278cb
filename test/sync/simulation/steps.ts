import { getRecordText, listChildRecords } from '../../../src/domain/records';
import { listActiveStories } from '../../../src/domain/storyContent';
import { listTrashItems } from '../../../src/domain/trash';
import { createAnswer } from '../../../src/store/actions/answerActions';
import { createId, updateEntity } from '../../../src/store/actions/entityActions';
import { endSession, getAccount } from '../../../src/store/actions/sessionActions';
import { createStory } from '../../../src/store/actions/storyActions';
import { createChapter, createMoment } from '../../../src/store/actions/structureActions';
import {
  disableStorySync,
  enableStorySync,
  purgeStory,
  resolveConflict,
  trashStory,
} from '../../../src/store/actions/syncActions';
import { writeText } from '../../../src/store/actions/textActions';
import { moveToTrash, purgeEntity, restoreFromTrash } from '../../../src/store/actions/trashActions';
import type { Stores } from '../../../src/store/stores';
import { getConflictingDraft } from '../../../src/sync/mergeRecord';
import { backUpServer } from '../syncDevice';
import {
  completeCycle,
  loadReachableTokens,
  parseTokens,
  type Simulation,
  type SimulationNode,
  startCycle,
  trackHistory,
  waitUntilIdle,
} from './state';

interface StepContext {
  simulation: Simulation;
  node: SimulationNode;
  stores: Stores;
  /** Returns a list of one of `items`, chosen by the seed, or an empty list when there are none. */
  selectOne<Item>(items: Item[]): Item[];
}

const listStories = (stores: Stores) => listActiveStories(stores.library.store.getState());
const listStoryIds = (stores: Stores) => listStories(stores).map(({ story }) => story.entity.id);
const listTrash = (stores: Stores) => listTrashItems(stores.library.store.getState()).map(item => item.record);
const listItems = (stores: Stores) =>
  listStories(stores)
    .flatMap(listChildRecords)
    .filter(record => !record.entity.deletedAt);

function discardTokens({ expectedTokens }: Simulation, tokens: string[]) {
  tokens.forEach(token => expectedTokens.delete(token));
}

function typeToken({ simulation, node, stores, selectOne }: StepContext, isOverwrite: boolean) {
  for (const record of selectOne(listItems(stores).filter(({ entityType }) => entityType !== 'moment'))) {
    simulation.tokenCount += 1;
    const token = `<${simulation.tokenCount}>`;
    const text = getRecordText(record);
    writeText(stores, record.entity.id, isOverwrite ? token : `${text} ${token}`);
    discardTokens(simulation, isOverwrite ? parseTokens(text) : []);
    simulation.expectedTokens.add(token);
    if (node.device.faults.isDiskFull) {
      node.unstoredTokens.push(token);
    }
  }
}

export function addStory(stores: Stores, ownerUid: string | undefined) {
  const storyId = createStory(stores, { title: 'Alder Lane', kind: 'memoir', ownerUid });
  const answerId = createAnswer(stores, { storyId, source: 'bank', questionId: createId() });
  const chapterId = createChapter(stores, storyId, 'Leaving');
  createMoment(stores, { storyId, title: 'The red coat', answerIds: [answerId], chapterId });
}

export function freeDisk(node: SimulationNode) {
  node.device.faults.isDiskFull = false;
  node.device.stores.writeQueue.retryWrites();
  node.unstoredTokens = [];
}

/** Each step with its relative frequency. */
export const STEPS: Record<string, [weight: number, runStep: (context: StepContext) => unknown]> = {
  appendText: [16, context => typeToken(context, false)],
  overwriteText: [2, context => typeToken(context, true)],
  addStory: [1, ({ stores, selectOne }) => addStory(stores, selectOne([getAccount(stores)?.uid, undefined])[0])],
  reorderItem: [
    3,
    ({ stores, selectOne }) => {
      for (const { entityType, entity } of selectOne(listItems(stores).filter(item => item.entityType !== 'answer'))) {
        updateEntity(stores, entityType, entity.id, { order: entity.order + 1 });
      }
    },
  ],
  resolveConflict: [
    3,
    ({ stores, selectOne }) => {
      for (const { entity } of selectOne(listItems(stores).filter(getConflictingDraft))) {
        resolveConflict(stores, entity.id, selectOne(['local', 'remote', 'both'] as const)[0]);
      }
    },
  ],

  trashItem: [
    4,
    ({ stores, selectOne }) =>
      selectOne(listItems(stores)).forEach(({ entityType, entity }) => moveToTrash(stores, entityType, entity.id)),
  ],
  trashStory: [1, ({ stores, selectOne }) => selectOne(listStoryIds(stores)).forEach(id => trashStory(stores, id))],
  restoreFromTrash: [
    3,
    ({ stores, selectOne }) =>
      selectOne(listTrash(stores)).forEach(({ entityType, entity }) => restoreFromTrash(stores, entityType, entity.id)),
  ],
  purgeFromTrash: [
    3,
    async ({ simulation, node, stores, selectOne }) => {
      for (const record of selectOne(listTrash(stores))) {
        const { entityType, entity } = record;
        const records = entityType === 'story' ? stores.library.listRecords(entity.id) : [record];
        discardTokens(simulation, await loadReachableTokens(node.device, records));
        simulation.purgedIds.add(entity.id);
        if (entityType === 'story') {
          purgeStory(stores, entity.id);
        } else {
          purgeEntity(stores, entityType, entity.id);
        }
      }
    },
  ],

  disableSync: [
    1,
    ({ stores, selectOne }) => selectOne(listStoryIds(stores)).forEach(id => disableStorySync(stores, id)),
  ],
  enableSync: [
    3,
    ({ stores, selectOne }) => Promise.all(selectOne(listStoryIds(stores)).map(id => enableStorySync(stores, id))),
  ],
  signOut: [1, ({ stores }) => endSession(stores)],
  signIn: [4, ({ node, stores }) => getAccount(stores) ?? node.device.signIn()],

  completeCycle: [12, ({ simulation, node }) => completeCycle(simulation, node)],
  advanceCycle: [
    14,
    async ({ simulation, node, selectOne }) => {
      if (!node.network.hasPendingRequest()) {
        startCycle(simulation, node);
      }
      const [hopCount] = selectOne([1, 2, 3, 4, 5]);
      for (let hopIndex = 0; hopIndex < hopCount; hopIndex += 1) {
        await waitUntilIdle();
        await node.network.advanceRequest();
      }
    },
  ],
  failRequest: [7, ({ node }) => node.network.failRequest()],
  deliverDelayedRequest: [2, ({ node }) => node.network.deliverDelayedRequest()],

  fillDisk: [1, ({ node }) => (node.device.faults.isDiskFull = true)],
  freeDisk: [2, ({ node }) => freeDisk(node)],
  killApp: [
    4,
    async ({ simulation, node }) => {
      discardTokens(simulation, node.unstoredTokens.splice(0));
      node.network.abandonRequest();
      node.device = await node.device.relaunchApp();
      node.device.faults.adapter = node.network.adapter;
      trackHistory(simulation, node.device);
    },
  ],
  backUpServer: [1, ({ simulation }) => (simulation.restoreServer = backUpServer(simulation.api))],
  restoreServer: [1, ({ simulation }) => simulation.restoreServer()],
};
