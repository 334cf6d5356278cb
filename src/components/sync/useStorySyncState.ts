import { useAccount } from '../../hooks/useAccount';
import { useLibrary } from '../../hooks/useLibrary';
import { getStorySyncState, type StorySyncState } from '../../sync/storySyncState';

export function useStorySyncState(storyId: string): StorySyncState {
  const uid = useAccount()?.uid;
  return useLibrary(({ [storyId]: records }) => (records ? getStorySyncState(records, uid) : 'deviceOnly'));
}
