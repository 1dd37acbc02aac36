import type { ProfileValues } from '@/lib/profile/schema';
import { getAthleteLoads } from '@/lib/workout/scaling';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';

import type { Segment, SetValues, Timeline, TimerState } from './types';
import { listUpcomingWork } from './upcoming-segments';

const MAX_UPCOMING_SET_COUNT = 30;

export type StrengthSet = SetValues & {
  status: 'completed' | 'active' | 'upcoming';
  /** The position among all the sets of the part. */
  index: number;
  /** The one-based position among the sets of its movement. */
  number: number;
  line: LineDraft | undefined;
};

const isSet = (segment: Segment) => segment.completionEvent === 'completeSet';

const getLoadKey = (line: LineDraft | undefined) => [line?.rawName, line?.loadKg, line?.loadPercent].join();

/** Returns the completed and remaining sets. A remaining set repeats the last load lifted for its prescription. */
export function listStrengthSets(
  timeline: Timeline,
  state: TimerState,
  part: PartDraft,
  profile: ProfileValues,
): StrengthSet[] {
  const describeSet = ({ round, lines }: Segment) => ({ number: round?.number ?? 1, line: lines[0] });
  const completedSets = state.completedSegments
    .filter(({ segment }) => isSet(segment))
    .map(({ segment, reps, loadKg }, index): StrengthSet => ({
      ...describeSet(segment),
      index,
      status: 'completed',
      reps,
      loadKg,
    }));

  const segments = [state.segment, ...listUpcomingWork(timeline, state, MAX_UPCOMING_SET_COUNT)].filter(
    isSet,
  );
  const remainingSets = segments
    .filter(({ round }) => round?.count !== Infinity || round.number === segments[0]?.round?.number)
    .map((segment, index): StrengthSet => {
      const { number, line } = describeSet(segment);
      const previousSet = completedSets.findLast((set) => getLoadKey(set.line) === getLoadKey(line));
      const loadKg = previousSet?.loadKg ?? (line && getAthleteLoads(line, part, profile)[0]);
      const status = index === 0 && state.segment.section !== 'buyIn' ? 'active' : 'upcoming';
      return { status, index: completedSets.length + index, number, line, reps: line?.reps, loadKg };
    });
  return [...completedSets, ...remainingSets];
}
