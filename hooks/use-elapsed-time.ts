import { useEffect, useState } from 'react';

import { getElapsedS, isTimerRunning, type ArcTimer } from '@/lib/welding/arc-timer';

const REFRESH_INTERVAL_MS = 100;

/** Returns the elapsed seconds of `timer`, and re-renders while it runs. */
export function useElapsedS(timer: ArcTimer): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = isTimerRunning(timer);

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return getElapsedS(timer, nowMs);
}
