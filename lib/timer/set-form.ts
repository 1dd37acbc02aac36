import { z } from 'zod';

import { createNumberFieldSchema } from '@/lib/text/decimal';
import { convertFromKg, convertToKg, type LoadUnit } from '@/lib/units/load';
import { getMaxLoad } from '@/lib/workout/max-load';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import type { SetValues } from './types';

export function getSetFormInput({ reps, loadKg }: SetValues, unit: LoadUnit) {
  return { reps: String(reps ?? ''), load: loadKg === undefined ? '' : String(convertFromKg(loadKg, unit)) };
}

export function createSetFormSchema(unit: LoadUnit) {
  return z
    .object({
      reps: createNumberFieldSchema({
        min: 0,
        max: WORKOUT_LIMITS.reps,
        isInteger: true,
        message: 'session:sets.repsError',
      }),
      load: createNumberFieldSchema({ min: 0, max: getMaxLoad(unit), message: 'results:errors.load' }),
    })
    .transform(({ reps, load }): SetValues => ({ reps, loadKg: load && convertToKg(load, unit) }));
}
