import { z } from 'zod';

export const MEAL_SLOTS = ['breakfast', 'preWorkout', 'postWorkout', 'lunch', 'dinner'] as const;

const storedDishSchema = z.object({
  id: z.string(),
  name: z.string(),
  grams: z.number().nonnegative(),
  kcal: z.number().nonnegative(),
  proteinG: z.number().nonnegative(),
});

/** The plan of `date` at its last swap. Only the id of each meal's first dish is read back. */
export const mealDaySchema = z.object({
  date: z.iso.date(),
  trainingTime: z.iso.time({ precision: -1 }),
  meals: z.array(z.object({ slot: z.enum(MEAL_SLOTS), dishes: z.array(storedDishSchema) })),
});

export type MealSlot = (typeof MEAL_SLOTS)[number];
export type MealDay = z.infer<typeof mealDaySchema>;
