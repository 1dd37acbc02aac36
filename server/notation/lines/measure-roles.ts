import type { Movement } from '@/lib/movements/types';

import type { Item } from '../statements/statement';
import { getText, getValue, hasTag, includesTag, isMeasure, type Tag, type Token } from '../tokenizer/token';
import { isQuantity } from '../tokenizer/token-classes';
import { MAX_IMPLEMENT_COUNT, type Implement } from '../vocabulary/implements';
import { UNITS } from '../vocabulary/units';
import { findCustomaryUnit, isBoxHeight } from './loads';
import { isEnduranceMovement } from './quantities';

export type Role = 'quantity' | 'sets' | 'load' | 'implementCount' | 'note';

/** `hasSharedQuantity` is true when a rep scheme or a timer gives the item its quantity. */
export type ItemContext = { movement?: Movement; implement?: Implement; hasSharedQuantity: boolean };

type MeasureContext = ItemContext & {
  item: Item;
  previous: Token | undefined;
  /** The next token, past one connecting word. */
  next: Token | undefined;
  /** True before the movement's name. */
  isLeading: boolean;
  /** True when an earlier measure is the item's quantity. */
  hasQuantity: boolean;
};

type RoleResolver = (token: Token, context: MeasureContext) => Role;

/** A duration from this value beside sets, as in "5x5 (15 min)", is the time that the class gives them. */
const MIN_TIME_BUDGET_SEC = 300;
const MIN_TARGET_FEET = 9;
/** Under a rep scheme, a unitless number above this value after a lift is its load. */
const MAX_UNMARKED_REPS = 30;
const STANDARD_BOX_INCHES = 24;
const TARGET_MOVEMENT_IDS = new Set(['wall-ball', 'rope-climb', 'legless-rope-climb']);

/** Returns whether `token` is the height of a box, a rope or a wall ball target. */
function isHeight(token: Token, movement: Movement | undefined): boolean {
  const {
    tag,
    unit,
    values: [value = 0],
  } = token;
  if (tag === 'height') return true;
  if (unit === UNITS.doublePrime)
    return isBoxHeight(token) && (tag === 'timePair' || value === STANDARD_BOX_INCHES);
  const isLength =
    (tag === 'distance' && unit !== UNITS.k) || (unit === UNITS.prime && value >= MIN_TARGET_FEET);
  return isLength && TARGET_MOVEMENT_IDS.has(movement?.id ?? '');
}

function isPace(token: Token, { item, movement, hasQuantity }: MeasureContext): boolean {
  if (!hasQuantity || !isEnduranceMovement(movement) || hasTag(token, 'sets', 'times', 'load')) return false;
  return hasTag(token, 'percent', 'pair') || includesTag(item.tokens, 'at', 'pace');
}

function isOnBox({ item, movement }: MeasureContext): boolean {
  return movement?.equipment.includes('box') ?? /box|cajon/.test(item.name?.key ?? '');
}

function hasOtherQuantity(token: Token, { item, movement }: MeasureContext): boolean {
  return item.tokens.some(
    (other) =>
      other !== token && isQuantity(other) && !hasTag(other, 'times', 'max') && !isHeight(other, movement),
  );
}

function isImplementCount(token: Token, { implement }: MeasureContext): boolean {
  return getValue(token) <= MAX_IMPLEMENT_COUNT && implement?.equipment !== 'barbell';
}

const resolveCount: RoleResolver = (token, context) => {
  const { previous, next, isLeading, hasQuantity, hasSharedQuantity, implement } = context;
  if (isLeading) return 'quantity';
  if (hasTag(next, 'implement') && isImplementCount(token, context)) return 'implementCount';
  // The 2 of "(80%/3)2".
  if (previous?.tag === 'close' && previous.end === token.start) return 'sets';
  if (hasTag(next, 'load', 'percent') || hasTag(previous, 'slash')) return 'quantity';
  if ((hasQuantity || hasTag(previous, 'open')) && isOnBox(context) && isBoxHeight(token)) return 'note';
  const isTooHighForReps = hasSharedQuantity && token.tag === 'count' && getValue(token) > MAX_UNMARKED_REPS;
  return implement && (hasQuantity || isTooHighForReps || hasTag(previous, 'at')) ? 'load' : 'quantity';
};

const resolvePair: RoleResolver = (token, context) => {
  const { previous, isLeading, hasQuantity, hasSharedQuantity, implement } = context;
  const isPerSide = token.values[0] === token.values[1];
  if (!hasQuantity && (isPerSide || isLeading || (hasTag(previous, 'sets') && !hasSharedQuantity)))
    return 'quantity';
  const mayBeHeight = isOnBox(context) && !includesTag(context.item.tokens, 'height');
  if (isPerSide || (mayBeHeight && isBoxHeight(token))) return 'note';
  return hasQuantity || hasSharedQuantity || findCustomaryUnit(implement, token.values) ? 'load' : 'quantity';
};

const resolveTime: RoleResolver = (token, context) => {
  const { item, isLeading, hasQuantity, hasSharedQuantity, implement } = context;
  // "35s" and "50s/35s" are pairs of dumbbells.
  if (hasQuantity && implement?.equipment === 'dumbbells' && /\ds$/i.test(getText([token]))) return 'load';
  if (hasQuantity && getValue(token) >= MIN_TIME_BUDGET_SEC && includesTag(item.tokens, 'sets', 'scheme'))
    return 'note';
  const mayBeInches = token.unit === UNITS.doublePrime && isOnBox(context);
  return mayBeInches && (hasOtherQuantity(token, context) || (hasSharedQuantity && !isLeading))
    ? 'note'
    : 'quantity';
};

/** A measure whose tag has no resolver is a quantity. */
const ROLE_RESOLVERS: Partial<Record<Tag, RoleResolver>> = {
  load: () => 'load',
  percent: () => 'load',
  ordinal: () => 'note',
  count: resolveCount,
  scheme: resolveCount,
  pair: resolvePair,
  time: resolveTime,
  timePair: resolveTime,
  sets(token, context) {
    if (hasTag(context.next, 'load', 'pair') && isImplementCount(token, context)) return 'implementCount';
    return isQuantity(context.next) || hasTag(context.next, 'pair') ? 'sets' : 'quantity';
  },
  times(token, context) {
    if (hasTag(context.previous, 'load') && isImplementCount(token, context)) return 'implementCount';
    return hasOtherQuantity(token, context) ? 'sets' : 'quantity';
  },
  distance(token, { movement, implement, hasQuantity }) {
    if (token.unit === UNITS.k && !isEnduranceMovement(movement) && (implement || hasQuantity)) return 'load';
    return movement?.id === 'shuttle-run' && hasQuantity ? 'note' : 'quantity';
  },
};

/** Returns the role of each measure of `item`, in order. */
export function assignRoles(
  item: Item,
  { movement, implement, hasSharedQuantity }: ItemContext,
): Map<Token, Role> {
  const { tokens, name } = item;
  const roles = new Map<Token, Role>();
  let isLeading = true;
  let hasQuantity = includesTag(tokens, 'max');
  tokens.forEach((token, index) => {
    isLeading &&= token !== name;
    if (!isMeasure(token)) return;
    const previous = index > 0 ? tokens[index - 1] : undefined;
    const next = tokens[hasTag(tokens[index + 1], 'at', 'link', 'open', 'x') ? index + 2 : index + 1];
    const context = { movement, implement, hasSharedQuantity, item, previous, next, isLeading, hasQuantity };
    const isNote = isHeight(token, movement) || isPace(token, context);
    const role = isNote ? 'note' : (ROLE_RESOLVERS[token.tag]?.(token, context) ?? 'quantity');
    hasQuantity ||= role === 'quantity';
    roles.set(token, role);
  });
  return roles;
}
