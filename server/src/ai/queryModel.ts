import type { z } from 'zod';

import type { ModelContext, ModelTask } from './languageModel';
import { buildInstructions } from './prompts';
import type { BookKind } from './schemas';

export function queryModel<Output>(
  { languageModel, signal }: ModelContext,
  kind: BookKind,
  task: ModelTask,
  outputSchema: z.ZodType<Output>,
): Promise<Output> {
  return languageModel.generateOutput({ task, instructions: buildInstructions(task.type, kind), outputSchema, signal });
}
