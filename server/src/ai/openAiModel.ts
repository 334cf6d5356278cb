import OpenAI from 'openai';
import { ContentFilterFinishReasonError, LengthFinishReasonError } from 'openai/error';
import { zodResponseFormat } from 'openai/helpers/zod';

import { LanguageModelError, type LanguageModel } from './languageModel';

interface OpenAiModelOptions {
  baseUrl: string;
  model: string;
  apiKey: string;
}

function convertToModelError(error: unknown): LanguageModelError {
  if (error instanceof OpenAI.APIConnectionError) {
    return new LanguageModelError('unreachable');
  }
  if (error instanceof OpenAI.APIError) {
    return new LanguageModelError('error_status', error.status);
  }
  if (error instanceof LengthFinishReasonError) {
    return new LanguageModelError('truncated_output');
  }
  return new LanguageModelError(error instanceof ContentFilterFinishReasonError ? 'refusal' : 'invalid_output');
}

/** Creates a client for any endpoint that implements Chat Completions with structured output. */
export function createOpenAiModel({ baseUrl, model, apiKey }: OpenAiModelOptions): LanguageModel {
  // logLevel overrides OPENAI_LOG, whose debug level prints request bodies.
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });

  return {
    async generateOutput({ task, instructions, outputSchema, signal }) {
      const completion = await client.chat.completions
        .parse(
          {
            model,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: JSON.stringify(task.input) },
            ],
            response_format: zodResponseFormat(outputSchema, task.type),
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw signal.aborted ? new LanguageModelError('aborted') : convertToModelError(error);
        });

      const output = completion.choices[0]?.message.parsed;
      if (!output) {
        throw new LanguageModelError('refusal');
      }
      return output;
    },
  };
}
