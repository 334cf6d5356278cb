import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type EntityType, storySchema } from '../domain/entities';
import { type EntityRecord, getStoryId, type RecordByType, recordSchemas, type StoryRecord } from '../domain/records';
import type { LibraryState } from '../domain/storyContent';
import type { Database } from './persistence/database';
import { buildKey } from './persistence/keys';

const ENTITY_TYPES: EntityType[] = ['answer', 'moment', 'chapter', 'story'];

export interface LibraryStore {
  /** A child whose story record has not arrived yet is stored, but is not in this state. */
  store: StoreApi<LibraryState>;
  getRecord(entityId: string): EntityRecord | undefined;
  /** Lists a story's children and then its own record, if the device has it. */
  listRecords(storyId: string): EntityRecord[];
  /** Stores `records` as given and in that order. Local edits use `actions/`, which maintains the sync state. */
  putRecords(records: EntityRecord[]): void;
  removeRecords(records: EntityRecord[]): void;
}

/** Stands in, in memory only, for an unreadable story record, so that its answers and drafts stay reachable. */
function createRecoveryRecord(storyId: string): StoryRecord {
  const now = new Date().toISOString();
  const fields = { id: storyId, title: 'Recovered story', kind: 'memoir', createdAt: now, updatedAt: now };
  return { entityType: 'story', entity: storySchema.parse(fields), version: 0, dirty: true };
}

function takeInitialRecords(database: Database): EntityRecord[] {
  const records = ENTITY_TYPES.flatMap(entityType => {
    const schema: z.ZodType<EntityRecord> = recordSchemas[entityType];
    return [...database.takeInitialRows(entityType, schema).values()];
  });
  const unreadableStoryIds = database
    .listInitialIds('story')
    .filter(storyId => database.unreadableKeys.includes(buildKey('story', storyId)));
  return [...records, ...unreadableStoryIds.map(createRecoveryRecord)];
}

export function createLibraryStore(database: Database): LibraryStore {
  const store = createStore<LibraryState>(() => ({}));
  const recordsById = new Map<string, EntityRecord>();
  const idsByStory = new Map<string, Record<EntityType, Set<string>>>();

  function getIds(storyId: string, entityType: EntityType): Set<string> {
    let ids = idsByStory.get(storyId);
    if (!ids) {
      ids = { story: new Set(), answer: new Set(), moment: new Set(), chapter: new Set() };
      idsByStory.set(storyId, ids);
    }
    return ids[entityType];
  }

  function listByType<Type extends EntityType>(storyId: string, entityType: Type): RecordByType[Type][] {
    return Array.from(getIds(storyId, entityType), id => recordsById.get(id) as RecordByType[Type]);
  }

  /** Rebuilds only the lists of the changed types, so that selectors of the others see no change. */
  function publishChanges(changedRecords: EntityRecord[]): void {
    if (changedRecords.length === 0) {
      return;
    }
    const library = { ...store.getState() };
    const changedTypes = new Set(changedRecords.map(record => record.entityType));
    for (const storyId of new Set(changedRecords.map(getStoryId))) {
      const [story] = listByType(storyId, 'story');
      const previous = library[storyId];
      if (story) {
        library[storyId] = {
          story,
          answers: previous && !changedTypes.has('answer') ? previous.answers : listByType(storyId, 'answer'),
          moments: previous && !changedTypes.has('moment') ? previous.moments : listByType(storyId, 'moment'),
          chapters: previous && !changedTypes.has('chapter') ? previous.chapters : listByType(storyId, 'chapter'),
        };
      } else {
        delete library[storyId];
      }
    }
    store.setState(library, true);
  }

  function indexRecords(records: EntityRecord[]): void {
    for (const record of records) {
      recordsById.set(record.entity.id, record);
      getIds(getStoryId(record), record.entityType).add(record.entity.id);
    }
    publishChanges(records);
  }

  indexRecords(takeInitialRecords(database));

  return {
    store,
    getRecord: entityId => recordsById.get(entityId),
    listRecords: storyId => ENTITY_TYPES.flatMap(entityType => listByType(storyId, entityType)),
    putRecords(records) {
      records.forEach(record => database.writeRow(record.entityType, record.entity.id, record));
      indexRecords(records);
    },
    removeRecords(records) {
      for (const record of records) {
        database.removeRow(record.entityType, record.entity.id);
        recordsById.delete(record.entity.id);
        getIds(getStoryId(record), record.entityType).delete(record.entity.id);
      }
      publishChanges(records);
    },
  };
}
