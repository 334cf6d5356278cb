import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { ConfigError } from '../errors';
import { remoteConfigSchema, type RemoteConfig } from './schemas';

const EMPTY_REMOTE_CONFIG: RemoteConfig = { addedQuestions: [], updatedQuestions: [], retiredQuestionIds: [] };

const fileSchema = remoteConfigSchema
  .partial()
  .transform(config => ({ ...EMPTY_REMOTE_CONFIG, ...config }))
  .superRefine(({ addedQuestions, updatedQuestions, retiredQuestionIds }, context) => {
    const ids = [...addedQuestions, ...updatedQuestions].map(question => question.id).concat(retiredQuestionIds);
    for (const duplicateId of ids.filter((id, index) => ids.indexOf(id) !== index)) {
      context.addIssue(`Question id "${duplicateId}" appears more than once`);
    }
  });

/** Reads the operator's changes to the question bank. Without `filePath` there are none. */
export async function loadRemoteConfig(filePath: string | undefined): Promise<RemoteConfig> {
  if (!filePath) {
    return EMPTY_REMOTE_CONFIG;
  }
  try {
    // TextDecoder drops the byte order mark that some editors write.
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    return fileSchema.parse(JSON.parse(text));
  } catch (error) {
    const description = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ConfigError(`REMOTE_CONFIG_PATH ${filePath} is invalid:\n${description}`);
  }
}
