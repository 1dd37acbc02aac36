import { findMovement } from '@/lib/movements/catalog';
import { matchMovement } from '@/lib/movements/match-movement';
import type { Movement } from '@/lib/movements/types';
import { WORKOUT_LIMITS, type LineDraft } from '@/lib/workout/schema';

import type { Item } from '../statements/statement';
import {
  consumeTokens,
  flagTokens,
  getText,
  getValue,
  hasTag,
  includesTag,
  isMeasure,
  type Tag,
  type Token,
} from '../tokenizer/token';
import { UNITS } from '../vocabulary/units';
import { findImplement, findNamedImplement, pairLoads, readLoads, type LoadFields } from './loads';
import { assignRoles, readQuantity, type ItemContext, type QuantityFields } from './measure-roles';

/** Sets that share a quantity and a load, as in "3x5 @ 70%". */
type SetGroup = { sets?: number; quantity?: QuantityFields; load?: LoadFields[]; tokens: Token[] };

/** A run of words goes to the line's note when it holds one of these. */
const NOTE_TAGS: Tag[] = [
  'manner',
  'name',
  'movement',
  'alternate',
  'zone',
  'pace',
  'tempo',
  'pause',
  'bodyweight',
  'team',
  'multiple',
  'quoted',
];

/** Applies what the rest of the item says about the name: "snatch, 1 mancuerna", or a "squat" with a barbell load. */
function resolveMovement({ name, tokens }: Item): Movement | undefined {
  if (!name?.movement) return undefined;
  const implementToken = tokens.find((token) => token.tag === 'implement');
  const match = implementToken && matchMovement(`${implementToken.key} ${name.key}`);
  const movement = match && !match.isVariant ? match.movement : name.movement;
  if (
    movement.id !== 'air-squat' ||
    /air|libre/.test(name.key) ||
    !includesTag(tokens, 'load', 'percent', 'repMax')
  )
    return movement;
  if (includesTag(tokens, 'sets', 'scheme', 'percent', 'repMax')) return findMovement('back-squat');
  flagTokens(tokens);
  return movement;
}

/** Starts a new group at each measure whose role the current group already has. */
function readMeasures(item: Item, context: ItemContext) {
  let group: SetGroup = { tokens: [] };
  const groups = [group];
  const notedTokens = new Set<Token>();
  const hasGender = includesTag(item.tokens, 'gender');
  let implementCount: number | undefined;
  for (const [token, role] of assignRoles(item, context)) {
    const [first, second] = token.values;
    const losesValues =
      token.separator === '/'
        ? first === second || token.values.length > 2 || hasTag(token, 'percent', 'timePair')
        : token.separator !== undefined;
    if (
      role === 'note' ||
      token.tag === 'repMax' ||
      (losesValues && (token.tag !== 'scheme' || token.unit === UNITS.calorie))
    )
      notedTokens.add(token);
    if (role === 'implementCount') implementCount = getValue(token);
    if (role === 'note' || role === 'implementCount') {
      consumeTokens([token]);
      continue;
    }
    const load = role === 'load' ? readLoads(token, context.implement) : undefined;
    const pair = hasGender && group.load?.[0] && load?.[0] && pairLoads(group.load[0], load[0]);
    // "3x5 @ 70%, 75%, 80%"
    const extendsLoads =
      load &&
      group.load &&
      group.load.length < (group.sets ?? 0) &&
      token.line === group.tokens[0]?.line &&
      group.tokens[0].tag === 'sets';
    if (group[role] !== undefined && !pair && !extendsLoads) groups.push((group = { tokens: [] }));
    group.tokens.push(token);
    if (role === 'sets') group.sets = getValue(token);
    else if (role === 'quantity') group.quantity = readQuantity(token, context.movement);
    else group.load = pair ? [pair] : [...(group.load ?? []), ...(load ?? [])];
  }
  return { groups, notedTokens, implementCount };
}

const isUniform = (values: readonly unknown[]) =>
  new Set(values.map((value) => JSON.stringify(value))).size === 1;

/** Combines the groups into one prescription. Groups that form no list of sets stay unconsumed, except the first. */
function combineGroups(groups: readonly SetGroup[]): Partial<LineDraft> {
  const setCount = groups.reduce((count, { sets = 1 }) => count + sets, 0);
  const isSetList =
    groups.length > 1 &&
    setCount <= WORKOUT_LIMITS.rounds &&
    groups.every(({ sets, quantity, load }) => quantity?.reps && (load ?? sets));
  const usedGroups = isSetList ? groups : groups.slice(0, 1);
  for (const { tokens } of usedGroups) consumeTokens(tokens);

  const sets = isSetList
    ? groups.flatMap((group) => Array.from({ length: group.sets ?? 1 }, () => group))
    : usedGroups;
  const loads = sets.flatMap(({ load = [{}] }) => load);
  const loadFields =
    loads.length === 1 || isUniform(loads)
      ? loads[0]
      : {
          loadUnit: loads[0]?.loadUnit,
          setPrescriptions: loads.map(({ loadKg, loadPercent }) => (loadKg ? { loadKg } : { loadPercent })),
        };
  if (!isSetList) return { ...groups[0]?.quantity, ...loadFields, groupRoundCount: groups[0]?.sets };
  const repScheme = sets.map(({ quantity }) => quantity?.reps ?? 0);
  return isUniform(repScheme)
    ? { reps: repScheme[0], groupRoundCount: setCount, ...loadFields }
    : { repScheme, ...loadFields };
}

/** Returns the words and measures of `item` that no field holds. */
function getLineNote(
  { tokens, name, comments = [] }: Item,
  notedTokens: ReadonlySet<Token>,
): string | undefined {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    const isInField = token === name ? !name.isVariant : isMeasure(token) && !notedTokens.has(token);
    const isBoundary = isInField || hasTag(token, 'open', 'close', 'at', 'max', 'gender');
    const previous = runs.at(-1)?.at(-1);
    if (previous && (isBoundary || previous.line !== token.line || token.start - previous.end > 3))
      runs.push([]);
    if (!isBoundary) runs.at(-1)?.push(token);
  }
  const isNoted = (token: Token) =>
    notedTokens.has(token) ||
    hasTag(token, ...NOTE_TAGS) ||
    token.unit === UNITS.calorie ||
    (token.tag === 'between' && token.key.includes(' '));
  const notedRuns = runs.filter((run) => run.some(isNoted));
  for (const comment of comments) consumeTokens(comment.tokens);
  const texts = [...notedRuns, ...comments.map((comment) => comment.tokens)].map((run) =>
    getText(run).replace(/^\((.*)\)$|^\* ?/, '$1'),
  );
  return texts.join(', ') || undefined;
}

/** Builds the line of `item`, with its set count as `groupRoundCount`. The values are not yet validated. */
export function buildLine(item: Item, hasSharedQuantity: boolean): LineDraft {
  const { name, tokens } = item;
  const nameIndex = name ? tokens.indexOf(name) : -1;
  // In "10 clock lunges", the word of prose may be part of the name.
  if (hasTag(tokens[nameIndex - 1], 'filler') && hasTag(tokens[nameIndex - 2], 'count')) flagTokens(tokens);
  const movement = resolveMovement(item);
  const implement = findNamedImplement(tokens) ?? findImplement(movement);
  const { groups, notedTokens, implementCount } = readMeasures(item, {
    movement,
    implement,
    hasSharedQuantity,
  });
  return {
    movementId: movement?.id,
    rawName: getText(name ? [name] : []),
    ...combineGroups(groups),
    implementCount,
    isMaxEffort: includesTag(tokens, 'max') || undefined,
    note: getLineNote(item, notedTokens),
  };
}
