import type { Level } from '@/lib/profile/schema';
import { estimateLineSec } from '@/lib/workout/estimate-duration';
import type { LineTemplate } from '@/lib/workout/template';

import { CONDITIONING_POOL } from './pools/conditioning';
import type { Exercise } from './pools/exercise';
import { shuffleItems } from './random';
import { selectExercises, type BlockContext } from './select-exercises';

/** The work that each level does in the time that an intermediate athlete needs for one unit. */
export const WORK_RATES: Record<Level, number> = { beginner: 0.85, intermediate: 1, advanced: 1.1 };

const { run, machine, footwork, burpee, squat, lunge, jump, hinge, push, pull, carry, core } =
  CONDITIONING_POOL;

// In every layout, the first n slots make a balanced circuit of n stations. A slot lists its pool groups.

const CROSSFIT_LAYOUTS = [
  [[run, machine, footwork], [squat, hinge], [pull, push], [core], [lunge, jump]],
  [[squat, lunge], [pull, core], [burpee, machine, footwork], [hinge, carry, push], [run]],
  [
    [hinge, lunge],
    [push, burpee],
    [run, machine, footwork],
    [pull, core],
    [squat, jump],
  ],
];

const HYROX_LAYOUTS = [
  [[run], [squat, carry], [burpee, pull, machine], [hinge, core], [lunge]],
  [[run, machine], [lunge, carry], [burpee, push], [pull, hinge, core], [squat]],
];

/** The stations of a race in their order, each with its substitutes. */
const RACE_LAYOUT = [
  [machine],
  [carry, push],
  [pull.filter(({ sport }) => sport === 'hyrox')],
  [burpee],
  [machine, hinge],
  [lunge],
  [squat],
];

/** Returns `count` conditioning exercises of different patterns. */
export function selectStations(
  count: number,
  context: BlockContext,
  isAllowed: (exercise: Exercise) => boolean = () => true,
): Exercise[] {
  const layouts = {
    crossfit: CROSSFIT_LAYOUTS,
    hyrox: HYROX_LAYOUTS,
    both: [...CROSSFIT_LAYOUTS, ...HYROX_LAYOUTS],
  };
  const slots = shuffleItems(layouts[context.profile.sport], context.random)
    .slice(0, 1)
    .flat()
    .map((groups) => groups.flat().filter(isAllowed));
  return selectExercises(slots, context).slice(0, count);
}

/** Returns `count` stations in race order, each preceded by a run. */
export function selectRaceStations(count: number, context: BlockContext): Exercise[] {
  const stations = selectExercises(
    RACE_LAYOUT.map((groups) => groups.flat()),
    { ...context, profile: { ...context.profile, sport: 'hyrox' } },
  );
  const getWeight = ({ sport, movement }: Exercise) =>
    (sport === 'hyrox' ? 5 : 1) * (1 + 2 * movement.equipment.length);
  const keptStations = shuffleItems(stations, context.random, getWeight).slice(0, count);
  return stations.filter((station) => keptStations.includes(station)).flatMap((station) => [...run, station]);
}

/** Returns the largest dose of `exercise` that an athlete of `level` completes in `workSec`, or else its smallest. */
export function selectDose({ doses }: Exercise, workSec: number, level: Level): LineTemplate {
  return doses.reduce((selected, dose) =>
    estimateLineSec(dose) <= workSec * WORK_RATES[level] ? dose : selected,
  );
}

/** Returns the doses of one round. A run or a machine lasts twice `stationSec`, since it is the active recovery. */
export function selectRoundDoses(
  stations: readonly Exercise[],
  stationSec: number,
  level: Level,
): LineTemplate[] {
  return stations.map((station) =>
    selectDose(station, [...run, ...machine].includes(station) ? 2 * stationSec : stationSec, level),
  );
}
