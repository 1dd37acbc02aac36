import { useEffect, useState } from 'react';

/** Limits updates to about 60 a second on faster displays. */
const MIN_STEP_MS = 14;
/** After a stall or time in the background, the clock resumes where it was. */
const MAX_STEP_MS = 100;

/** Returns the seconds for which `isRunning` has been true, updated on animation frames. */
export function useAnimationClock(isRunning: boolean): number {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    let previousMs: number | undefined;
    const advanceClock = (nowMs: number) => {
      if (previousMs === undefined) previousMs = nowMs;
      const stepMs = Math.min(nowMs - previousMs, MAX_STEP_MS);
      if (stepMs >= MIN_STEP_MS) {
        previousMs = nowMs;
        setElapsedSec((seconds) => seconds + stepMs / 1000);
      }
      frameId = requestAnimationFrame(advanceClock);
    };
    let frameId = requestAnimationFrame(advanceClock);
    return () => cancelAnimationFrame(frameId);
  }, [isRunning]);
  return elapsedSec;
}
