import { buildChapter, buildContent, buildStory } from '../../test/builders';
import { createManuscript, formatChapterHeading, splitParagraphs } from './manuscript';

describe('splitParagraphs', () => {
  it.each(['\n', '\r\n', '\r', '\n \n\n', '\v', '\f', '\u2028', '\u2029'])('starts a paragraph at %j', lineBreak => {
    expect(splitParagraphs(`We left.${lineBreak}Nobody waved.`)).toEqual(['We left.', 'Nobody waved.']);
  });

  it('drops indentation and keeps the spaces within a line', () => {
    expect(splitParagraphs('\tWe left.  Nobody waved. ')).toEqual(['We left.  Nobody waved.']);
  });
});

describe('createManuscript', () => {
  it('numbers chapters by position, whatever their order values', () => {
    const content = buildContent({ chapters: [buildChapter({ order: 3 }), buildChapter({ order: 9 })] });

    expect(createManuscript(content).chapters.map(chapter => chapter.number)).toEqual([1, 2]);
  });

  it('totals the word counts of the chapters', () => {
    const chapters = [buildChapter({ draft: 'We left.' }), buildChapter({ draft: 'Nobody waved back.' })];

    expect(createManuscript(buildContent({ chapters })).wordCount).toBe(5);
  });

  it('treats a blank author name as absent', () => {
    expect(createManuscript(buildContent({ story: buildStory({ authorName: ' ' }) })).authorName).toBeNull();
  });
});

describe('formatChapterHeading', () => {
  it.each([
    ['Leaving', 'Chapter 1: Leaving'],
    ['Chapter 1', 'Chapter 1'],
    ['CHAPTER IV', 'CHAPTER IV'],
    ['Chapter One: Leaving', 'Chapter One: Leaving'],
    ['Chapter and verse', 'Chapter 1: Chapter and verse'],
    ['', 'Chapter 1'],
  ])('formats the title %j as %j', (title, expectedHeading) => {
    const { chapters } = createManuscript(buildContent({ chapters: [buildChapter({ title })] }));

    expect(formatChapterHeading(chapters[0])).toBe(expectedHeading);
  });
});
