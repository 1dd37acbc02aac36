import type { Movement } from '@/lib/movements/types';
import type { LineDraft } from '@/lib/workout/schema';

import { flagTokens, getValue, hasTag, type Token } from '../tokenizer/token';
import { UNITS } from '../vocabulary/units';

type QuantityName = 'reps' | 'calories' | 'distanceM' | 'durationSec';
export type QuantityFields = Pick<LineDraft, QuantityName | 'alternateQuantity' | 'repScheme'>;

const MIN_DISTANCE_FEET = 20;
/** On a machine or a run, a unitless number from this value is a distance in metres. */
const MIN_UNITLESS_METERS = 100;
const ENDURANCE_MOVEMENT_IDS = new Set(['run', 'row', 'bike', 'ski-erg', 'swim', 'ruck']);

export const isEnduranceMovement = (movement: Movement | undefined) =>
  ENDURANCE_MOVEMENT_IDS.has(movement?.id ?? '');

export const hasLineQuantity = (line: LineDraft) =>
  Boolean(
    line.reps ?? line.calories ?? line.distanceM ?? line.durationSec ?? line.repScheme ?? line.isMaxEffort,
  );

function getQuantityName(token: Token, movement: Movement | undefined): QuantityName {
  if (hasTag(token, 'time', 'timePair')) return 'durationSec';
  if (token.tag === 'calories') return 'calories';
  if (token.tag === 'distance') return 'distanceM';
  if (token.unit || !isEnduranceMovement(movement)) return 'reps';
  if (getValue(token) >= MIN_UNITLESS_METERS) return 'distanceM';
  flagTokens([token]);
  return movement?.id === 'run' ? 'reps' : 'calories';
}

/** Reads a quantity: the higher value of a pair, with the lower one as its alternate, or the start of a range. */
export function readQuantity(token: Token, movement: Movement | undefined): QuantityFields {
  const { values, unit, separator } = token;
  if (token.tag === 'scheme') {
    // "80/72/64 bike" may be the calories of three categories.
    if (separator === '/' && !unit && isEnduranceMovement(movement)) flagTokens([token]);
    return { repScheme: [...values] };
  }
  const [first = NaN, second = first] = values;
  // "1-10 burpees" and "400-300-200 m" are no ranges.
  if (separator === '-' && (values.length > 2 || second > 2 * first + 1)) flagTokens([token]);

  const isFeet = unit === UNITS.prime && first >= MIN_DISTANCE_FEET && !isEnduranceMovement(movement);
  const name = isFeet ? 'distanceM' : getQuantityName(token, movement);
  const factor = (isFeet ? UNITS.foot : unit)?.factor ?? 1;
  const amounts = name === 'reps' ? values : values.map((value) => Math.round(value * factor));
  const isPair = separator === '/' ? first !== second : separator === '-' && second < first;
  if (!isPair || name === 'durationSec') return { [name]: amounts[0] };
  return { [name]: Math.max(...amounts), alternateQuantity: Math.min(...amounts) };
}
