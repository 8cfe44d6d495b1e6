import { z } from 'zod/v3';

import { roundToDecimals } from '@/lib/units/rounding';

export const arcTimerSchema = z.object({
  /** Arc time before the current run. */
  accumulatedMs: z.number().nonnegative(),
  /** Epoch time at which the current run began; `null` while paused. */
  runningSinceMs: z.number().nullable(),
});

/** Holds timestamps instead of counting ticks, because JavaScript timers stop in the background. */
export type ArcTimer = z.infer<typeof arcTimerSchema>;

function getElapsedMs({ accumulatedMs, runningSinceMs }: ArcTimer, nowMs: number): number {
  // The system clock can be set back during a run.
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

/** Returns the arc-on time in seconds, to one decimal. */
export function getElapsedS(timer: ArcTimer, nowMs: number): number {
  return roundToDecimals(getElapsedMs(timer, nowMs) / 1000, 1);
}

export function createRunningTimer(nowMs: number): ArcTimer {
  return { accumulatedMs: 0, runningSinceMs: nowMs };
}

export function isTimerRunning(timer: ArcTimer): boolean {
  return timer.runningSinceMs !== null;
}

/** Pauses a running timer, or resumes a paused one. */
export function togglePause(timer: ArcTimer, nowMs: number): ArcTimer {
  return {
    accumulatedMs: getElapsedMs(timer, nowMs),
    runningSinceMs: isTimerRunning(timer) ? null : nowMs,
  };
}
