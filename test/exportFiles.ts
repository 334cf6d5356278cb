import type { StoryContent } from '../src/domain/entities';
import type { StoryRecords } from '../src/domain/records';
import type { PickedFile } from '../src/services/types';
import { buildContent } from './builders';

/** Builds the records of a device-only story that has never been synced. */
export function buildRecords(content: Partial<StoryContent> = {}): StoryRecords {
  const { story, answers, moments, chapters } = buildContent(content);
  const buildRecord = <const Type, Entity>(entityType: Type, entity: Entity) => ({
    entityType,
    entity,
    version: 0,
    dirty: true,
  });
  return {
    story: buildRecord('story', story),
    answers: answers.map(answer => buildRecord('answer', answer)),
    moments: moments.map(moment => buildRecord('moment', moment)),
    chapters: chapters.map(chapter => buildRecord('chapter', chapter)),
  };
}

export function buildPickedFile(text: string, name = 'backup.json'): PickedFile {
  return { name, byteCount: Buffer.byteLength(text), readText: async () => text };
}
