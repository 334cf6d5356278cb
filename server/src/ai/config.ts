import { z } from 'zod';

import { parseConfig } from '../config';
import type { LanguageModel } from './languageModel';
import { createOpenAiModel } from './openAiModel';

const HTTPS_OR_LOOPBACK_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

const aiConfigSchema = z.object({
  AI_BASE_URL: z.url().regex(HTTPS_OR_LOOPBACK_PATTERN, 'Expected an https:// URL, or an http:// URL on localhost'),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string(),
});

/** Returns null when `AI_BASE_URL` is unset. */
export function loadLanguageModel(environment: NodeJS.ProcessEnv): LanguageModel | null {
  if (!environment.AI_BASE_URL) {
    return null;
  }
  const config = parseConfig(aiConfigSchema, environment);
  return createOpenAiModel({ baseUrl: config.AI_BASE_URL, model: config.AI_MODEL, apiKey: config.AI_API_KEY });
}
