import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { BOOK_KINDS } from '../src/domain/entities';
import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from './builders';
import { buildRecords } from './exportFiles';

const text = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('\r\n', '\u0000', '\uFEFF', '\uD83C', '"', '\\', ' ')),
});
const optionalText = fc.option(text);
const deletedAt = fc.constantFrom(null, TIMESTAMP);
const order = fc.integer();

const storyRecords = fc
  .record({
    story: fc.record({ title: text, authorName: optionalText, kind: fc.constantFrom(...BOOK_KINDS), deletedAt }),
    answers: fc.array(
      fc.record({ text, customPrompt: optionalText, subjectName: optionalText, deletedAt }).map(buildAnswer),
    ),
    moments: fc.array(fc.record({ title: text, order, deletedAt })),
    chapters: fc.array(fc.record({ title: text, draft: text, done: fc.boolean(), order, deletedAt }).map(buildChapter)),
    conflictingText: text,
  })
  .map(({ story, answers, moments, chapters, conflictingText }) => {
    const references = { answerIds: answers.map(answer => answer.id), chapterId: chapters[0]?.id };
    const records = buildRecords({
      story: buildStory({ ...story, id: randomUUID() }),
      answers,
      moments: moments.map(moment => buildMoment({ ...moment, ...references })),
      chapters,
    });
    if (chapters.length > 0) {
      records.chapters[0].conflictingDraft = { text: conflictingText, updatedAt: TIMESTAMP };
    }
    return records;
  });

/** The records of up to three stories, with arbitrary Unicode in every text. */
export const arbitraryLibrary = fc.array(storyRecords, { maxLength: 3 });
