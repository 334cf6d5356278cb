import { z } from 'zod';

import { ApiError } from '../errors';
import { MAX_PROOFREAD_WORDS } from '../limits';
import { locateCorrections } from './corrections';
import { countWords } from './countWords';
import type { ModelContext } from './languageModel';
import { splitIntoChunks, type Passage } from './passages';
import { queryModel } from './queryModel';
import type { BookKind, Correction, ProofreadRequest, ProofreadResult } from './schemas';

// Bounds the number of chunks for text that has few word separators.
const MAX_TEXT_LENGTH = 100_000;

const proofreadOutputSchema = z.object({
  corrections: z.array(
    z.object({
      passageId: z.number(),
      precedingText: z.string(),
      original: z.string(),
      replacement: z.string(),
      reason: z.string(),
    }),
  ),
});

export function assertProofreadLimits({ text }: ProofreadRequest): void {
  if (text.length > MAX_TEXT_LENGTH || countWords(text) > MAX_PROOFREAD_WORDS) {
    throw new ApiError(
      'chapter_too_long',
      `text exceeds ${MAX_PROOFREAD_WORDS} words or ${MAX_TEXT_LENGTH} characters`,
    );
  }
}

async function proofreadChunk(context: ModelContext, kind: BookKind, passages: Passage[]): Promise<Correction[]> {
  const input = { passages: passages.map(({ text }, id) => ({ id, text })) };
  const output = await queryModel(context, kind, { type: 'proofread', input }, proofreadOutputSchema);
  return passages.flatMap((passage, passageId) => {
    const quotedCorrections = output.corrections.filter(correction => correction.passageId === passageId);
    return quotedCorrections.length > 0 ? locateCorrections(passage, quotedCorrections) : [];
  });
}

/** Rejects if any chunk fails, because a partial result would present unchecked paragraphs as correct. */
export async function proofreadText(context: ModelContext, { kind, text }: ProofreadRequest): Promise<ProofreadResult> {
  const chunkResults = await Promise.all(splitIntoChunks(text).map(chunk => proofreadChunk(context, kind, chunk)));
  return { corrections: chunkResults.flat() };
}
