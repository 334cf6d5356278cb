import { countStoryWords } from './chapters';
import type { StoryContent } from './entities';

const REMINDER_WORD_COUNT = 2_000;

export function isBackupDue(content: StoryContent, backupWordCount: number): boolean {
  return countStoryWords(content) - backupWordCount >= REMINDER_WORD_COUNT;
}
