/** Title lengths count code points after trimming. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_MOMENT_TITLE_LENGTH = 200;
export const MAX_NAME_LENGTH = 120;
export const MAX_QUESTION_LENGTH = 500;

export const MAX_ENTITIES_PER_STORY = { chapter: 500, answer: 5_000, moment: 5_000 } as const;

export const MAX_SYNCED_TEXT_LENGTH = 200_000;
export const MAX_SYNC_REQUEST_CHANGES = 200;
export const MAX_SYNC_REQUEST_BYTES = 4_000_000;
/** The JSON length of one push. Far below the server's limit, so that a slow connection meets the timeout. */
export const MAX_BATCH_LENGTH = 300_000;
export const MAX_ACCOUNT_BYTES = 50_000_000;
export const MAX_BACKUP_BYTES = 100_000_000;

export const MAX_PROOFREAD_WORDS = 8_000;
export const MAX_AI_INPUT_WORDS = 30_000;
