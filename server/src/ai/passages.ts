/** About 700 English words, in UTF-16 code units. */
const MAX_CHUNK_LENGTH = 4_000;
const WHOLE_SENTENCES_PATTERN = /^.*(?:[.!?…]["'’”]?\s|[。！？])/s;
const WHOLE_WORDS_PATTERN = /^.*\s/s;

export const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** A paragraph, or the part of a long one that starts at `offset`. */
export interface Passage {
  paragraphIndex: number;
  offset: number;
  text: string;
}

/** Returns the longest prefix of `text` that fits a chunk and ends with a sentence, else a word, else a grapheme. */
function takePassageText(text: string): string {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return text;
  }
  const prefix = text.slice(0, graphemeSegmenter.segment(text).containing(MAX_CHUNK_LENGTH)?.index || MAX_CHUNK_LENGTH);
  return (WHOLE_SENTENCES_PATTERN.exec(prefix) ?? WHOLE_WORDS_PATTERN.exec(prefix))?.[0] ?? prefix;
}

function splitParagraph(paragraph: string, paragraphIndex: number): Passage[] {
  const passages: Passage[] = [];
  let offset = 0;
  while (offset < paragraph.length) {
    const text = takePassageText(paragraph.slice(offset));
    if (text.trim() !== '') {
      passages.push({ paragraphIndex, offset, text });
    }
    offset += text.length;
  }
  return passages;
}

/** Groups the non-blank passages of `text`, in order, into chunks that each make one model request. */
export function splitIntoChunks(text: string): Passage[][] {
  const chunks: Passage[][] = [];
  let remainingLength = 0;
  for (const passage of text.split('\n').flatMap(splitParagraph)) {
    if (passage.text.length > remainingLength) {
      chunks.push([]);
      remainingLength = MAX_CHUNK_LENGTH;
    }
    chunks.at(-1)?.push(passage);
    remainingLength -= passage.text.length;
  }
  return chunks;
}
