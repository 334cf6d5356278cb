import type { WriteQueue } from '../store/persistence/writeQueue';

/** Resolves to true once every queued write is stored, and to false as soon as one has failed. */
export async function confirmWrites({ status, waitUntilStored }: WriteQueue): Promise<boolean> {
  if (status.getState().hasFailed) {
    return false;
  }
  let unsubscribe: (() => void) | undefined;
  const isStored = await new Promise<boolean>(resolve => {
    unsubscribe = status.subscribe(({ hasFailed }) => hasFailed && resolve(false));
    waitUntilStored().then(() => resolve(true));
  });
  unsubscribe?.();
  return isStored;
}
