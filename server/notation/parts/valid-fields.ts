import type { z } from 'zod';

import { flagTokens, type Token } from '../tokenizer/token';

/** Returns `fields` without its undefined values and those that `shape` rejects; a rejection flags `tokens`. */
export function pickValidFields<Fields extends object>(
  fields: Fields,
  shape: Record<keyof Fields, z.ZodType>,
  tokens: readonly Token[],
): Partial<Fields> {
  const validFields: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] === undefined) continue;
    if (shape[name].safeParse(fields[name]).success) validFields[name] = fields[name];
    else flagTokens(tokens);
  }
  return validFields;
}
