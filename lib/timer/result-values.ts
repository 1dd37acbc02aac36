import { getTopLoadKg } from '@/lib/results/loads';
import type { ResultValues } from '@/lib/results/schema';

import { getElapsedMs } from './timer-state';
import type { CompletedSegment, Timeline, TimerState } from './types';
import { getNextSegment } from './upcoming-segments';

/** Subtracts whole clock seconds, so that consecutive splits add up to the total time. */
export function getSplitSec(
  state: TimerState,
  { startMs, endMs }: Pick<CompletedSegment, 'startMs' | 'endMs'>,
): number {
  return Math.floor(getElapsedMs(state, endMs) / 1000) - Math.floor(getElapsedMs(state, startMs) / 1000);
}

/** Returns the duration in seconds of each round that a tap completed, excluding the rests between rounds. */
export function listRoundSplits(state: TimerState): number[] {
  const splits: number[] = [];
  let roundStartMs = 0;
  for (const { segment, startMs, endMs } of state.completedSegments) {
    if (segment.isRoundStart) roundStartMs = startMs;
    if (segment.completionEvent === 'completeRound')
      splits.push(getSplitSec(state, { startMs: roundStartMs, endMs }));
  }
  return splits;
}

/** Finish also completes the segment in progress when that is the last one, or a lap after other laps. */
function completeFinalSegment(timeline: Timeline, state: TimerState): TimerState {
  const { segment, segmentStartMs: startMs, positionMs: endMs, completedSegments } = state;
  const isOpen =
    state.finishReason === 'tap' && segment.completionEvent && completedSegments.at(-1)?.startMs !== startMs;
  const isFinal =
    timeline.format === 'free' ? completedSegments.length > 0 : !getNextSegment(timeline, state);
  return isOpen && isFinal
    ? { ...state, completedSegments: [...completedSegments, { segment, startMs, endMs }] }
    : state;
}

/** Sums reps and calories. Returns undefined when there are none, or when a line has no fixed count. */
function countReps({ completedSegments }: TimerState): number | undefined {
  const lines = completedSegments.flatMap(({ segment }) => segment.lines);
  if (lines.some((line) => line.isMaxEffort)) return undefined;
  const counts = lines.map((line) => (line.reps ?? line.calories ?? 0) * (line.groupRoundCount ?? 1));
  return counts.reduce((total, count) => total + count, 0) || undefined;
}

const omitEmpty = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

function getStrengthValues({ completedSegments }: TimerState): ResultValues {
  const sets = completedSegments
    .filter(({ segment }) => segment.completionEvent === 'completeSet')
    .map(({ reps, loadKg }) => ({ reps, loadKg }));
  return { completedSets: omitEmpty(sets), loadKg: getTopLoadKg(sets) };
}

/** Returns the values that a finished timer measured, which prefill Result entry. */
export function getResultValues(timeline: Timeline, finishedState: TimerState): ResultValues {
  if (timeline.format === 'strength') return getStrengthValues(finishedState);
  const state = completeFinalSegment(timeline, finishedState);
  const elapsedSec = Math.floor(getElapsedMs(state) / 1000);
  const timeSec = state.finishReason === 'durationLimit' ? undefined : elapsedSec || undefined;
  const roundSplits = omitEmpty(listRoundSplits(state));
  const capValues = state.hasReachedCap && { isCapped: true, reps: countReps(state) };
  switch (timeline.format) {
    case 'forTime':
      return { timeSec, roundSplits, ...capValues };
    case 'hyrox': {
      const hyroxSplits = omitEmpty(state.completedSegments.map((segment) => getSplitSec(state, segment)));
      return { timeSec, hyroxSplits, ...capValues };
    }
    case 'amrap':
      return { rounds: roundSplits?.length, roundSplits };
    case 'free':
      return { timeSec, roundSplits };
    default: {
      const rounds = state.completedSegments.filter(({ segment }) => segment.isRoundEnd).length || undefined;
      return { timeSec, rounds, reps: countReps(state), roundSplits };
    }
  }
}
