import { applyUndoEvents, type TimerEvent } from './events';
import type { SetValues, Timeline, TimerState } from './types';

/** A forgotten timer finishes at this position, which also ends its background audio. */
export const MAX_TIMER_DURATION_MS = 12 * 3_600_000;

// The functions that take `state` and return nothing mutate the state that `getTimerState` is building.

function finishTimer(state: TimerState, reason: TimerState['finishReason']): void {
  state.status = 'finished';
  state.finishReason = reason;
}

function leaveSegment(
  timeline: Timeline,
  state: TimerState,
  reason: 'time' | 'tap',
  isBlockOver = false,
): void {
  const staysInBlock = !isBlockOver && state.block.getSegment(state.segmentIndex + 1) !== undefined;
  const blockIndex = state.blockIndex + (staysInBlock ? 0 : 1);
  const segmentIndex = staysInBlock ? state.segmentIndex + 1 : 0;
  const block = timeline.blocks[blockIndex];
  const segment = block?.getSegment(segmentIndex);
  if (!block || !segment) return finishTimer(state, reason);

  const { positionMs } = state;
  const originMs = segment.isIntervalRemainder ? state.segmentStartMs : positionMs;
  Object.assign(state, {
    blockIndex,
    segmentIndex,
    block,
    segment,
    blockStartMs: staysInBlock ? state.blockStartMs : positionMs,
    segmentStartMs: positionMs,
    segmentEndMs: Math.max(positionMs, originMs + (segment.durationMs ?? Infinity)),
    workStartMs: Math.min(state.workStartMs, positionMs),
  } satisfies Partial<TimerState>);
}

function completeSegment(
  timeline: Timeline,
  state: TimerState,
  reason: 'time' | 'tap',
  values?: SetValues,
): void {
  const { segment, segmentStartMs: startMs, positionMs: endMs } = state;
  if (segment.phase === 'work') state.completedSegments.push({ segment, startMs, endMs, ...values });
  leaveSegment(timeline, state, reason);
}

const getCapPositionMs = ({ block, blockStartMs }: TimerState) => blockStartMs + (block.capMs ?? Infinity);

/** Returns the position at which the current segment ends unless an event ends it earlier. */
export function getBoundaryMs(state: TimerState): number {
  return Math.min(state.segmentEndMs, getCapPositionMs(state), MAX_TIMER_DURATION_MS);
}

/** Extrapolates the position of `state` to `nowMs`. A clock that was set backwards adds no time. */
export function getPositionMs(state: TimerState, nowMs: number): number {
  return state.positionMs + (state.status === 'running' ? Math.max(0, nowMs - state.atMs) : 0);
}

/** Returns the time since the end of the lead-in. */
export function getElapsedMs(state: TimerState, positionMs = state.positionMs): number {
  return Math.max(0, positionMs - state.workStartMs);
}

function advanceTime(timeline: Timeline, state: TimerState, nowMs: number): void {
  const targetMs = getPositionMs(state, nowMs);
  while (state.status === 'running' && getBoundaryMs(state) <= targetMs) {
    const boundaryMs = getBoundaryMs(state);
    state.atMs += boundaryMs - state.positionMs;
    state.positionMs = boundaryMs;
    if (boundaryMs === state.segmentEndMs) completeSegment(timeline, state, 'time');
    else if (boundaryMs === getCapPositionMs(state)) {
      state.hasReachedCap = true;
      leaveSegment(timeline, state, 'time', true);
    } else finishTimer(state, 'durationLimit');
  }
  if (state.status === 'finished') return;
  state.positionMs = targetMs;
  state.atMs = nowMs;
}

/** An event that does not fit the current segment, such as a tap just after it ended, has no effect. */
function applyEvent(timeline: Timeline, state: TimerState, { type, reps, loadKg }: TimerEvent): void {
  if (state.status === 'idle' && type === 'start') state.status = 'running';
  if (state.status === 'idle' || state.status === 'finished') return;
  switch (type) {
    case 'pause':
    case 'resume':
      state.status = type === 'pause' ? 'paused' : 'running';
      break;
    case 'finish':
      finishTimer(state, 'tap');
      break;
    case 'skipLeadIn':
      if (state.segment.phase === 'ready') leaveSegment(timeline, state, 'tap');
      break;
    case 'skip':
      if (!state.segment.completionEvent) leaveSegment(timeline, state, 'tap');
      break;
    default:
      // Checking off the next set ends the rest before it.
      while (type === 'completeSet' && state.segment.phase === 'rest' && !state.finishReason)
        leaveSegment(timeline, state, 'tap');
      if (type === state.segment.completionEvent) completeSegment(timeline, state, 'tap', { reps, loadKg });
  }
}

/** Replays `events` up to `nowMs`. The result depends on nothing else, so ticks and restarts cannot alter it. */
export function getTimerState(timeline: Timeline, events: readonly TimerEvent[], nowMs: number): TimerState {
  const [block] = timeline.blocks;
  const state: TimerState = {
    status: 'idle',
    atMs: nowMs,
    positionMs: 0,
    blockIndex: 0,
    segmentIndex: 0,
    block,
    segment: timeline.leadIn,
    blockStartMs: 0,
    segmentStartMs: 0,
    segmentEndMs: timeline.leadIn.durationMs,
    workStartMs: Infinity,
    completedSegments: [],
    hasReachedCap: false,
  };
  for (const event of applyUndoEvents(events)) {
    advanceTime(timeline, state, event.atMs);
    applyEvent(timeline, state, event);
  }
  advanceTime(timeline, state, nowMs);
  return state;
}

/** Returns a `getTimerState` that replays only at segment boundaries and returns one object between them. */
export function createStateReader(timeline: Timeline, events: readonly TimerEvent[]) {
  let state: TimerState | undefined;
  return (nowMs: number): TimerState => {
    if (!state || (state.status === 'running' && getPositionMs(state, nowMs) >= getBoundaryMs(state)))
      state = getTimerState(timeline, events, nowMs);
    return state;
  };
}

/** True when an `undo` at the finish instant reopens the timer; false when time ran out. */
export function canUndoFinish(state: TimerState): boolean {
  return state.finishReason === 'tap';
}
