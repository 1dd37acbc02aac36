import { planDay } from '@/lib/meals/day-plan';
import { findNextMeal, formatTimeOfDay, getPlanClock, scheduleDay } from '@/lib/meals/schedule';

const listMeals = (trainingTime) => planDay({ date: '2027-01-07', goal: 'conditioning', trainingTime }).meals;
const isBetween = (minute, earliest, latest) =>
  formatTimeOfDay(minute) >= earliest && formatTimeOfDay(minute) <= latest;

test('every training time of the day gives a valid schedule', () => {
  for (let minuteOfDay = 0; minuteOfDay < 1440; minuteOfDay += 1) {
    const trainingTime = formatTimeOfDay(minuteOfDay);
    const { training, ...meals } = scheduleDay(trainingTime);
    const minutes = Object.values(meals).sort((first, second) => first - second);
    const rules = {
      trainingTime: formatTimeOfDay(training) === trainingTime,
      gap: minutes.slice(1).every((minute, index) => minute - minutes[index] >= 45),
      outsideTraining: minutes.every((minute) => minute < training || minute >= training + 60),
      preWorkout: training - meals.preWorkout >= 60 && training - meals.preWorkout <= 90,
      postWorkout:
        minutes[minutes.indexOf(meals.preWorkout) + 1] === training + 60 &&
        meals.postWorkout === training + 60,
      breakfast: isBetween(meals.breakfast, '07:00', '11:30'),
      lunch: isBetween(meals.lunch, '12:30', '17:30'),
      dinner: isBetween(meals.dinner, '18:00', '22:30'),
      mainMealGap: meals.lunch - meals.breakfast >= 210 && meals.dinner - meals.lunch >= 210,
    };
    const failedRules = Object.keys(rules).filter((name) => !rules[name]);
    expect({ trainingTime, failedRules }).toEqual({ trainingTime, failedRules: [] });
  }
});

test.each([
  ['05:00', '04:00 preWorkout, 06:00 postWorkout, 08:00 breakfast, 14:00 lunch, 20:30 dinner'],
  ['07:00', '06:00 preWorkout, 08:00 postWorkout, 09:00 breakfast, 14:00 lunch, 20:30 dinner'],
  ['10:00', '07:30 breakfast, 09:00 preWorkout, 11:00 postWorkout, 14:00 lunch, 20:30 dinner'],
  ['14:00', '08:00 breakfast, 12:30 preWorkout, 15:00 postWorkout, 16:00 lunch, 20:30 dinner'],
  ['18:00', '08:00 breakfast, 14:00 lunch, 16:30 preWorkout, 19:00 postWorkout, 20:30 dinner'],
  ['21:00', '08:00 breakfast, 14:00 lunch, 18:30 dinner, 20:00 preWorkout, 22:00 postWorkout'],
  ['00:30', '08:00 breakfast, 14:00 lunch, 20:30 dinner, 23:00 preWorkout, 01:30 postWorkout'],
])('training at %s gives %s', (trainingTime, expected) => {
  expect(
    listMeals(trainingTime)
      .map(({ minute, slot }) => `${formatTimeOfDay(minute)} ${slot}`)
      .join(', '),
  ).toBe(expected);
});

test.each([
  ['2027-01-01T00:00', '18:00', '2027-01-01', 'breakfast'],
  ['2027-01-01T14:29', '18:00', '2027-01-01', 'lunch'],
  ['2027-01-01T14:30', '18:00', '2027-01-01', 'preWorkout'],
  ['2027-01-01T23:59', '18:00', '2027-01-01', undefined],
  ['2027-01-01T00:45', '23:30', '2026-12-31', 'postWorkout'],
  ['2027-01-01T01:00', '23:30', '2027-01-01', 'breakfast'],
])(
  'at %s, with training at %s, the plan is that of %s and the next meal is %s',
  (now, trainingTime, expectedDate, expectedSlot) => {
    const { date, minute } = getPlanClock(Date.parse(now), trainingTime);
    expect([date, findNextMeal(listMeals(trainingTime), minute)?.slot]).toEqual([expectedDate, expectedSlot]);
  },
);
