import { useMemo } from 'react';

import { getPreviousDate } from '@/lib/dates/local-date';
import { planDay, type PlanInput } from '@/lib/meals/day-plan';
import { findNextMeal, getPlanClock } from '@/lib/meals/schedule';
import { DEFAULT_TRAINING_TIME } from '@/lib/profile/schema';
import { mealDayDefinition } from '@/storage/definitions/meal-day';

import { useProfile } from './use-profile';
import { useRecord } from './use-storage';
import { useCurrentPeriodStart } from './use-today';

/** Returns the current day's plan, or `undefined` until its two records are loaded. It never writes. */
export function useMealPlan() {
  const { goal, bodyWeightKg, trainingTime = DEFAULT_TRAINING_TIME } = useProfile().profile;
  const { date, minute } = getPlanClock(useCurrentPeriodStart('minute'), trainingTime);
  const { record: storedDay, isLoaded } = useRecord(mealDayDefinition, date);
  const { record: previousStoredDay, isLoaded: isPreviousLoaded } = useRecord(
    mealDayDefinition,
    getPreviousDate(date),
  );
  const day = useMemo(() => {
    if (!isLoaded || !isPreviousLoaded) return undefined;
    const input: PlanInput = { date, storedDay, previousStoredDay, goal, bodyWeightKg, trainingTime };
    return { input, plan: planDay(input) };
  }, [isLoaded, isPreviousLoaded, date, storedDay, previousStoredDay, goal, bodyWeightKg, trainingTime]);
  return day && { ...day, nextMeal: findNextMeal(day.plan.meals, minute) };
}
