import fc from 'fast-check';

import { buildAnswer, buildChapter, buildContent, buildMoment, buildStory, generateWords } from '../../test/builders';
import { searchStories } from './search';

const searchDraft = (draft, query) =>
  searchStories([buildContent({ chapters: [buildChapter({ draft })] })], query)[0]?.results ?? [];
const findMatches = (draft, query) => searchDraft(draft, query).map(({ range }) => draft.slice(range.start, range.end));

it.each([
  ['ferry', 'FERRY'],
  ['cafe', 'café'],
  ['café', 'cafe'],
  ['café', 'cafe\u0301'],
  ["rosa's", 'Rosa’s'],
  ['Rosa’s', "Rosa's"],
  ['"no"', '“No”'],
  ['  we  left ', 'We\u00A0 \n\nleft'],
  ['maybe...', 'Maybe…'],
  ['1939-45', '1939–45'],
  ['strasse', 'Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['ΟΔΟΣ', 'οδός'],
  ['海边', '海边'],
  ['바다', '바다'],
  ['👍', '👍🏽'],
  ['(twice)?', '(twice)?'],
])('finds the query %j in %j', (query, text) => {
  expect(findMatches(`Then ${text} again`, query)).toEqual([text]);
});

it.each(['', ' ', '\u0301', '.*', 'tram'])('finds nothing for %j', query => {
  expect(searchStories([buildContent()], query)).toEqual([]);
});

it('maps a match to the original text after characters whose folded length differs', () => {
  const unit = fc.constantFrom('a', ' ', 'ß', '…', 'e\u0301', 'ﬁ', '바', '𝐀', '🍎');
  const property = fc.property(fc.string({ unit, maxLength: 2_500, size: 'max' }), prefix => {
    expect(searchDraft(`${prefix}ferry.`, 'ferry')[0].range).toEqual({ start: prefix.length, end: prefix.length + 5 });
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('names the entity and field of each result', () => {
  const content = buildContent({
    story: buildStory({ title: 'Plum Street' }),
    chapters: [buildChapter({ title: 'Plum jam', draft: 'One plum.' })],
    moments: [buildMoment({ title: 'The plum tree' })],
    answers: [buildAnswer({ questionText: 'What grew there?', text: 'Plums.' })],
  });

  expect(searchStories([content], 'plum')[0].results).toMatchObject([
    { entityType: 'story', entityId: content.story.id, entityTitle: 'Plum Street', field: 'title' },
    { entityType: 'chapter', entityId: content.chapters[0].id, entityTitle: 'Plum jam', field: 'title' },
    { entityType: 'moment', entityId: content.moments[0].id, entityTitle: 'The plum tree', field: 'title' },
    { entityType: 'chapter', entityId: content.chapters[0].id, entityTitle: 'Plum jam', field: 'draft' },
    { entityType: 'answer', entityId: content.answers[0].id, entityTitle: 'What grew there?', field: 'text' },
  ]);
});

it('groups results by story and omits stories without a match', () => {
  const stories = ['Salt Lane', 'Tar', 'Sea Salt'].map(title => buildContent({ story: buildStory({ title }) }));

  expect(searchStories(stories, 'salt').map(({ story }) => story.title)).toEqual(['Salt Lane', 'Sea Salt']);
});

it('counts the matches beyond the limit', () => {
  const content = buildContent({ chapters: [buildChapter({ draft: 'tram '.repeat(7) })] });

  const [{ results, totalCount }] = searchStories([content], 'tram', 3);

  expect([results.length, totalCount]).toEqual([3, 7]);
});

it('shows a short text whole, on one line', () => {
  const [{ excerpt }] = searchDraft('We left.\n\nNobody waved.', 'nobody');

  expect(excerpt).toEqual({ before: 'We left. ', match: 'Nobody', after: ' waved.' });
});

it('drops the punctuation of a word that the excerpt cuts off', () => {
  const [{ excerpt }] = searchDraft('Tom went back. I followed with the kettle and my mother.', 'mother');

  expect(excerpt.before).toBe('…I followed with the kettle and my ');
});

it('cuts a long text between words', () => {
  const [{ excerpt }] = searchDraft(generateWords(100), 'word50');

  expect(excerpt).toEqual({
    before: '…word45 word46 word47 word48 word49 ',
    match: 'word50',
    after: expect.stringMatching(/^ word51 .* word62…$/),
  });
});
