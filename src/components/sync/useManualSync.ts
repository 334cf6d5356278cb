import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { describeFailure } from '../../api/failures';
import { useStores } from '../../context/StoresContext';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../hooks/useToast';
import { requeueRejectedRecords } from '../../sync/syncQueue';

/** A cycle that the writer asked for. Unlike a background one, it retries rejected records and shows its failure. */
export function useManualSync(uid: string): UseMutationResult<void, Error, void> {
  const stores = useStores();
  const engine = useSyncEngine();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn() {
      requeueRejectedRecords(stores, uid);
      return engine.runCycle();
    },
    onError: error => showErrorToast(describeFailure(error)),
  });
}
