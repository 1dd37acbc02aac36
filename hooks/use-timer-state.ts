import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { SessionStep } from '@/lib/session/session';
import { getClockPositionMs, readClock } from '@/lib/timer/clock';
import { createStateReader, getBoundaryMs, getPositionMs } from '@/lib/timer/timer-state';
import type { TimerState } from '@/lib/timer/types';
import type { WorkoutFormat } from '@/lib/workout/schema';
import { scheduleTicks } from '@/services/schedule-ticks';

/** A redraw waits this long, so that it never delays the cue that is due at the same instant. */
const REDRAW_DELAY_MS = 20;

function subscribeToTicks(notify: () => void, getDelayMs: (nowMs: number) => number) {
  return scheduleTicks(() => {
    const delayMs = getDelayMs(Date.now());
    notify();
    return delayMs + REDRAW_DELAY_MS;
  });
}

/** Returns the timer state of `step`. It changes on an event or at a segment boundary, never on a tick. */
export function useTimerState({ timeline, events }: SessionStep): TimerState {
  const readState = useMemo(() => createStateReader(timeline, events), [timeline, events]);
  const subscribe = useCallback(
    (notify: () => void) =>
      subscribeToTicks(notify, (nowMs) => {
        const state = readState(nowMs);
        return state.status === 'running' ? getBoundaryMs(state) - getPositionMs(state, nowMs) : Infinity;
      }),
    [readState],
  );
  return useSyncExternalStore(subscribe, () => readState(Date.now()));
}

/** Returns the clock reading, and re-renders the calling component once per second. */
export function useClock(format: WorkoutFormat, state: TimerState) {
  const subscribe = useCallback(
    (notify: () => void) =>
      subscribeToTicks(notify, (nowMs) =>
        state.status === 'running'
          ? getClockPositionMs(format, state, nowMs) + 1000 - getPositionMs(state, nowMs)
          : Infinity,
      ),
    [format, state],
  );
  const positionMs = useSyncExternalStore(subscribe, () => getClockPositionMs(format, state, Date.now()));
  return readClock(format, state, positionMs);
}
