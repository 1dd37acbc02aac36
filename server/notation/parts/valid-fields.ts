import type { z } from 'zod';

import { WORKOUT_LIMITS } from '@/lib/workout/schema';

import type { Statement } from '../statements/statement';
import { flagTokens } from '../tokenizer/token';

/** Returns `fields` without its undefined values and those that `shape` rejects; a rejection flags `sources`. */
export function pickValidFields<Fields extends object>(
  fields: Fields,
  shape: Record<keyof Fields, z.ZodType>,
  sources: readonly Statement[],
): Partial<Fields> {
  const validFields: Partial<Fields> = {};
  for (const name in fields) {
    const value = fields[name];
    if (value === undefined) continue;
    // A string is valid by its type unless it exceeds the smallest length limit.
    const isShortString = typeof value === 'string' && value.length <= WORKOUT_LIMITS.nameLength;
    if (isShortString || shape[name].safeParse(value).success) validFields[name] = value;
    else for (const { tokens } of sources) flagTokens(tokens);
  }
  return validFields;
}
