import { useCallback, useRef } from 'react';

/** Calls `callback` with the latest value once `delayMs` has passed without a call. A pending call survives unmounting. */
export function useDebouncedCallback<Value>(callback: (value: Value) => void, delayMs: number): (value: Value) => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  return useCallback(
    value => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => callback(value), delayMs);
    },
    [callback, delayMs],
  );
}
