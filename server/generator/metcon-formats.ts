import {
  addNote,
  createAmrap,
  createEmom,
  createForTime,
  createHyrox,
  createIntervals,
  prescribeMaxEffort,
  prescribeRest,
  prescribeSchemeReps,
} from '@/content/workouts/notation';
import { isBarbellLift } from '@/lib/movements/equipment';
import type { Level } from '@/lib/profile/schema';
import { estimateTaskSec } from '@/lib/workout/estimate-duration';
import type { PartTemplate } from '@/lib/workout/template';

import { COACH_NOTES } from './coach-notes';
import type { Exercise } from './pools/exercise';
import type { BlockContext } from './select-exercises';
import {
  selectDose,
  selectRaceStations,
  selectRoundDoses,
  selectStations,
  WORK_RATES,
} from './select-stations';

// Each function returns the variants of one format that fill the block, and none when the format does not suit it.

const MAX_AMRAP_MINUTES = 20;
const EMOM_WORK_SEC = 42;
const CYCLE_COUNT_RANGE = { min: 3, max: 6 };
/** The share of the time cap in which an athlete of the requested level finishes. */
const CAP_USAGE_RANGE = { min: 0.79, max: 0.91 };
const INTERVAL_TIMINGS: Record<Level, [number, number]> = {
  beginner: [30, 30],
  intermediate: [40, 20],
  advanced: [45, 15],
};
const REP_SCHEMES = [
  [15, 12, 9],
  [21, 15, 9],
  [12, 10, 8, 6, 4],
  [15, 12, 9, 6, 3],
  [10, 9, 8, 7, 6, 5, 4, 3, 2, 1],
  [20, 16, 12, 8, 4],
  [21, 18, 15, 12, 9, 6, 3],
];

function getStationCount({ minutes }: BlockContext): number {
  if (minutes <= 13) return 3;
  return minutes <= MAX_AMRAP_MINUTES ? 4 : 5;
}

function fillsBlock(partMinutes: number, { minutes, toleranceMinutes }: BlockContext): boolean {
  return partMinutes <= minutes && partMinutes >= minutes - toleranceMinutes;
}

function fillsCap(part: PartTemplate, { minutes, profile }: BlockContext): boolean {
  const usage = estimateTaskSec(part) / WORK_RATES[profile.level] / (minutes * 60);
  return usage >= CAP_USAGE_RANGE.min && usage <= CAP_USAGE_RANGE.max;
}

/** Excludes the lifts and skills whose technique fails before the athlete's effort does. */
function isSafeAtMaxEffort({ movement, sport }: Exercise): boolean {
  return sport !== 'crossfit' && !isBarbellLift(movement) && movement.category !== 'gymnastics';
}

/** Returns each way to fill the block with whole cycles of one-minute slots. */
function listMinuteCycles(context: BlockContext) {
  return [2, 3, 4, 5].flatMap((slotCount) => {
    const cycleCount = Math.min(CYCLE_COUNT_RANGE.max, Math.floor(context.minutes / slotCount));
    const rounds = cycleCount * slotCount;
    return cycleCount >= CYCLE_COUNT_RANGE.min && fillsBlock(rounds, context) ? { slotCount, rounds } : [];
  });
}

export function listAmraps(context: BlockContext): PartTemplate[] {
  const { minutes, profile } = context;
  if (minutes > MAX_AMRAP_MINUTES) return [];
  const stations = selectStations(getStationCount(context), context);
  return (minutes < 10 ? [28, 35] : [35, 42]).map((stationSec) =>
    addNote(createAmrap(minutes, selectRoundDoses(stations, stationSec, profile.level)), COACH_NOTES.amrap),
  );
}

export function listRepeatedAmraps(context: BlockContext): PartTemplate[] {
  const lines = selectRoundDoses(selectStations(4, context), 30, context.profile.level);
  return [2, 3, 4].flatMap((repeatCount) =>
    [1, 2, 3].flatMap((restMinutes) => {
      const totalRestMinutes = (repeatCount - 1) * restMinutes;
      const workMinutes = Math.floor((context.minutes - totalRestMinutes) / repeatCount);
      const isBalanced = workMinutes >= Math.max(4, 2 * restMinutes) && workMinutes <= 5 * restMinutes;
      if (!isBalanced || !fillsBlock(repeatCount * workMinutes + totalRestMinutes, context)) return [];
      return addNote(
        createAmrap(workMinutes, lines.slice(0, workMinutes < 7 ? 3 : 4), {
          repeatCount,
          repeatRestSec: restMinutes * 60,
        }),
        COACH_NOTES.repeatedAmrap,
      );
    }),
  );
}

export function listRoundsForTime(context: BlockContext): PartTemplate[] {
  const stations = selectStations(getStationCount(context), context);
  return [30, 35, 42, 50, 60, 70]
    .map((stationSec) => selectRoundDoses(stations, stationSec, context.profile.level))
    .flatMap((lines) =>
      [3, 4, 5].map((rounds) =>
        addNote(createForTime(context.minutes, lines, { rounds }), COACH_NOTES.rounds),
      ),
    )
    .filter((part) => fillsCap(part, context));
}

export function listRepSchemes(context: BlockContext): PartTemplate[] {
  return REP_SCHEMES.map((repScheme) => {
    const hasOddSet = repScheme.some((count) => count % 2 === 1);
    // A movement that alternates sides has only even doses. A first set of 21 stands for a dose of 20.
    const suitsScheme = ({ doses }: Exercise) => {
      const counts = doses.flatMap((dose) => dose.reps ?? []);
      return (
        Math.min(...counts) <= 10 &&
        Math.max(...counts) + 1 >= Math.max(...repScheme) &&
        (!hasOddSet || counts.some((count) => count % 2 === 1))
      );
    };
    const lines = selectStations(context.minutes < 10 ? 2 : 3, context, suitsScheme).map(
      ({ movement, fields }) => prescribeSchemeReps(movement.id, fields),
    );
    return addNote(createForTime(context.minutes, lines, { repScheme }), COACH_NOTES.repScheme);
  }).filter((part) => part.lines.length > 1 && fillsCap(part, context));
}

export function listEmoms(context: BlockContext): PartTemplate[] {
  const { level } = context.profile;
  return listMinuteCycles(context).map(({ slotCount, rounds }) => {
    const restSlots = slotCount >= (level === 'beginner' ? 4 : 5) ? [prescribeRest(60)] : [];
    const workSlots = selectStations(slotCount - restSlots.length, context).map((station) =>
      selectDose(station, EMOM_WORK_SEC, level),
    );
    return addNote(createEmom(rounds, [...workSlots, ...restSlots]), COACH_NOTES.emom);
  });
}

export function listStationIntervals(context: BlockContext): PartTemplate[] {
  return listMinuteCycles(context).map(({ slotCount, rounds }) => {
    const slots = selectStations(slotCount, context, isSafeAtMaxEffort).map(({ movement, fields }) =>
      prescribeMaxEffort(movement.id, fields),
    );
    return addNote(
      createIntervals(rounds, INTERVAL_TIMINGS[context.profile.level], slots),
      COACH_NOTES.intervals,
    );
  });
}

export function listRaces(context: BlockContext): PartTemplate[] {
  const stations = selectRaceStations(Math.max(2, Math.round(context.minutes / 5)), context);
  return [40, 50, 60, 70, 80, 90, 100, 120]
    .map((stationSec) =>
      addNote(
        createHyrox(context.minutes, selectRoundDoses(stations, stationSec, context.profile.level)),
        COACH_NOTES.race,
      ),
    )
    .filter((part) => fillsCap(part, context));
}
