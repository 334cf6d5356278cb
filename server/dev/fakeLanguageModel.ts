import { setTimeout as delay } from 'node:timers/promises';

import { LanguageModelError, type LanguageModel, type ModelTask } from '../src/ai/languageModel';
import { deriveCorrections, deriveGaps, deriveQuestions, deriveStructure, type AiOutcome } from './fakeAiResults';

const SLOW_RESPONSE_MS = 8_000;
const PRECEDING_TEXT_LENGTH = 30;
const EMPTY_OUTPUT = { chapters: [], gaps: [], questions: [], corrections: [] };

export interface FakeLanguageModel extends LanguageModel {
  /** Applies to every later request. `slow` succeeds after 8 s. */
  setOutcome(outcome: AiOutcome): void;
}

function deriveOutput({ type, input }: ModelTask): unknown {
  switch (type) {
    case 'suggestStructure':
      return { chapters: deriveStructure(input) };
    case 'findGaps':
      return { gaps: deriveGaps(input) };
    case 'suggestQuestions':
      return { questions: deriveQuestions(input) };
    case 'proofread':
      return {
        corrections: input.passages.flatMap(({ id, text }) =>
          deriveCorrections(text).map(correction => ({
            ...correction,
            passageId: id,
            precedingText: text.substring(correction.offset - PRECEDING_TEXT_LENGTH, correction.offset),
          })),
        ),
      };
  }
}

export function createFakeLanguageModel(): FakeLanguageModel {
  let currentOutcome: AiOutcome = 'success';
  return {
    setOutcome(outcome) {
      currentOutcome = outcome;
    },
    async generateOutput({ task, outputSchema, signal }) {
      if (currentOutcome === 'error') {
        throw new LanguageModelError('error_status', 500);
      }
      if (currentOutcome === 'empty') {
        return outputSchema.parse(EMPTY_OUTPUT);
      }
      if (currentOutcome === 'slow') {
        await delay(SLOW_RESPONSE_MS, undefined, { signal }).catch(() => {
          throw new LanguageModelError('aborted');
        });
      }
      return outputSchema.parse(deriveOutput(task));
    },
  };
}
