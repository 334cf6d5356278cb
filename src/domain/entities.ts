import { z } from 'zod';

export const BOOK_KINDS = ['memoir', 'familyHistory', 'livedExperience', 'novel'] as const;
export type BookKind = (typeof BOOK_KINDS)[number];

const UNKNOWN_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const timestampSchema = z.iso.datetime({ offset: true });
const nullableTimestampSchema = timestampSchema.nullable().default(null);
const nullableStringSchema = z.string().nullable().default(null);
const stringListSchema = z.array(z.string()).default([]);

// These schemas read device storage, backups and sync records. They check types and no length
// limit, because text that was once stored must always load.

export const storySchema = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(BOOK_KINDS),
  authorName: nullableStringSchema,
  hiddenQuestionIds: stringListSchema,
  hiddenThemes: stringListSchema,
  skippedQuestionIds: stringListSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: nullableTimestampSchema,
});

export const answerSchema = z.object({
  id: z.string(),
  storyId: z.string(),
  questionId: nullableStringSchema,
  /** The wording of the bank question at the time it was answered. */
  questionText: nullableStringSchema,
  /** The wording of a question that the writer or the AI wrote. */
  customPrompt: nullableStringSchema,
  /** The person or character, when a question is answered again for someone else. */
  subjectName: nullableStringSchema,
  text: z.string(),
  chapterId: nullableStringSchema,
  source: z.enum(['bank', 'ai', 'gap']),
  createdAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
  updatedAt: timestampSchema,
  deletedAt: nullableTimestampSchema,
  purgedAt: nullableTimestampSchema,
});

export const momentSchema = z.object({
  id: z.string(),
  storyId: z.string(),
  title: z.string(),
  answerIds: z.array(z.string()),
  chapterId: nullableStringSchema,
  order: z.int(),
  fromAI: z.boolean(),
  /** A theme that the writer chose. When null, the themes of `answerIds` apply. */
  theme: nullableStringSchema,
  updatedAt: timestampSchema.default(UNKNOWN_TIMESTAMP),
  deletedAt: nullableTimestampSchema,
});

export const chapterSchema = z.object({
  id: z.string(),
  storyId: z.string(),
  title: z.string(),
  order: z.int(),
  draft: z.string(),
  done: z.boolean(),
  wordCount: z.int(),
  updatedAt: timestampSchema,
  deletedAt: nullableTimestampSchema,
  purgedAt: nullableTimestampSchema,
});

export type Story = z.infer<typeof storySchema>;
export type Answer = z.infer<typeof answerSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Chapter = z.infer<typeof chapterSchema>;

export interface EntityByType {
  story: Story;
  answer: Answer;
  moment: Moment;
  chapter: Chapter;
}

export type EntityType = keyof EntityByType;
export type Entity = EntityByType[EntityType];

/** A story with its children that are not in Trash: answers oldest first, moments and chapters by `order`. */
export interface StoryContent {
  story: Story;
  answers: Answer[];
  moments: Moment[];
  chapters: Chapter[];
}
