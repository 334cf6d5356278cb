export interface Debouncer {
  scheduleCall(): void;
  cancelCall(): void;
}

/** Calls `callback` `idleDelayMs` after the last `scheduleCall`, and at most `maxDelayMs` after the first. */
export function createDebouncer(callback: () => void, idleDelayMs: number, maxDelayMs: number): Debouncer {
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelCall(): void {
    clearTimeout(idleTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
  }

  function runCallback(): void {
    cancelCall();
    callback();
  }

  function scheduleCall(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(runCallback, idleDelayMs);
    deadlineTimer ??= setTimeout(runCallback, maxDelayMs);
  }

  return { scheduleCall, cancelCall };
}
