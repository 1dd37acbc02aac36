import dayjs from 'dayjs';

import { getLocalDate, getPreviousDate } from '@/lib/dates/local-date';

import type { MealSlot } from './schema';
import type { ScheduledMeal } from './types';

export const TRAINING_DURATION_MIN = 60;
const DAY_DURATION_MIN = 24 * 60;
/** Training before this time ends the athlete's day instead of starting it. */
const EARLIEST_MORNING_TRAINING = '03:00';
const MAIN_MEAL_GAP_MIN = 210;
const POST_WORKOUT_GAP_MIN = 60;
const PRE_WORKOUT_LEAD_MIN = { short: 60, long: 90 };
/** A meal is still the next one for this long after its time. */
const MEAL_DURATION_MIN = 30;

/** `digestionMin` is the shortest time from the meal to the start of training. */
const MAIN_MEAL_RULES = {
  breakfast: { usualTime: '08:00', earliestTime: '07:00', digestionMin: 150 },
  lunch: { usualTime: '14:00', earliestTime: '12:30', digestionMin: 180 },
  dinner: { usualTime: '20:30', earliestTime: '18:00', digestionMin: 150 },
};

function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Formats a minute of the schedule as `HH:mm`. */
export function formatTimeOfDay(minute: number): string {
  return [Math.floor(minute / 60) % 24, minute % 60].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Keeps the usual time if training allows it; else moves the meal before training, or failing that, after. */
function scheduleMainMeal(
  slot: keyof typeof MAIN_MEAL_RULES,
  training: number,
  previousMeal = -Infinity,
): number {
  const { usualTime, earliestTime, digestionMin } = MAIN_MEAL_RULES[slot];
  const preferredMinute = Math.max(parseTimeOfDay(usualTime), previousMeal + MAIN_MEAL_GAP_MIN);
  return training - digestionMin >= parseTimeOfDay(earliestTime)
    ? Math.min(preferredMinute, training - digestionMin)
    : Math.max(preferredMinute, training + TRAINING_DURATION_MIN + POST_WORKOUT_GAP_MIN);
}

/** Returns the start of training and of each meal, in minutes from the midnight that starts the day. */
export function scheduleDay(trainingTime: string): Record<MealSlot | 'training', number> {
  const training =
    parseTimeOfDay(trainingTime) + (trainingTime < EARLIEST_MORNING_TRAINING ? DAY_DURATION_MIN : 0);
  const breakfast = scheduleMainMeal('breakfast', training);
  const lunch = scheduleMainMeal('lunch', training, breakfast);
  const dinner = scheduleMainMeal('dinner', training, lunch);
  // The short lead lets an early athlete sleep longer, and separates the snack from a recent meal.
  const previousMeal = [dinner, lunch, breakfast].find((minute) => minute < training);
  const hasLongLead = previousMeal !== undefined && training - previousMeal >= MAIN_MEAL_GAP_MIN;
  const preWorkout = training - PRE_WORKOUT_LEAD_MIN[hasLongLead ? 'long' : 'short'];
  return { breakfast, preWorkout, training, postWorkout: training + TRAINING_DURATION_MIN, lunch, dinner };
}

/** Returns the date of the plan in effect and the minute within it. A plan lasts until its last meal is over. */
export function getPlanClock(nowMs: number, trainingTime: string): { date: string; minute: number } {
  const now = dayjs(nowMs);
  const date = getLocalDate(nowMs);
  const minute = now.hour() * 60 + now.minute();
  return minute + DAY_DURATION_MIN < scheduleDay(trainingTime).postWorkout + MEAL_DURATION_MIN
    ? { date: getPreviousDate(date), minute: minute + DAY_DURATION_MIN }
    : { date, minute };
}

/** `meals` must be in time order. Returns `undefined` when the last one is over. */
export function findNextMeal(
  meals: readonly ScheduledMeal[],
  currentMinute: number,
): ScheduledMeal | undefined {
  return meals.find(({ minute }) => currentMinute < minute + MEAL_DURATION_MIN);
}
