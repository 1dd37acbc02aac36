import { WORKOUT_LIMITS, type LineDraft } from '@/lib/workout/schema';

import { consumeTokens, flagTokens, getValue, type Token } from '../tokenizer/token';
import { combineSetLoads, pairLoads, readLoads, type LoadFields } from './loads';
import type { ItemContext, Role } from './measure-roles';
import { readQuantity, type QuantityFields } from './quantities';

/** Sets that share a quantity, as in "3x5 @ 70%", with one load or a load per set. */
type SetGroup = { sets?: number; quantity?: QuantityFields; load?: LoadFields[]; tokens: Token[] };

/** A higher count, as in "thruster 95 x 10", is probably a load. */
const MAX_LIFT_SET_COUNT = 30;

/** Returns whether `token` is the next load of "3x5 @ 70%, 75%, 80%". */
function extendsLoads({ sets = 0, load = [], tokens: [first] }: SetGroup, token: Token): boolean {
  return load.length < sets && first?.tag === 'sets' && first.line === token.line;
}

/** Starts a new group at each measure whose role the current group already has. */
export function groupSets(
  roles: ReadonlyMap<Token, Role>,
  { movement, implement }: ItemContext,
  hasGenderLabel: boolean,
): SetGroup[] {
  let group: SetGroup = { tokens: [] };
  const groups = [group];
  for (const [token, role] of roles) {
    if (role === 'note' || role === 'implementCount') continue;
    const loads = role === 'load' ? readLoads(token, implement) : [];
    const pair = hasGenderLabel && pairLoads(group.load?.[0], loads[0]);
    if (group[role] !== undefined && !pair && !(role === 'load' && extendsLoads(group, token))) {
      group = { tokens: [] };
      groups.push(group);
    }
    group.tokens.push(token);
    if (role === 'sets' && getValue(token) > MAX_LIFT_SET_COUNT && implement) flagTokens([token]);
    if (role === 'sets') group.sets = getValue(token);
    else if (role === 'quantity') group.quantity = readQuantity(token, movement);
    else group.load = pair ? [pair] : [...(group.load ?? []), ...loads];
  }
  return groups;
}

/** Combines the groups into one prescription. Groups that form no list of sets stay unconsumed, except the first. */
export function combineGroups(groups: readonly SetGroup[]): Partial<LineDraft> {
  const setCount = groups.reduce((count, { sets = 1 }) => count + sets, 0);
  const isSetList =
    groups.length > 1 && groups.every(({ sets, quantity, load }) => quantity?.reps && (sets ?? load));
  if (!isSetList || setCount > WORKOUT_LIMITS.rounds) {
    const { sets, quantity, load = [], tokens = [] } = groups[0] ?? {};
    consumeTokens(tokens);
    return { groupRoundCount: sets, ...quantity, ...combineSetLoads(load) };
  }
  for (const { tokens } of groups) consumeTokens(tokens);
  const sets = groups.flatMap((group) =>
    Array.from({ length: group.sets ?? 1 }, (_, index) => ({
      reps: group.quantity?.reps ?? 0,
      load: group.load?.[index] ?? group.load?.[0] ?? {},
    })),
  );
  const repScheme = sets.map(({ reps }) => reps);
  const repetition =
    new Set(repScheme).size === 1 ? { reps: repScheme[0], groupRoundCount: setCount } : { repScheme };
  return { ...repetition, ...combineSetLoads(sets.map(({ load }) => load)) };
}
