import { formatDuration } from '@/lib/units/duration';
import type { WorkoutFormat } from '@/lib/workout/schema';

import { getBoundaryMs, getElapsedMs, getPositionMs } from './timer-state';
import type { TimerState } from './types';

/** Returns the span that the main clock measures. It counts down when `endMs` is finite. */
function getClockSpan(format: WorkoutFormat, state: TimerState) {
  const { segment, segmentStartMs, segmentEndMs, block, blockStartMs } = state;
  if (segmentEndMs < Infinity || segment.phase === 'rest' || format === 'intervals')
    return { startMs: segmentStartMs, endMs: segmentEndMs };
  return {
    startMs: blockStartMs,
    endMs: format === 'amrap' && block.capMs ? blockStartMs + block.capMs : Infinity,
  };
}

/** Returns the position at `nowMs`, rounded down to the last change of the main clock. */
export function getClockPositionMs(format: WorkoutFormat, state: TimerState, nowMs: number): number {
  const positionMs = Math.min(getPositionMs(state, nowMs), getBoundaryMs(state));
  return positionMs - ((positionMs - getClockSpan(format, state).startMs) % 1000);
}

function getProgress({ block, blockStartMs, segment: { round } }: TimerState, positionMs: number): number {
  if (round && round.count > 1 && round.count < Infinity) return (round.number - 1) / round.count;
  const blockElapsedMs = positionMs - blockStartMs;
  return block.durationMs ? blockElapsedMs / block.durationMs : (blockElapsedMs % 60_000) / 60_000;
}

/** Returns what the clock and the ring show at `positionMs`. `progress` is from 0 to 1. */
export function readClock(format: WorkoutFormat, state: TimerState, positionMs: number) {
  const { startMs, endMs } = getClockSpan(format, state);
  const isCountdown = endMs < Infinity;
  const seconds = isCountdown ? Math.ceil((endMs - positionMs) / 1000) : (positionMs - startMs) / 1000;
  const template = format === 'hyrox' && !isCountdown ? '0:00:00' : '00:00';
  const duration = formatDuration(seconds);
  const showsTotal = !isCountdown && startMs === state.workStartMs;
  return {
    text: duration.padStart(template.length, template),
    progress: isCountdown ? (positionMs - startMs) / (endMs - startMs) : getProgress(state, positionMs),
    /** Undefined during the lead-in and when `text` is already the total. */
    totalSec:
      showsTotal || state.segment.phase === 'ready' ? undefined : getElapsedMs(state, positionMs) / 1000,
  };
}
