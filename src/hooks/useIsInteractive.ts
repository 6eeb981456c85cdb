import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** False just after mounting, so that an overlay can ignore the rest of the double tap that opened it. */
export function useIsInteractive(): boolean {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isInteractive;
}
