import { z } from 'zod';

import { formatNumber } from './format';

const MAX_WEEKLY_GOAL = 100_000;
const INVALID_GOAL_MESSAGE = `Enter a whole number from 1 to ${formatNumber(MAX_WEEKLY_GOAL)}.`;
const THOUSANDS_SEPARATOR_PATTERN = /[,.\s](?=\d{3}\b)/g;

/** Parses a word count as it is typed, such as "2500", "2,500" or "2 500". */
export const weeklyGoalSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').trim().replace(THOUSANDS_SEPARATOR_PATTERN, ''))
  .regex(/^\d+$/, INVALID_GOAL_MESSAGE)
  .transform(Number)
  .refine(goal => goal >= 1 && goal <= MAX_WEEKLY_GOAL, INVALID_GOAL_MESSAGE);
