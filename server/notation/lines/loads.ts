import { findMovement } from '@/lib/movements/catalog';
import { convertToKg, LOAD_UNITS, type LoadUnit } from '@/lib/units/load';
import type { LineDraft } from '@/lib/workout/schema';

import { flagTokens, type Token } from '../tokenizer/token';
import { BOX_HEIGHTS, findImplement, IMPLEMENTS, type Implement } from '../vocabulary/implements';
import { UNITS } from '../vocabulary/units';

export type LoadFields = Pick<LineDraft, 'loadKg' | 'alternateLoadKg' | 'loadUnit' | 'loadPercent'>;

const MAX_LIGHT_BARBELL_LOAD = 85;

/** Returns the implement that one of `tokens` names, other than the obstacle of "burpees over the barbell". */
export function findNamedImplement(tokens: readonly Token[]): Implement | undefined {
  const names = tokens.filter(({ tag, isVariant }) => tag === 'implement' || tag === 'name' || isVariant);
  return IMPLEMENTS.find(({ pattern }) =>
    names.some(({ key }) => pattern.test(key) && pattern.test(key.replace(/ (?:over|sobre) .*/, ''))),
  );
}

/** Returns the only unit in which `values` are customary for `implement`. */
export function findCustomaryUnit(
  implement: Implement | undefined,
  values: readonly number[],
): LoadUnit | undefined {
  if (!implement) return undefined;
  if (!values.every(Number.isInteger)) return Math.max(...values) > 5 ? 'kg' : undefined;
  // Light barbell pairs in pounds end in 5, like 75/55 and unlike 75/50.
  if (
    implement.equipment === 'barbell' &&
    Math.max(...values) <= MAX_LIGHT_BARBELL_LOAD &&
    values.some((value) => value % 10 === 0) &&
    values.length === 2
  )
    return 'kg';
  return LOAD_UNITS.find((unit) => implement.customaryLoads[unit].includes(Math.max(...values)));
}

/** Returns the unit of a load or load pair that is written without one, or undefined when it could be either. */
export function inferLoadUnit(
  movementId: string | undefined,
  values: readonly number[],
): LoadUnit | undefined {
  return findCustomaryUnit(findImplement(findMovement(movementId)), values);
}

export const isBoxHeight = ({ values }: Token) => values.every((value) => BOX_HEIGHTS.has(value));

/** Returns one load per set for a rising series ("60-70-80 kg"), and otherwise one load or pair. */
export function readLoads(token: Token, implement: Implement | undefined): LoadFields[] {
  const { values, unit, separator } = token;
  const isSeries = values.length > 2 && values.every((value, index) => value >= (values[index - 1] ?? 0));
  if (token.tag === 'percent')
    return (isSeries ? values : values.slice(0, 1)).map((loadPercent) => ({ loadPercent }));

  const writtenUnit = unit === UNITS.k ? 'kg' : unit?.loadUnit;
  const knownUnit = writtenUnit ?? findCustomaryUnit(implement, values);
  if (!knownUnit) flagTokens([token]);
  const loadUnit = knownUnit ?? 'kg';
  const loadsKg = values.map((value) =>
    convertToKg(unit === UNITS.pood ? value * UNITS.pood.factor : value, loadUnit),
  );
  const [firstKg = NaN, secondKg = firstKg] = loadsKg;
  if (isSeries) return loadsKg.map((loadKg) => ({ loadKg, loadUnit }));
  const isRange = separator === '-' && secondKg > firstKg;
  if (isRange || firstKg === secondKg) return [{ loadKg: firstKg, loadUnit }];
  return [{ loadKg: Math.max(firstKg, secondKg), alternateLoadKg: Math.min(firstKg, secondKg), loadUnit }];
}

/** Joins the men's and the women's load, when they are written apart, into a pair. */
export function pairLoads(first: LoadFields = {}, second: LoadFields = {}): LoadFields | undefined {
  if (!first.loadKg || !second.loadKg || first.alternateLoadKg || second.alternateLoadKg) return undefined;
  if (first.loadKg === second.loadKg) return first;
  const loadsKg = [first.loadKg, second.loadKg];
  return { loadKg: Math.max(...loadsKg), alternateLoadKg: Math.min(...loadsKg), loadUnit: first.loadUnit };
}

/** Returns the load that all sets share, or else one prescription per set. */
export function combineSetLoads(loads: readonly LoadFields[]): Partial<LineDraft> | undefined {
  const [first] = loads;
  if (
    loads.every(({ loadKg, loadPercent }) => loadKg === first?.loadKg && loadPercent === first?.loadPercent)
  )
    return first;
  return {
    loadUnit: first?.loadUnit,
    setPrescriptions: loads.map(({ loadKg, loadPercent }) => (loadKg ? { loadKg } : { loadPercent })),
  };
}
