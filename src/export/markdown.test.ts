import fc from 'fast-check';
import { fromMarkdown } from 'mdast-util-from-markdown';

import { buildAnswer, buildChapter, buildMoment, buildStory, TIMESTAMP } from '../../test/builders';
import { buildRecords } from '../../test/exportFiles';
import { splitParagraphs } from '../domain/manuscript';
import { createMarkdown } from './markdown';

const getText = node => (node.type === 'text' ? node.value : (node.children ?? []).map(getText).join(''));
const readBlocks = records => fromMarkdown(createMarkdown(records)).children.map(getText).filter(Boolean);
const exportDraft = draft => createMarkdown(buildRecords({ chapters: [buildChapter({ draft })] }));
const readParagraphs = markdown =>
  fromMarkdown(markdown)
    .children.filter(node => node.type === 'paragraph')
    .map(getText);

it('puts the book first, then its moments and answers', () => {
  const chapter = buildChapter({ title: 'Leaving', draft: 'We left.' });
  const records = buildRecords({
    story: buildStory({ title: 'Alder Lane', authorName: 'Rosa Okafor' }),
    chapters: [chapter],
    moments: [buildMoment({ title: 'The red coat', chapterId: chapter.id })],
    answers: [buildAnswer({ questionText: 'Who waved?', text: 'Nobody.' })],
  });

  expect(readBlocks(records)).toEqual([
    'Alder Lane',
    'by Rosa Okafor',
    'Chapter 1: Leaving',
    'We left.',
    'Key moments',
    'The red coat (Chapter 1: Leaving)',
    'Answers',
    'Who waved?',
    'Nobody.',
  ]);
});

it('heads an answer with its custom prompt and subject', () => {
  const answers = [buildAnswer({ customPrompt: 'What did\nshe keep?', subjectName: 'Gran' })];

  expect(readBlocks(buildRecords({ answers }))).toContain('What did she keep? (Gran)');
});

it('includes both drafts of an unresolved conflict', () => {
  const records = buildRecords({ chapters: [buildChapter({ draft: 'It rained.' })] });
  records.chapters[0].conflictingDraft = { text: 'It snowed.', updatedAt: TIMESTAMP };

  expect(readBlocks(records)).toEqual(expect.arrayContaining(['It rained.', 'It snowed.']));
});

it('leaves out Trash', () => {
  const records = buildRecords({
    chapters: [buildChapter({ deletedAt: TIMESTAMP })],
    answers: [buildAnswer({ deletedAt: TIMESTAMP })],
  });

  expect(readBlocks(records)).toEqual(['Alder Lane']);
});

it('starts a paragraph at each line break', () => {
  expect(readParagraphs(exportDraft('We left.\nNobody waved.'))).toEqual(['We left.', 'Nobody waved.']);
});

it.each(['# 9 was ours', "- Who's there?", '1984. We moved (twice)!', '<end> &amp; *stars*', '* * *'])(
  'shows %j as typed',
  line => {
    expect(readParagraphs(exportDraft(line))).toEqual([line]);
  },
);

it('adds no backslash to ordinary prose', () => {
  const prose = `"Well," she said (twice!) - it's 3.5 miles; salt & tar, £4 + 10%, my mother-in-law’s no. 9… Why?`;

  expect(exportDraft(prose)).toContain(prose);
});

it('shows any printable ASCII as typed', () => {
  const property = fc.property(fc.array(fc.string()), lines => {
    const draft = lines.join('\n');

    expect(readParagraphs(exportDraft(draft))).toEqual(splitParagraphs(draft));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
