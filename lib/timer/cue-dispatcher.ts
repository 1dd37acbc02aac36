import { listCues, type Cue } from './cues';
import { getBoundaryMs } from './timer-state';
import type { Timeline, TimerState } from './types';

const MAX_CUE_LATENESS_MS = 1500;

/**
 * Returns `dispatchDueCue`, which passes the latest due cue to `playCue` once and returns the delay in ms until the
 * next cue. Any tick source can call it at any rate: stale and superseded cues are dropped.
 */
export function createCueDispatcher() {
  let cachedState: TimerState | undefined;
  let cues: Cue[] = [];
  let lastCueKey: string | undefined;

  return function dispatchDueCue(
    timeline: Timeline,
    state: TimerState,
    nowMs: number,
    playCue: (cue: Cue) => void,
  ): number {
    if (state.status === 'idle' || state.status === 'paused') return Infinity;
    if (state !== cachedState) cues = listCues(timeline, state);
    cachedState = state;

    // The position keeps advancing after the finish, so that the finish cue also becomes stale.
    const positionMs = state.positionMs + Math.max(0, nowMs - state.atMs);
    const dueIndex = cues.findLastIndex((cue) => cue.positionMs <= positionMs);
    const cue = cues[dueIndex];
    const cueKey = [state.blockIndex, state.segmentIndex, cue?.positionMs, cue?.tone].join();
    if (cue && cueKey !== lastCueKey && positionMs - cue.positionMs <= MAX_CUE_LATENESS_MS) playCue(cue);
    lastCueKey = cueKey;

    if (state.status === 'finished') return Infinity;
    return (cues[dueIndex + 1]?.positionMs ?? getBoundaryMs(state)) - positionMs;
  };
}
