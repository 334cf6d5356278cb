import { z } from 'zod';

import { answerSchema, chapterSchema, momentSchema, storySchema } from './entities';

const syncMetaShape = {
  /** The server's version of the record; 0 until first synced. */
  version: z.int(),
  dirty: z.boolean(),
  /** Why the server refused the current entity. The next local change clears it. */
  rejectionCode: z.string().optional(),
};

/** The sync state of a record that the server does not have. */
export const UNSYNCED = { version: 0, dirty: true, baseEntity: undefined, rejectionCode: undefined };

export const conflictingDraftSchema = z.object({ text: z.string(), updatedAt: z.string() });

// A record is an entity with its sync state. `baseEntity` is the entity as last synced, and is
// present only while the record is dirty.
export const recordSchemas = {
  story: z.object({
    entityType: z.literal('story'),
    entity: storySchema,
    baseEntity: storySchema.optional(),
    /** The account that the story syncs with; absent for a device-only story. */
    ownerUid: z.string().optional(),
    ...syncMetaShape,
  }),
  answer: z.object({
    entityType: z.literal('answer'),
    entity: answerSchema,
    baseEntity: answerSchema.optional(),
    ...syncMetaShape,
  }),
  moment: z.object({
    entityType: z.literal('moment'),
    entity: momentSchema,
    baseEntity: momentSchema.optional(),
    ...syncMetaShape,
  }),
  chapter: z.object({
    entityType: z.literal('chapter'),
    entity: chapterSchema,
    baseEntity: chapterSchema.optional(),
    /** Another device's draft, kept until the writer picks one. */
    conflictingDraft: conflictingDraftSchema.optional(),
    ...syncMetaShape,
  }),
};

export type ConflictingDraft = z.infer<typeof conflictingDraftSchema>;
export type StoryRecord = z.infer<typeof recordSchemas.story>;
export type AnswerRecord = z.infer<typeof recordSchemas.answer>;
export type MomentRecord = z.infer<typeof recordSchemas.moment>;
export type ChapterRecord = z.infer<typeof recordSchemas.chapter>;

export interface RecordByType {
  story: StoryRecord;
  answer: AnswerRecord;
  moment: MomentRecord;
  chapter: ChapterRecord;
}

export type EntityRecord = RecordByType[keyof RecordByType];

/** Every record of one story, Trash included, in no particular order. */
export interface StoryRecords {
  story: StoryRecord;
  answers: AnswerRecord[];
  moments: MomentRecord[];
  chapters: ChapterRecord[];
}

export function getStoryId(record: EntityRecord): string {
  return record.entityType === 'story' ? record.entity.id : record.entity.storyId;
}

export function listChildRecords({ answers, moments, chapters }: Omit<StoryRecords, 'story'>): EntityRecord[] {
  return [...answers, ...moments, ...chapters];
}

/** Returns an answer's text or a chapter's draft, and an empty string for anything else. */
export function getRecordText(record: EntityRecord | undefined): string {
  if (record?.entityType === 'chapter') {
    return record.entity.draft;
  }
  return record?.entityType === 'answer' ? record.entity.text : '';
}
