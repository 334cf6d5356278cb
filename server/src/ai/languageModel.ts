import type { z } from 'zod';

/** A story as the model sees it, with short aliases such as `a1` in place of entity ids. */
export interface ModelStory {
  answers: { id: string; question: string; text: string }[];
  moments: { title: string; answerIds: string[]; chapterId: string | null }[];
  chapters: { id: string; title: string; answerIds: string[]; draft: string }[];
}

export type ModelTask =
  | { type: 'suggestStructure' | 'findGaps'; input: ModelStory }
  | { type: 'suggestQuestions'; input: ModelStory & { chapterId: string } }
  | { type: 'proofread'; input: { passages: { id: number; text: string }[] } };

interface ModelRequest<Output> {
  task: ModelTask;
  instructions: string;
  outputSchema: z.ZodType<Output>;
  signal: AbortSignal;
}

export interface LanguageModel {
  /** Rejects with `LanguageModelError` unless the model returns output that matches `outputSchema`. */
  generateOutput<Output>(request: ModelRequest<Output>): Promise<Output>;
}

export interface ModelContext {
  languageModel: LanguageModel;
  signal: AbortSignal;
}

type FailureCode = 'aborted' | 'unreachable' | 'error_status' | 'truncated_output' | 'invalid_output' | 'refusal';

/** `code` and `status`, the endpoint's HTTP status, are logged. */
export class LanguageModelError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly status?: number,
  ) {
    super(`The language model request failed with code ${code}`);
  }
}
