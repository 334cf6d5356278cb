import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDebouncer } from './debouncer';
import type { WriteQueue } from './persistence/writeQueue';

const IDLE_SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 1_000;

/** Schedules the autosave of every open editor. */
export interface EditorRegistry {
  /** `hasUnsavedText` is true from a keystroke until its text is in storage. */
  status: StoreApi<{ hasUnsavedText: boolean }>;
  scheduleSave(saveText: () => void): void;
  /** Synchronously moves all typed text into the library. Call it before reading text in order to change it. */
  flushEditors(): void;
}

export function createEditorRegistry(writeQueue: WriteQueue): EditorRegistry {
  const status = createStore(() => ({ hasUnsavedText: false }));
  const pendingSaves = new Set<() => void>();
  const saveDebouncer = createDebouncer(flushEditors, IDLE_SAVE_DELAY_MS, MAX_SAVE_DELAY_MS);

  function flushEditors(): void {
    if (pendingSaves.size === 0) {
      return;
    }
    saveDebouncer.cancelCall();
    const saves = [...pendingSaves];
    pendingSaves.clear();
    saves.forEach(saveText => saveText());
    writeQueue.waitUntilStored().then(() => status.setState({ hasUnsavedText: pendingSaves.size > 0 }));
  }

  function scheduleSave(saveText: () => void): void {
    if (pendingSaves.size === 0) {
      status.setState({ hasUnsavedText: true });
    }
    pendingSaves.add(saveText);
    saveDebouncer.scheduleCall();
  }

  return { status, scheduleSave, flushEditors };
}
