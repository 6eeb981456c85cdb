import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '../domain/time';

/** Shorter than a second, so that timer drift never skips a displayed value. */
const POLL_INTERVAL_MS = 250;

function getRemainingSeconds(endsAt: number | null): number {
  return endsAt === null ? 0 : Math.max(0, Math.ceil((endsAt - Date.now()) / SECOND_MS));
}

/** Returns the whole seconds until the timestamp `endsAt`, and 0 once it has passed or is null. */
export function useCountdown(endsAt: number | null): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(() => {
        if (getRemainingSeconds(endsAt) === 0) clearInterval(timer);
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () => getRemainingSeconds(endsAt));
}
