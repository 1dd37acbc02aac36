import { z } from 'zod';

import type { ProfileValues } from '@/lib/profile/schema';
import { getMaxLoad } from '@/lib/results/loads';
import { createNumberFieldSchema } from '@/lib/text/decimal';
import { convertFromKg, convertToKg, type LoadUnit } from '@/lib/units/load';
import { getRxLoads, getScaledLoads } from '@/lib/workout/scaling';
import { WORKOUT_LIMITS, type LineDraft, type PartDraft } from '@/lib/workout/schema';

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

/** Returns the loads that the athlete lifts: the scaled loads, or else the Rx loads of their category. */
export function getAthleteLoads(line: LineDraft, part: PartDraft, profile: ProfileValues): number[] {
  const scaledLoads = getScaledLoads(line, part, profile);
  return scaledLoads.length > 0 ? scaledLoads : getRxLoads(line, profile.loadCategory);
}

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

export function getSetFormInput({ reps, loadKg }: SetValues, unit: LoadUnit) {
  return { reps: String(reps ?? ''), load: loadKg === undefined ? '' : String(convertFromKg(loadKg, unit)) };
}

export function createSetFormSchema(unit: LoadUnit) {
  return z
    .object({
      reps: createNumberFieldSchema({
        min: 0,
        max: WORKOUT_LIMITS.reps,
        isInteger: true,
        message: 'session:sets.repsError',
      }),
      load: createNumberFieldSchema({ min: 0, max: getMaxLoad(unit), message: 'results:errors.load' }),
    })
    .transform(({ reps, load }): SetValues => ({ reps, loadKg: load && convertToKg(load, unit) }));
}
