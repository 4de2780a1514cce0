import { useCallback, useSyncExternalStore } from 'react';

const SECOND_MS = 1000;

/** Returns the whole seconds left until `deadlineMs`. It reads the clock, so time in the background counts. */
export function useCountdown(deadlineMs: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(() => {
        onTick();
        if (Date.now() >= deadlineMs) clearInterval(interval);
      }, SECOND_MS);
      return () => clearInterval(interval);
    },
    [deadlineMs],
  );

  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)));
}
