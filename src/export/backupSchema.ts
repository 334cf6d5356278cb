import { z } from 'zod';

import { answerSchema, chapterSchema, momentSchema, storySchema } from '../domain/entities';
import { conflictingDraftSchema } from '../domain/records';

export const BACKUP_FORMAT_VERSION = 1;

// A backup also holds each story's `storage`, `stage` and `unlockState`. They are not trusted, so parsing drops them.
const backupStorySchema = storySchema.extend({
  answers: z.array(answerSchema),
  moments: z.array(momentSchema),
  chapters: z.array(chapterSchema.extend({ conflictingDraft: conflictingDraftSchema.nullish() })),
});

export const backupSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION),
  stories: z.array(backupStorySchema),
});

export type BackupStory = z.infer<typeof backupStorySchema>;
