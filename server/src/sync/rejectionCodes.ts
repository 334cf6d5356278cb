import { z } from 'zod';

export const rejectionCodeSchema = z
  .enum([
    'invalid_change',
    'duplicate_change',
    'story_removed',
    'text_too_long',
    'title_too_long',
    'name_too_long',
    'question_too_long',
    'too_many_answers',
    'too_many_moments',
    'too_many_chapters',
    'account_quota_exceeded',
  ])
  .meta({ id: 'RejectionCode' });

export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
