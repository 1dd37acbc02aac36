import { RACE_NOTE, RACE_RUN, RACE_STATIONS, type RaceDivision } from '@/content/workouts/benchmarks/race';
import type { LineTemplate, WorkoutTemplate } from '@/lib/workout/template';

export const RACE_LENGTHS = ['full', 'half'] as const;

function halveLine({ reps, distanceM, ...line }: LineTemplate): LineTemplate {
  return { ...line, ...(reps && { reps: reps / 2 }), ...(distanceM && { distanceM: distanceM / 2 }) };
}

/** Returns the eight stations with the loads of `division`. */
export function listRaceStations(division: RaceDivision): LineTemplate[] {
  return RACE_STATIONS.map(({ line, loadsKg }) => (loadsKg ? { ...line, loadKg: loadsKg[division] } : line));
}

/** A half simulation has every run and station, at half the distance or reps and at the full load. */
export function buildRaceSimulation(
  division: RaceDivision,
  length: (typeof RACE_LENGTHS)[number],
): WorkoutTemplate {
  const lines = listRaceStations(division).flatMap((station) => [RACE_RUN, station]);
  const isHalf = length === 'half';
  return {
    title: `Hyrox ${isHalf ? 'Half ' : ''}${division}`,
    parts: [
      {
        format: 'hyrox',
        settings: {},
        isLoadFixed: true,
        note: RACE_NOTE,
        lines: isHalf ? lines.map(halveLine) : lines,
      },
    ],
  };
}
