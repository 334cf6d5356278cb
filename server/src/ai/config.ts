import { z } from 'zod';

import { parseConfig } from '../config';
import type { LanguageModel } from './languageModel';
import { createOpenAiModel } from './openAiModel';

const aiConfigSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/ }),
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
