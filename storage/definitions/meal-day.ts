import { mealDaySchema, type MealDay } from '@/lib/meals/schema';
import type { RecordDefinition } from '@/storage/record-format';

/** The id of a record is its `date`. */
export const mealDayDefinition: RecordDefinition<MealDay> = { name: 'mealDay', schema: mealDaySchema };
