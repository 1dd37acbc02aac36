import type { Movement } from '@/lib/movements/types';
import type { LineDraft } from '@/lib/workout/schema';

import { isQuantity, type Item } from '../statements/statement';
import {
  flagTokens,
  getText,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
  type Token,
} from '../tokenizer/token';
import type { Implement } from '../vocabulary/implements';
import { UNITS } from '../vocabulary/units';
import { findCustomaryUnit, isBoxHeight } from './loads';

export type Role = 'quantity' | 'sets' | 'load' | 'implementCount' | 'note';
export type QuantityFields = Pick<
  LineDraft,
  'reps' | 'calories' | 'distanceM' | 'durationSec' | 'alternateQuantity' | 'repScheme'
>;

/** `hasSharedQuantity` is true when a rep scheme or a timer gives the item its quantity. */
export type ItemContext = { movement?: Movement; implement?: Implement; hasSharedQuantity: boolean };

const MAX_IMPLEMENT_COUNT = 2;
/** A duration from this value beside sets, as in "5x5 (15 min)", is the time that the class gives them. */
const MIN_TIME_BUDGET_SEC = 300;
const MIN_DISTANCE_FEET = 20;
/** On a machine or a run, a unitless number from this value is a distance in metres. */
const MIN_UNITLESS_METERS = 100;
const ENDURANCE_MOVEMENT_IDS = new Set(['run', 'row', 'bike', 'ski-erg', 'swim', 'ruck']);
const TARGET_MOVEMENT_IDS = new Set(['wall-ball', 'rope-climb', 'legless-rope-climb']);

export const isEnduranceMovement = (movementId: string | undefined) =>
  ENDURANCE_MOVEMENT_IDS.has(movementId ?? '');

/** Returns whether `token` is the height of a box, a rope or a wall ball target. */
function isHeight(token: Token, movement: Movement | undefined): boolean {
  if (token.tag === 'height') return true;
  if (TARGET_MOVEMENT_IDS.has(movement?.id ?? '')) {
    return (
      (token.tag === 'distance' && token.unit !== UNITS.k) ||
      (token.unit === UNITS.prime && getValue(token) > 480)
    );
  }
  return (
    token.unit === UNITS.doublePrime &&
    isBoxHeight(token) &&
    (token.tag === 'timePair' || getValue(token) === 24)
  );
}

/** Returns the role of each measure of `item`, in order. */
export function assignRoles(
  item: Item,
  { movement, implement, hasSharedQuantity }: ItemContext,
): [Token, Role][] {
  const { tokens, name } = item;
  const nameIndex = name ? tokens.indexOf(name) : -1;
  const isOnBox = movement?.equipment.includes('box') ?? /box|cajon/.test(name?.key ?? '');
  const quantityCount = tokens.filter(
    (token) => isQuantity(token) && !hasTag(token, 'times', 'max') && !isHeight(token, movement),
  ).length;
  const hasPace = includesTag(tokens, 'at', 'pace');
  let hasQuantity = tokens.some((token) => token.tag === 'max');

  const getRole = (token: Token, index: number): Role => {
    const previous = tokens[index - 1];
    const next = tokens[hasTag(tokens[index + 1], 'at', 'link', 'open', 'x') ? index + 2 : index + 1];
    const isLeading = index < nameIndex;
    const isImplementCount = getValue(token) <= MAX_IMPLEMENT_COUNT && implement?.equipment !== 'barbell';
    const isPace =
      isEnduranceMovement(movement?.id) &&
      hasQuantity &&
      (hasTag(token, 'percent', 'pair') || (hasPace && !hasTag(token, 'sets', 'times', 'load')));
    if (isPace || isHeight(token, movement)) return 'note';
    switch (token.tag) {
      case 'load':
      case 'percent':
        return 'load';
      case 'sets':
        if (hasTag(next, 'load', 'pair') && isImplementCount) return 'implementCount';
        return isQuantity(next) || hasTag(next, 'pair') ? 'sets' : 'quantity';
      case 'times':
        if (hasTag(previous, 'load') && isImplementCount) return 'implementCount';
        return quantityCount > 0 ? 'sets' : 'quantity';
      case 'pair': {
        const [first, second] = token.values;
        if (first === second || (hasTag(previous, 'sets') && !hasQuantity))
          return hasQuantity ? 'note' : 'quantity';
        if (isLeading && !hasQuantity) return 'quantity';
        if (isOnBox && isBoxHeight(token)) return 'note';
        return hasQuantity || hasSharedQuantity || findCustomaryUnit(implement, token.values)
          ? 'load'
          : 'quantity';
      }
      case 'count':
      case 'scheme':
        if (hasTag(tokens[index + 1], 'implement') && isImplementCount && !isLeading) return 'implementCount';
        // The 2 of "(80%/3)2".
        if (hasTag(previous, 'close') && previous?.end === token.start) return 'sets';
        if (hasTag(next, 'load', 'percent') || hasTag(previous, 'slash') || isLeading) return 'quantity';
        if (isOnBox && hasQuantity && isBoxHeight(token)) return 'note';
        return implement &&
          (hasTag(previous, 'at') ||
            hasQuantity ||
            (hasSharedQuantity && token.tag === 'count' && getValue(token) > 30))
          ? 'load'
          : 'quantity';
      case 'timePair':
        // "50s/35s" is a pair of dumbbells.
        return implement && hasQuantity ? 'load' : 'quantity';
      case 'time':
        if (hasQuantity && getValue(token) >= MIN_TIME_BUDGET_SEC && includesTag(tokens, 'sets', 'scheme'))
          return 'note';
        if (implement?.equipment === 'dumbbells' && hasQuantity && /\ds$/i.test(getText([token])))
          return 'load';
        return token.unit === UNITS.doublePrime &&
          isOnBox &&
          (quantityCount > 1 || (hasSharedQuantity && !isLeading))
          ? 'note'
          : 'quantity';
      case 'distance':
        if (token.unit === UNITS.k && !isEnduranceMovement(movement?.id) && (implement || hasQuantity))
          return 'load';
        return movement?.id === 'shuttle-run' && hasQuantity ? 'note' : 'quantity';
      default:
        return hasTag(token, 'ordinal') ? 'note' : 'quantity';
    }
  };

  return tokens.flatMap((token, index): [Token, Role][] => {
    if (!isMeasure(token)) return [];
    const role = getRole(token, index);
    hasQuantity ||= role === 'quantity';
    return [[token, role]];
  });
}

function getQuantityField(token: Token, movement: Movement | undefined): keyof QuantityFields {
  if (hasTag(token, 'time', 'timePair')) return 'durationSec';
  if (token.tag === 'calories') return 'calories';
  if (token.tag === 'distance') return 'distanceM';
  if (token.unit || !isEnduranceMovement(movement?.id)) return 'reps';
  if (getValue(token) >= MIN_UNITLESS_METERS) return 'distanceM';
  flagTokens([token]);
  return movement?.id === 'run' ? 'reps' : 'calories';
}

/** Reads a quantity: the higher value of a pair, with the lower one as its alternate, or the start of a range. */
export function readQuantity(token: Token, movement: Movement | undefined): QuantityFields {
  const { values, unit, separator } = token;
  if (token.tag === 'scheme') return { repScheme: [...values] };
  const [first = NaN, second = first] = values;
  // "1-10 burpees" and "400-300-200 m" are no ranges.
  if (separator === '-' && (values.length > 2 || second > 2 * first + 1)) flagTokens([token]);

  const isFeet = unit === UNITS.prime && first >= MIN_DISTANCE_FEET && !isEnduranceMovement(movement?.id);
  const field = isFeet ? 'distanceM' : getQuantityField(token, movement);
  const factor = (isFeet ? UNITS.foot : unit)?.factor ?? 1;
  const convert = (value: number) => (field === 'reps' ? value : Math.round(value * factor));
  const isPair = separator === '/' || (separator === '-' && second < first);
  if (!isPair || first === second || field === 'durationSec') return { [field]: convert(first) };
  return { [field]: convert(Math.max(...values)), alternateQuantity: convert(Math.min(...values)) };
}
