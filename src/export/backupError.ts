import { MAX_BACKUP_BYTES } from '../constants/limits';

const CHOOSE_BACKUP = 'Choose the Quillstep file whose name ends in .json.';

/** What the writer is told for each reason. */
export const BACKUP_ERROR_MESSAGES = {
  oversized: `This file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB, the most that Quillstep can restore.`,
  unreadable: `This file couldn’t be opened. ${CHOOSE_BACKUP}`,
  truncated: 'This backup is incomplete. It may not have finished copying, so try saving or downloading it again.',
  markdown: `This is the Markdown copy, which is for reading. ${CHOOSE_BACKUP}`,
  notJson: `This file isn’t a backup. ${CHOOSE_BACKUP}`,
  otherApp: 'This file comes from another app. Choose a backup that you exported from Quillstep.',
  newerFormat: 'This backup comes from a newer Quillstep. Update the app to open it.',
  damaged: 'This backup is damaged, so nothing was restored. Try another copy of it.',
};

export type BackupErrorReason = keyof typeof BACKUP_ERROR_MESSAGES;

export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
