import fc from 'fast-check';

import { generateWords } from '../../test/builders';
import { diffTexts, shortenUnchangedSegments } from './textDiff';

const formatSegment = ({ type, text }) => ({ same: text, removed: `[-${text}]`, added: `[+${text}]` })[type];
const formatSegments = segments => segments.map(formatSegment).join('');
const selectTexts = (segments, ...types) => segments.filter(({ type }) => types.includes(type)).map(({ text }) => text);

describe('diffTexts', () => {
  it.each([
    ['We left.', 'We left.', 'We left.'],
    ['', 'We left.', '[+We left.]'],
    ['We left.', '', '[-We left.]'],
    ['The fery was late', 'The ferry was late.', 'The [-fery][+ferry] was late[+.]'],
    ['It wasnt ours.', 'It wasn’t ours.', 'It [-wasnt][+wasn’t] ours.'],
    ['A red coat hung there.', 'A blue hat hung there.', 'A [-red coat][+blue hat] hung there.'],
    ['One.\nThree.', 'One.\nTwo.\nThree.', 'One.\n[+Two.\n]Three.'],
    ['We left. Nobody waved.', 'We left.\nNobody waved.', 'We left.[- ][+\n]Nobody waved.'],
    ['Жили у моря', 'Жили у реки', 'Жили у [-моря][+реки]'],
    ['外婆住在海边', '外婆住在河边', '外婆住在[-海][+河]边'],
  ])('compares %j with %j by word', (oldText, newText, expected) => {
    expect(formatSegments(diffTexts(oldText, newText))).toBe(expected);
  });

  it.each([
    ['🍎🍐', '🍎🍏🍐', '🍎[+🍏]🍐'],
    ['👍🏽', '👍🏿', '[-👍🏽][+👍🏿]'],
    ['👩‍👧', '👩‍👦', '[-👩‍👧][+👩‍👦]'],
    ['🇬🇧', '🇬🇷', '[-🇬🇧][+🇬🇷]'],
    ['cafe', 'cafe\u0301', '[-cafe][+cafe\u0301]'],
  ])('keeps the characters of %j and %j whole', (oldText, newText, expected) => {
    expect(formatSegments(diffTexts(oldText, newText))).toBe(expected);
  });

  it('finds a correction in each of 500 sentences', () => {
    const draft = Array.from({ length: 500 }, (_, index) => `Then teh tram ${index}.`).join(' ');

    const segments = diffTexts(draft, draft.replaceAll('teh', 'the'));

    expect(selectTexts(segments, 'added')).toEqual(Array(500).fill('the'));
  });

  it('reports a rewritten 8,000-word draft as one removal and one addition', () => {
    const draft = generateWords(8_000);

    const segments = diffTexts(draft, draft.split(' ').reverse().join(' '));

    expect(segments.map(segment => segment.type)).toEqual(['removed', 'added']);
  });

  it('gives segments that join to both texts', () => {
    const unit = fc.oneof(
      fc.constantFrom('tram', ' ', '. ', '\n', '\u200D', '\u0301'),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const text = fc.string({ unit, maxLength: 40, size: 'max' });
    const property = fc.property(text, text, (oldText, newText) => {
      const segments = diffTexts(oldText, newText);

      expect(selectTexts(segments, 'same', 'removed').join('')).toBe(oldText);
      expect(selectTexts(segments, 'same', 'added').join('')).toBe(newText);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('shortenUnchangedSegments', () => {
  it('keeps whole words of context around each change', () => {
    const draft = generateWords(60);
    const segments = diffTexts(draft, draft.replace('word20', 'tram').replace('word40', 'ferry'));

    expect(formatSegments(shortenUnchangedSegments(segments, 10))).toBe(
      '… word19 [-word20][+tram] word21 … word39 [-word40][+ferry] word41 …',
    );
  });

  it('leaves short unchanged runs as they are', () => {
    const segments = diffTexts('The fery was late.', 'The ferry was late.');

    expect(shortenUnchangedSegments(segments)).toEqual(segments);
  });

  it('keeps the start of a text without changes', () => {
    const segments = diffTexts(generateWords(60), generateWords(60));

    expect(formatSegments(shortenUnchangedSegments(segments, 12))).toBe('word0 word1 …');
  });
});
