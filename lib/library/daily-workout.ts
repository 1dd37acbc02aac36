import { DAILY_CYCLE } from '@/content/workouts/daily-cycle';
import { getEpochDay } from '@/lib/dates/local-date';
import type { Sport } from '@/lib/profile/schema';
import type { WorkoutTemplate } from '@/lib/workout/template';

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[((index % items.length) + items.length) % items.length];
  if (item === undefined) throw new RangeError(`index ${index} selects none of ${items.length} items.`);
  return item;
}

/** Returns the workout of `localDate`, the same for every athlete of `sport`. `both` alternates the two sports. */
export function getDailyWorkout(localDate: string, sport: Sport): WorkoutTemplate {
  const epochDay = getEpochDay(localDate);
  const cycleIndex = Math.floor(epochDay / DAILY_CYCLE.crossfit.length);
  const sports = sport === 'both' ? (['crossfit', 'hyrox'] as const) : [sport];
  // Adding `cycleIndex` swaps the sports' days in each cycle, so that `both` reaches every family.
  const family = getCyclicItem(DAILY_CYCLE[getCyclicItem(sports, epochDay + cycleIndex)], epochDay);
  return getCyclicItem(family.getWorkouts(), Math.floor(cycleIndex / sports.length));
}
