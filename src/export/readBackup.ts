import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { MAX_BACKUP_BYTES } from '../constants/limits';
import { countWords } from '../domain/countWords';
import type { StoryRecords } from '../domain/records';
import type { PickedFile } from '../services/types';
import { BackupError, type BackupErrorReason } from './backupError';
import { BACKUP_FORMAT_VERSION, backupSchema, type BackupStory } from './backupSchema';

const UNSYNCED_META = { version: 0, dirty: true };
const TIME_WITH_OFFSET_PATTERN = /:[\d.]+(Z|[+-]\d\d:?\d\d)$/;

/** Recognises a backup of any format version. Other apps use the key `formatVersion` too. */
const envelopeSchema = z.union([
  z.object({ formatVersion: z.unknown(), stories: z.array(z.unknown()) }),
  z.object({ formatVersion: z.unknown(), exportedAt: z.string() }),
]);

/** A `JSON.parse` reviver that rewrites timestamps in UTC, because the app orders them as strings. */
function normalizeTimestamp(key: string, value: unknown): unknown {
  if (!key.endsWith('At') || typeof value !== 'string' || !TIME_WITH_OFFSET_PATTERN.test(value)) {
    return value;
  }
  const date = parseISO(value);
  return isValid(date) ? date.toISOString() : value;
}

function hasUnclosedObject(json: string): boolean {
  const syntax = json.replace(/\\./g, '').replace(/"[^"]*"?/g, '');
  return syntax.split('{').length > syntax.split('}').length;
}

function classifyInvalidJson(text: string): BackupErrorReason {
  if (text === '') {
    return 'truncated';
  }
  if (text.startsWith('{')) {
    return hasUnclosedObject(text) ? 'truncated' : 'damaged';
  }
  return text.startsWith('# ') ? 'markdown' : 'notJson';
}

async function readJson(file: PickedFile): Promise<unknown> {
  if (file.byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError('oversized', `byteCount ${file.byteCount} exceeds ${MAX_BACKUP_BYTES}`);
  }
  const rawText = await file.readText().catch((error: unknown) => {
    throw new BackupError('unreadable', `reading ${file.name} failed: ${error}`);
  });
  // `trim` also removes a byte-order mark.
  const text = rawText.trim();
  try {
    return JSON.parse(text, normalizeTimestamp);
  } catch {
    throw new BackupError(classifyInvalidJson(text), `${file.name} is not valid JSON`);
  }
}

function parseStories(json: unknown): BackupStory[] {
  const formatVersion = envelopeSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) {
    throw new BackupError('otherApp', 'expected formatVersion, with stories or exportedAt');
  }
  if (typeof formatVersion === 'number' && formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerFormat', `formatVersion ${formatVersion} exceeds ${BACKUP_FORMAT_VERSION}`);
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError('damaged', z.prettifyError(result.error));
  }
  return result.data.stories;
}

function validateIds(stories: BackupStory[]): void {
  const ids = new Set<string>();
  for (const story of stories) {
    const children = [...story.answers, ...story.moments, ...story.chapters];
    for (const { id } of [story, ...children]) {
      if (ids.has(id)) {
        throw new BackupError('damaged', `id ${id} is duplicated`);
      }
      ids.add(id);
    }
    const foreignChild = children.find(child => child.storyId !== story.id);
    if (foreignChild) {
      throw new BackupError('damaged', `${foreignChild.id} has storyId ${foreignChild.storyId}, expected ${story.id}`);
    }
  }
}

function createStoryRecords({ answers, moments, chapters, ...story }: BackupStory): StoryRecords {
  return {
    story: { entityType: 'story', entity: story, ...UNSYNCED_META },
    answers: answers.map(entity => ({ entityType: 'answer', entity, ...UNSYNCED_META })),
    moments: moments.map(entity => ({ entityType: 'moment', entity, ...UNSYNCED_META })),
    chapters: chapters.map(({ conflictingDraft, ...chapter }) => ({
      entityType: 'chapter',
      entity: { ...chapter, wordCount: countWords(chapter.draft) },
      ...(conflictingDraft && { conflictingDraft }),
      ...UNSYNCED_META,
    })),
  };
}

/**
 * Validates the whole of `file` and returns its stories as unsynced, device-only records with the file's own ids.
 * Rejects with a `BackupError`.
 */
export async function readBackup(file: PickedFile): Promise<StoryRecords[]> {
  const stories = parseStories(await readJson(file));
  validateIds(stories);
  return stories.map(createStoryRecords);
}
