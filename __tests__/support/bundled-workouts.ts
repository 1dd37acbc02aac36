import { GIRL_WORKOUTS } from '@/content/workouts/benchmarks/girls';
import { HERO_WORKOUTS } from '@/content/workouts/benchmarks/heroes';
import { RACE_DIVISIONS } from '@/content/workouts/benchmarks/race';
import { DAILY_CYCLE } from '@/content/workouts/daily-cycle';
import { buildRaceSimulation, RACE_LENGTHS } from '@/lib/library/race-simulation';
import { localizeWorkout } from '@/lib/workout/template';

export function listDailyWorkouts(sport) {
  const families = sport === 'both' ? Object.values(DAILY_CYCLE).flat() : DAILY_CYCLE[sport];
  return families.flatMap((family) => family.getWorkouts());
}

export const BUNDLED_WORKOUTS = [
  ...listDailyWorkouts('both'),
  ...GIRL_WORKOUTS,
  ...HERO_WORKOUTS,
  ...RACE_DIVISIONS.flatMap((division) =>
    RACE_LENGTHS.map((length) => buildRaceSimulation(division, length)),
  ),
];

export function getBundledDraft(title, language = 'en') {
  return localizeWorkout(
    BUNDLED_WORKOUTS.find((template) => template.title === title),
    language,
  );
}
