import { useStores } from '../context/StoresContext';
import type { ChildType } from '../domain/storyLimits';
import { moveToTrash, restoreFromTrash } from '../store/actions/trashActions';
import { useToast } from './useToast';

const MESSAGES: Record<ChildType, string> = {
  answer: 'Answer moved to Trash',
  chapter: 'Chapter moved to Trash',
  moment: 'Moment removed',
};

export function useUndoableDelete(): (childType: ChildType, entityId: string) => void {
  const stores = useStores();
  const { showToast } = useToast();
  return (childType, entityId) => {
    moveToTrash(stores, childType, entityId);
    showToast(MESSAGES[childType], { label: 'Undo', onPress: () => restoreFromTrash(stores, childType, entityId) });
  };
}
