import { diffArrays } from 'diff';

import { ELLIPSIS, getPrefix, getSuffix, splitTokens } from './textTokens';

export interface DiffSegment {
  type: 'same' | 'added' | 'removed';
  text: string;
}

/** Corresponding ranges of the two texts, equal where nothing changed. */
interface TextPair {
  oldText: string;
  newText: string;
}

type SplitText = (text: string) => string[];

// The diff takes time quadratic in the edit count. Limiting the count's square keeps it linear in the text's length.
const MAX_SQUARED_EDITS_PER_CHARACTER = 8;
const DEFAULT_CONTEXT_LENGTH = 60;

const splitLines: SplitText = text => text.match(/[^\n]+\n*|\n+/g) ?? [];
const splitSentences: SplitText = text =>
  text.match(/[^]+?(?:(?:[.!?]["'’”]? +|[。！？])(?![\p{M}\s\u200D])|$)/gu) ?? [];

function isChanged(pair: TextPair): boolean {
  return pair.oldText !== pair.newText;
}

/** Equally many removed and added parts are taken as edited in place, and are paired in order. */
function pairParts(removedParts: string[], addedParts: string[]): TextPair[] {
  return removedParts.length === addedParts.length
    ? removedParts.map((oldText, index) => ({ oldText, newText: addedParts[index] ?? '' }))
    : [{ oldText: removedParts.join(''), newText: addedParts.join('') }];
}

/** Divides `pair` at the parts that its sides share. Beyond the edit limit, every part counts as changed. */
function refinePair(pair: TextPair, splitText: SplitText): TextPair[] {
  const { oldText, newText } = pair;
  if (!isChanged(pair) || oldText === '' || newText === '') {
    return [pair];
  }
  const maxEditLength = Math.ceil(Math.sqrt(MAX_SQUARED_EDITS_PER_CHARACTER * (oldText.length + newText.length)));
  const oldParts = splitText(oldText);
  const newParts = splitText(newText);
  const changes = diffArrays(oldParts, newParts, { maxEditLength });
  if (changes === undefined) {
    return pairParts(oldParts, newParts);
  }

  const pairs: TextPair[] = [];
  let removedParts: string[] = [];
  let addedParts: string[] = [];
  for (const { added, removed, value } of changes) {
    if (removed) {
      removedParts = removedParts.concat(value);
    } else if (added) {
      addedParts = addedParts.concat(value);
    } else {
      const text = value.join('');
      pairs.push(...pairParts(removedParts, addedParts), { oldText: text, newText: text });
      removedParts = [];
      addedParts = [];
    }
  }
  return [...pairs, ...pairParts(removedParts, addedParts)];
}

/** Joins adjacent pairs of one kind. A space between two changes joins them, so that a new phrase reads as one. */
function mergePairs(pairs: TextPair[]): TextPair[] {
  const mergedPairs: TextPair[] = [];
  let wasInChange = false;
  pairs.forEach((pair, index) => {
    const lastPair = mergedPairs.at(-1);
    const nextPair = pairs[index + 1];
    const joinsChanges = wasInChange && pair.oldText === ' ' && nextPair !== undefined && isChanged(nextPair);
    const isInChange = isChanged(pair) || joinsChanges;
    if (lastPair && isInChange === wasInChange) {
      lastPair.oldText += pair.oldText;
      lastPair.newText += pair.newText;
    } else {
      mergedPairs.push({ ...pair });
    }
    wasInChange = isInChange;
  });
  return mergedPairs;
}

function createSegments(pair: TextPair): DiffSegment[] {
  if (!isChanged(pair)) {
    return [{ type: 'same', text: pair.oldText }];
  }
  return [
    { type: 'removed', text: pair.oldText },
    { type: 'added', text: pair.newText },
  ];
}

/**
 * Compares paragraphs, then the sentences of those that differ, then their words. A passage that was rewritten
 * comes back as one removal and one addition. The segments that are not `added` join to `oldText`, and those that
 * are not `removed` to `newText`.
 */
export function diffTexts(oldText: string, newText: string): DiffSegment[] {
  const pairs = refinePair({ oldText, newText }, splitLines)
    .flatMap(pair => refinePair(pair, splitSentences))
    .flatMap(pair => refinePair(pair, splitTokens));
  return mergePairs(pairs)
    .flatMap(createSegments)
    .filter(segment => segment.text !== '');
}

/** Keeps up to `contextLength` characters of whole words on each side of a change, and elides the rest. */
export function shortenUnchangedSegments(
  segments: DiffSegment[],
  contextLength = DEFAULT_CONTEXT_LENGTH,
): DiffSegment[] {
  return segments.map((segment, index) => {
    if (segment.type !== 'same' || segment.text.length <= 2 * contextLength) {
      return segment;
    }
    const prefix = index > 0 || segments.length === 1 ? getPrefix(segment.text, contextLength).trimEnd() : '';
    const suffix = index < segments.length - 1 ? getSuffix(segment.text, contextLength).trimStart() : '';
    return { type: 'same', text: [prefix, ELLIPSIS, suffix].filter(part => part !== '').join(' ') };
  });
}
