import type { StoryRecords } from '../domain/records';
import { getStage, type Stage } from '../domain/stage';
import { getStoryContent } from '../domain/storyContent';
import { BACKUP_FORMAT_VERSION, type BackupStory } from './backupSchema';

export interface ExportStory {
  records: StoryRecords;
  isUnlocked: boolean;
}

interface ComputedStoryFields {
  storage: 'device' | 'account';
  stage: Stage;
  unlockState: 'freeTrial' | 'unlocked';
}

function createBackupStory({ records, isUnlocked }: ExportStory): BackupStory & ComputedStoryFields {
  return {
    ...records.story.entity,
    storage: records.story.ownerUid === undefined ? 'device' : 'account',
    stage: getStage(getStoryContent(records)),
    unlockState: isUnlocked ? 'unlocked' : 'freeTrial',
    answers: records.answers.map(({ entity }) => entity).filter(answer => answer.purgedAt === null),
    moments: records.moments.map(({ entity }) => entity),
    chapters: records.chapters
      .map(({ entity, conflictingDraft }) => ({ ...entity, conflictingDraft }))
      .filter(chapter => chapter.purgedAt === null),
  };
}

/** Serialises `stories` with their Trash and conflicting drafts. Items deleted for good are left out. */
export function createBackup(stories: ExportStory[], exportedAt: Date): string {
  const backup = {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    stories: stories.map(createBackupStory),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}
