import { chapterSchema, type Moment, momentSchema } from '../../domain/entities';
import { getNextOrder } from '../../domain/ordering';
import type { Stores } from '../stores';
import { createId, getTimestamp, insertEntity, readStoryContent, updateEntity } from './entityActions';

export type NewMoment = Pick<Moment, 'storyId' | 'title'> & Partial<Pick<Moment, 'answerIds' | 'chapterId' | 'fromAI'>>;

/** Adds a moment after all others and returns its id. */
export function createMoment(stores: Stores, fields: NewMoment): string {
  const order = getNextOrder(readStoryContent(stores, fields.storyId).moments);
  const defaults = { id: createId(), answerIds: [], fromAI: false, updatedAt: getTimestamp() };
  const moment = momentSchema.parse({ ...defaults, order, ...fields });
  insertEntity(stores, 'moment', moment);
  return moment.id;
}

/** Adds a chapter after all others and returns its id. */
export function createChapter(stores: Stores, storyId: string, title: string): string {
  const order = getNextOrder(readStoryContent(stores, storyId).chapters);
  const defaults = { id: createId(), draft: '', done: false, wordCount: 0, updatedAt: getTimestamp() };
  const chapter = chapterSchema.parse({ ...defaults, storyId, title, order });
  insertEntity(stores, 'chapter', chapter);
  return chapter.id;
}

/** Moves a moment to the end of a chapter, or of the unassigned moments when `chapterId` is null. */
export function moveMomentToChapter(stores: Stores, moment: Moment, chapterId: string | null): void {
  const order = getNextOrder(readStoryContent(stores, moment.storyId).moments);
  updateEntity(stores, 'moment', moment.id, { chapterId, order });
}

/** Makes `momentIds`, in that order, the moments of a chapter, or the unassigned ones when `chapterId` is null. */
export function arrangeMoments(stores: Stores, chapterId: string | null, momentIds: string[]): void {
  momentIds.forEach((momentId, order) => updateEntity(stores, 'moment', momentId, { chapterId, order }));
}

export function arrangeChapters(stores: Stores, chapterIds: string[]): void {
  chapterIds.forEach((chapterId, order) => updateEntity(stores, 'chapter', chapterId, { order }));
}
