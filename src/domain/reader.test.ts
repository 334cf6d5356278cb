import { buildChapter, buildContent } from '../../test/builders';
import { createManuscript } from './manuscript';
import {
  estimateWordsRead,
  findHighlights,
  findItemIndex,
  formatReadingTime,
  getItemPosition,
  listReaderItems,
} from './reader';

const manuscript = createManuscript(
  buildContent({
    chapters: [
      buildChapter({ id: 'first', draft: 'aa bb\ncc dd' }),
      buildChapter({ id: 'empty' }),
      buildChapter({ id: 'last', draft: 'ee ff' }),
    ],
  }),
);
const items = listReaderItems(manuscript);

it('lists a title page, each heading and paragraph, and an end page', () => {
  expect(items.map(item => item.key).join(' ')).toBe('titlePage first first/0 first/1 empty last last/0 endPage');
});

it('estimates the words that precede each item', () => {
  expect(items.map(item => estimateWordsRead(manuscript, item))).toEqual([0, 0, 0, 2, 4, 4, 4, 6]);
});

it.each([
  { chapterId: 'first', paragraphIndex: 0, expectedKey: 'first' },
  { chapterId: 'first', paragraphIndex: 0, paragraphFraction: 0, expectedKey: 'first/0' },
  { chapterId: 'first', paragraphIndex: 1, paragraphFraction: 0, expectedKey: 'first/1' },
  { chapterId: 'first', paragraphIndex: 9, paragraphFraction: 0, expectedKey: 'first/1' },
  { chapterId: 'empty', paragraphIndex: 9, paragraphFraction: 0, expectedKey: 'empty' },
  { chapterId: 'deleted', paragraphIndex: 1, paragraphFraction: 0, expectedKey: 'titlePage' },
])('resolves paragraph $paragraphIndex of chapter $chapterId to $expectedKey', ({ expectedKey, ...position }) => {
  expect(items[findItemIndex(items, position)].key).toBe(expectedKey);
});

it('has no position on the end page', () => {
  expect(getItemPosition(items.at(-1), 0)).toBeNull();
});

describe('findHighlights', () => {
  const draft = 'The gate.\r\n\r\n  A blue gate \n\nswung open.';
  const findMatch = match => ({ start: draft.lastIndexOf(match), end: draft.lastIndexOf(match) + match.length });

  it('ignores the blank lines and indentation before the match', () => {
    expect(findHighlights('first', draft, findMatch('gate'))).toEqual([
      { chapterId: 'first', paragraphIndex: 1, range: { start: 7, end: 11 }, paragraphFraction: 7 / 11 },
    ]);
  });

  it('splits a match that spans a line break', () => {
    expect(findHighlights('first', draft, findMatch('gate \n\nswung'))).toMatchObject([
      { paragraphIndex: 1, range: { start: 7, end: 11 } },
      { paragraphIndex: 2, range: { start: 0, end: 5 } },
    ]);
  });
});

it.each([
  [1, '1 min'],
  [1_380, '6 min'],
  [28_750, '2 hr 5 min'],
])('formats the reading time of %i words as %s', (wordCount, expected) => {
  expect(formatReadingTime(wordCount)).toBe(expected);
});
