import { subscribeToForeground } from './app-state';

/** Bounds how long a change of the system clock goes unnoticed. */
const MAX_TICK_DELAY_MS = 1000;

/** Calls `onTick` now, on foreground, and after each delay in ms that it returns. Returns the cancel function. */
export function scheduleTicks(onTick: () => number): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function runTick() {
    clearTimeout(timeoutId);
    const delayMs = Math.min(onTick(), MAX_TICK_DELAY_MS);
    if (!isCancelled) timeoutId = setTimeout(runTick, delayMs);
  }

  const unsubscribe = subscribeToForeground(runTick);
  runTick();
  return () => {
    isCancelled = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
