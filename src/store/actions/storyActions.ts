import { countStoryWords } from '../../domain/chapters';
import { copyStoryRecords } from '../../domain/copyStory';
import { type BookKind, storySchema } from '../../domain/entities';
import { listChildRecords, type StoryRecords } from '../../domain/records';
import { DEFAULT_STORY_STATE, type StoryState } from '../preferenceStores';
import type { Stores } from '../stores';
import { removeAiReviews } from './aiActions';
import { createId, getTimestamp, readStoryContent, updateEntity } from './entityActions';

export interface NewStory {
  title: string;
  kind: BookKind;
  /** Absent for a device-only story. */
  ownerUid?: string;
}

export function createStory({ library }: Stores, { title, kind, ownerUid }: NewStory): string {
  const now = getTimestamp();
  const entity = storySchema.parse({ id: createId(), title, kind, createdAt: now, updatedAt: now });
  library.putRecords([{ entityType: 'story', entity, ownerUid, version: 0, dirty: true }]);
  return entity.id;
}

export function getStoryState({ storyStates }: Stores, storyId: string): StoryState {
  return storyStates.getRow(storyId) ?? DEFAULT_STORY_STATE;
}

export function updateStoryState(stores: Stores, storyId: string, changes: Partial<StoryState>): void {
  stores.storyStates.setRow(storyId, { ...getStoryState(stores, storyId), ...changes });
}

/** Restarts the count of words after which the Library suggests a backup. */
export function resetBackupReminder(stores: Stores, storyId: string): void {
  updateStoryState(stores, storyId, { backupWordCount: countStoryWords(readStoryContent(stores, storyId)) });
}

/** Adds `value` to one of the story's lists of hidden or skipped questions, or removes it. */
export function setListMembership(
  stores: Stores,
  storyId: string,
  field: 'hiddenQuestionIds' | 'hiddenThemes' | 'skippedQuestionIds',
  value: string,
  isMember: boolean,
): void {
  const values = readStoryContent(stores, storyId).story[field];
  if (values.includes(value) !== isMember) {
    const nextValues = isMember ? [...values, value] : values.filter(other => other !== value);
    updateEntity(stores, 'story', storyId, { [field]: nextValues });
  }
}

/** Stores the story record last, so that an interrupted copy shows nothing. */
export function insertStoryRecords({ library }: Stores, records: StoryRecords): void {
  library.putRecords([...listChildRecords(records), records.story]);
}

/** Adds a story from a backup as a device-only story with new ids, and returns its id. */
export function importStory(stores: Stores, source: StoryRecords): string {
  const { records } = copyStoryRecords(source, createId);
  const storyId = records.story.entity.id;
  updateStoryState(stores, storyId, { restoredFromStoryId: source.story.entity.id });
  insertStoryRecords(stores, records);
  resetBackupReminder(stores, storyId);
  return storyId;
}

/** Erases this device's copy of a story, with its History. The server is not told. */
export function removeStoryFromDevice(stores: Stores, storyId: string): void {
  const { library, history, storyStates, editors } = stores;
  editors.flushEditors();
  // The story record goes first, so that an interrupted removal never shows a partial story.
  const records = library.listRecords(storyId).reverse();
  library.removeRecords(records);
  records.forEach(record => history.removeVersions(record.entity.id));
  storyStates.removeRow(storyId);
  removeAiReviews(stores, storyId);
}
