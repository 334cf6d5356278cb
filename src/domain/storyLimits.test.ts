import { buildChapter, TIMESTAMP } from '../../test/builders';
import type { Chapter } from './entities';
import { hasCapacity } from './storyLimits';

function buildChapterRecords(count: number, overrides: Partial<Chapter> = {}) {
  return Array(count).fill({ entityType: 'chapter', entity: buildChapter(overrides), version: 0, dirty: true });
}

it('allows the 500th chapter', () => {
  expect(hasCapacity(buildChapterRecords(499), 'chapter', 1)).toBe(true);
});

it('counts chapters in Trash', () => {
  expect(hasCapacity(buildChapterRecords(500, { deletedAt: TIMESTAMP }), 'chapter', 1)).toBe(false);
});

it('does not count purged chapters', () => {
  expect(hasCapacity(buildChapterRecords(500, { deletedAt: TIMESTAMP, purgedAt: TIMESTAMP }), 'chapter', 1)).toBe(true);
});
