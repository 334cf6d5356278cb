import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { BACKUP_ERROR_MESSAGES, BackupError } from '../../export/backupError';
import { readBackup } from '../../export/readBackup';
import { planRestore, type RestorePlan, restoreStories } from '../../store/actions/restoreActions';

const NO_STORIES_MESSAGE = 'This backup has no stories in it. Try another one.';

export type RestoreState =
  | { step: 'start' }
  | { step: 'reading' }
  | { step: 'failed'; message: string }
  | { step: 'preview'; plan: RestorePlan }
  | { step: 'restoring'; storedCount: number; storyCount: number }
  | { step: 'done'; plan: RestorePlan };

export interface RestoreFlow {
  state: RestoreState;
  pickBackup(): Promise<void>;
  applyPlan(plan: RestorePlan): Promise<void>;
}

export function useRestore(): RestoreFlow {
  const { files } = useServices();
  const stores = useStores();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  async function pickBackup(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (!file) {
        return;
      }
      setState({ step: 'reading' });
      const stories = await readBackup(file);
      setState(
        stories.length > 0
          ? { step: 'preview', plan: planRestore(stores, stories) }
          : { step: 'failed', message: NO_STORIES_MESSAGE },
      );
    } catch (error) {
      const reason = error instanceof BackupError ? error.reason : 'unreadable';
      setState({ step: 'failed', message: BACKUP_ERROR_MESSAGES[reason] });
    }
  }

  async function applyPlan(plan: RestorePlan): Promise<void> {
    const storyCount = plan.newStories.length;
    await restoreStories(stores, plan, storedCount => setState({ step: 'restoring', storedCount, storyCount }));
    setState({ step: 'done', plan });
  }

  return { state, pickBackup, applyPlan };
}
