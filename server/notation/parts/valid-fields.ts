import type { z } from 'zod';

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
    if (fields[name] === undefined) continue;
    if (shape[name].safeParse(fields[name]).success) validFields[name] = fields[name];
    else for (const { tokens } of sources) flagTokens(tokens);
  }
  return validFields;
}
