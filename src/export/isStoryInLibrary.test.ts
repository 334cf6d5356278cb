import { randomUUID } from 'node:crypto';

import { buildAnswer, buildChapter, buildMoment, TIMESTAMP } from '../../test/builders';
import { buildRecords } from '../../test/exportFiles';
import { copyStoryRecords } from '../domain/copyStory';
import { isStoryInLibrary } from './isStoryInLibrary';

const chapter = buildChapter({ draft: 'We left.' });
const answers = [buildAnswer({ text: 'Leeds', chapterId: chapter.id }), buildAnswer({ text: 'York' })];
const moment = buildMoment({ chapterId: chapter.id, answerIds: [answers[0].id, 'missing-answer'] });
const original = buildRecords({ chapters: [chapter], answers, moments: [moment] });

function createEditedCopy(editRecords) {
  const { records } = copyStoryRecords(original, randomUUID);
  editRecords(records);
  return records;
}

it.each([
  ['timestamps', copy => (copy.chapters[0].entity.updatedAt = '2030-01-01T00:00:00.000Z')],
  ['record order', copy => copy.answers.reverse()],
  ['sync state', copy => Object.assign(copy.story, { ownerUid: 'account-17', version: 4, dirty: false })],
])('finds a copy with other ids and %s', (_, editRecords) => {
  expect(isStoryInLibrary(original, [buildRecords(), createEditedCopy(editRecords)])).toBe(true);
});

it.each([
  ['title', copy => (copy.story.entity.title = 'Birch Lane')],
  ['draft', copy => (copy.chapters[0].entity.draft = 'We left!')],
  ['conflicting draft', copy => (copy.chapters[0].conflictingDraft = { text: 'It snowed.', updatedAt: TIMESTAMP })],
  ['answer', copy => (copy.answers[1].entity.text = 'Hull')],
  ['moment title', copy => (copy.moments[0].entity.title = 'The blue gate')],
  ['moment assignment', copy => (copy.moments[0].entity.chapterId = null)],
  ['Trash state', copy => (copy.story.entity.deletedAt = TIMESTAMP)],
])('does not match a copy with another %s', (_, editRecords) => {
  expect(isStoryInLibrary(original, [createEditedCopy(editRecords)])).toBe(false);
});
