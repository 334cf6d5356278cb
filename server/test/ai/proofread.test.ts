import { expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../dev/fakeLanguageModel';
import { splitIntoChunks } from '../../src/ai/passages';
import { proofreadText } from '../../src/ai/proofread';
import { buildModelContext, buildProofreadRequest } from './support';

async function getCorrections(text, modelCorrections) {
  const corrections = modelCorrections.map(overrides => ({
    passageId: 0,
    precedingText: '',
    reason: 'Spelling',
    ...overrides,
  }));
  return (await proofreadText(buildModelContext({ corrections }), buildProofreadRequest({ text }))).corrections;
}

it('counts blank lines in paragraphIndex, and UTF-16 code units in offset', async () => {
  const corrections = await getCorrections('One.\r\n\r\n🍎 teh end', [
    { passageId: 1, original: 'teh', replacement: 'the' },
  ]);

  expect(corrections).toEqual([
    { paragraphIndex: 2, offset: 3, original: 'teh', replacement: 'the', reason: 'Spelling' },
  ]);
});

it('uses precedingText to choose between occurrences', async () => {
  const correction = { precedingText: 'we ate ', original: 'are', replacement: 'our' };

  expect(await getCorrections('We are sure we ate are supper', [correction])).toMatchObject([{ offset: 19 }]);
});

it('gives a mistake that is reported twice both of its occurrences', async () => {
  const correction = { precedingText: 'on', original: 'teh', replacement: 'the' };

  expect(await getCorrections('on teh quay, on teh boat', [correction, correction])).toMatchObject([
    { offset: 3 },
    { offset: 16 },
  ]);
});

it("matches a quotation with straightened apostrophes, and returns the writer's characters", async () => {
  const corrections = await getCorrections('The dog lost it’s ball', [{ original: "it's", replacement: 'its' }]);

  expect(corrections).toMatchObject([{ offset: 13, original: 'it’s' }]);
});

it('corrects one character of a script without spaces', async () => {
  expect(await getCorrections('外婆住再海边', [{ original: '再', replacement: '在' }])).toMatchObject([{ offset: 3 }]);
});

it('drops the later of two overlapping corrections, and sorts the rest', async () => {
  const corrections = await getCorrections('i was showed teh way', [
    { original: 'was showed', replacement: 'was shown' },
    { original: 'showed teh', replacement: 'showed the' },
    { original: 'i', replacement: 'I' },
  ]);

  expect(corrections.map(correction => correction.original)).toEqual(['i', 'was showed']);
});

it.each([
  ['is not in the text', 'The ferry', { original: 'teh', replacement: 'the' }],
  ['names an unknown passage', 'teh ferry', { passageId: 4, original: 'teh', replacement: 'the' }],
  ['is ambiguous', 'We are sure we ate are supper', { original: 'are', replacement: 'our' }],
  ['matches only inside a word', 'It rained', { original: 'i', replacement: 'I' }],
  ['has an empty original', 'The ferry', { original: '', replacement: ',' }],
  ['changes nothing', 'The ferry', { original: 'ferry', replacement: 'ferry' }],
  ['only straightens an apostrophe', 'Rosa’s boat', { original: 'Rosa’s', replacement: "Rosa's" }],
  ['adds a line break', 'The ferry', { original: 'ferry', replacement: 'ferry.\nThen' }],
  ['splits a surrogate pair', '🍎', { original: '\uD83C', replacement: 'x' }],
  ['splits an emoji sequence', 'We 👩‍👧 left', { original: '👩', replacement: '👨' }],
  ['separates a letter from its accent', 'The cafe\u0301', { original: 'cafe', replacement: 'bar' }],
])('drops a correction that %s', async (_description, text, correction) => {
  expect(await getCorrections(text, [correction])).toEqual([]);
});

it('sends every chunk before the first reply arrives', async () => {
  const context = buildModelContext({ corrections: [] });

  const result = proofreadText(context, buildProofreadRequest({ text: 'We took the ferry.\n'.repeat(2_000) }));

  expect(context.languageModel.generateOutput).toHaveBeenCalledTimes(10);
  await result;
});

it('gives offsets in the whole paragraph when it spans several chunks', async () => {
  const context = { languageModel: createFakeLanguageModel(), signal: new AbortController().signal };
  const text = `${'We took the ferry. '.repeat(1_000)}Teh end.`;

  const { corrections } = await proofreadText(context, buildProofreadRequest({ text }));

  expect(corrections).toMatchObject([{ paragraphIndex: 0, offset: 19_000, original: 'Teh' }]);
});

it.each([
  ['sentences', 'We took the ferry. '],
  ['words', 'ferry '],
  ['graphemes', 'e\u0323\u0302'],
])('splits a long paragraph between %s, and loses nothing', (_description, unit) => {
  const text = unit.repeat(2_000);

  const passages = splitIntoChunks(text)
    .flat()
    .map(passage => passage.text);

  expect(passages.join('')).toBe(text);
  expect(passages.filter(passage => passage.length > 4_000 || !passage.endsWith(unit))).toEqual([]);
});
