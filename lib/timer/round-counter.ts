import type { SessionStep } from '@/lib/session/session';

import type { Segment, TimerState } from './types';
import { listUpcomingWork } from './upcoming-segments';

const MAX_COUNTED_SEGMENTS = 200;

type RoundCounter =
  /** `total` is Infinity for an open-ended part. */
  | { type: 'ordinal'; unit: 'drill' | 'segment' | 'set' | 'lap' | 'round'; number: number; total: number }
  | { type: 'completedRounds'; count: number }
  | { type: 'uncounted'; section?: Segment['section'] };

/** Returns the rounds completed in the current block, which restart at each set of a repeated AMRAP. */
export function countBlockRounds({ completedSegments, blockStartMs }: TimerState): number {
  return completedSegments.filter(({ segment, startMs }) => segment.isRoundEnd && startMs >= blockStartMs)
    .length;
}

/** Returns the athlete's position in the step, in the unit that its format counts. */
export function getRoundCounter(
  { part: { format, lines }, timeline, isWarmup }: Pick<SessionStep, 'part' | 'timeline' | 'isWarmup'>,
  state: TimerState,
): RoundCounter {
  // Between sets, the athlete loads the bar for the next one.
  const isBetweenSets = format === 'strength' && state.segment.phase === 'rest';
  const { round, section, phase } =
    (isBetweenSets && listUpcomingWork(timeline, state, 1)[0]) || state.segment;

  if (!round) return { type: 'uncounted', section };
  if (isWarmup)
    return { type: 'ordinal', unit: 'drill', number: state.segmentIndex + 1, total: lines.length };
  if (format === 'amrap') return { type: 'completedRounds', count: countBlockRounds(state) };
  if (format === 'hyrox' || (format === 'forTime' && round.count === 1)) {
    const number = state.completedSegments.length + (phase === 'work' ? 1 : 0);
    const remainingCount = listUpcomingWork(timeline, state, MAX_COUNTED_SEGMENTS).length;
    const total = remainingCount < MAX_COUNTED_SEGMENTS ? number + remainingCount : Infinity;
    return total > 1 ? { type: 'ordinal', unit: 'segment', number, total } : { type: 'uncounted' };
  }
  const unit = format === 'strength' ? 'set' : format === 'free' ? 'lap' : 'round';
  return { type: 'ordinal', unit, number: round.number, total: round.count };
}
