import dayjs from 'dayjs';

import { DAILY_CYCLE } from '@/content/workouts/daily-cycle';
import { getDailyWorkout } from '@/lib/library/daily-workout';
import { SPORTS } from '@/lib/profile/schema';
import { listMovements } from '@/lib/workout/list-movements';

import { listDailyWorkouts } from '../../support/bundled-workouts';

function listDays(sport, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    getDailyWorkout(dayjs('2027-12-01').add(index, 'day').format('YYYY-MM-DD'), sport),
  );
}

const getFamilyPattern = (workout) =>
  Object.values(DAILY_CYCLE)
    .flat()
    .find((family) => family.getWorkouts().includes(workout)).pattern;
const listDominantPatterns = ({ parts }) => listMovements(parts).map(({ patterns }) => patterns[0]);

describe.each(SPORTS)('the rotation for %s', (sport) => {
  const days = listDays(sport, 800);

  test('reaches every workout of the sport and no other', () => {
    expect(new Set(days)).toEqual(new Set(listDailyWorkouts(sport)));
  });

  test('repeats no workout within five weeks', () => {
    expect(days.filter((workout, index) => days.slice(index + 1, index + 36).includes(workout))).toEqual([]);
  });

  test('never stresses one pattern on consecutive days', () => {
    days.forEach((workout, index) => {
      const pattern = getFamilyPattern(workout);
      expect([workout.title, ...listDominantPatterns(workout)]).toContain(pattern);
      for (const adjacentWorkout of [days[index - 1], days[index + 1]].filter(Boolean)) {
        expect(getFamilyPattern(adjacentWorkout)).not.toBe(pattern);
        if (pattern !== 'cardio')
          expect([adjacentWorkout.title, ...listDominantPatterns(adjacentWorkout)]).not.toContain(pattern);
      }
    });
  });
});

test('an athlete of both sports gets each on half of the days', () => {
  const hyroxWorkouts = listDailyWorkouts('hyrox');
  expect(listDays('both', 12).filter((workout) => hyroxWorkouts.includes(workout))).toHaveLength(6);
});

test('a clock reset to before 1970 still has a workout, and an invalid date throws', () => {
  expect(listDailyWorkouts('both')).toContain(getDailyWorkout('1969-12-31', 'both'));
  expect(() => getDailyWorkout('today', 'both')).toThrow(RangeError);
});
