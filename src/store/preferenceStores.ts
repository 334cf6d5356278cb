import { z } from 'zod';

import type { Database } from './persistence/database';
import { createSingleRow, createTable, type SingleRow, type Table } from './persistence/table';

export const PROSE_SIZES = ['small', 'medium', 'large', 'extraLarge'] as const;
export const STORY_TABS = ['capture', 'shape', 'gaps', 'write'] as const;

const settingsSchema = z.object({
  ageAnswer: z.enum(['adult', 'minor']).nullable().default(null),
  proseSize: z.enum(PROSE_SIZES).default('medium'),
  isAiHidden: z.boolean().default(false),
  weeklyGoal: z.int().nullable().default(null),
});

const storyStateSchema = z.object({
  openedAt: z.number().default(0),
  tab: z.enum(STORY_TABS).nullable().default(null),
  shapePane: z.enum(['answers', 'chapters']).default('answers'),
  questionId: z.string().nullable().default(null),
  /** The chapter last opened, while that is the writer's latest work on the story. */
  chapterId: z.string().nullable().default(null),
  readerPosition: z
    .object({ chapterId: z.string(), paragraphIndex: z.int(), paragraphFraction: z.number().optional() })
    .nullable()
    .default(null),
  hasSeenShapeTip: z.boolean().default(false),
  hasAiConsent: z.boolean().default(false),
  /** The story's word count at its last backup, or when the backup reminder was last dismissed. */
  backupWordCount: z.int().default(0),
  /** The id that a restored story had in its backup, by which its purchase can follow it. */
  restoredFromStoryId: z.string().nullable().default(null),
});

export type ProseSize = (typeof PROSE_SIZES)[number];
export type StoryTab = (typeof STORY_TABS)[number];
export type Settings = z.infer<typeof settingsSchema>;

/** What this device remembers about a story. It is never synced. */
export type StoryState = z.infer<typeof storyStateSchema>;

export const DEFAULT_STORY_STATE: StoryState = storyStateSchema.parse({});

export interface PreferenceStores {
  settings: SingleRow<Settings>;
  storyStates: Table<StoryState>;
}

export function createPreferenceStores(database: Database): PreferenceStores {
  return {
    settings: createSingleRow(database, 'settings', settingsSchema),
    storyStates: createTable(database, 'storyState', storyStateSchema),
  };
}
