import { findMovement } from '@/lib/movements/catalog';
import { matchMovement } from '@/lib/movements/match-movement';
import type { Movement } from '@/lib/movements/types';
import type { LineDraft } from '@/lib/workout/schema';

import type { Item } from '../statements/statement';
import { consumeTokens, flagTokens, getText, getValue, hasTag, includesTag } from '../tokenizer/token';
import { isQuantity, isRemainderWord } from '../tokenizer/token-classes';
import { findImplement } from '../vocabulary/implements';
import { buildLineNote } from './line-note';
import { findNamedImplement } from './loads';
import { assignRoles } from './measure-roles';
import { combineGroups, groupSets } from './set-groups';

/** Applies what the rest of the item says about the name: "snatch, 1 mancuerna", or a "squat" with a barbell load. */
function resolveMovement({ name, tokens }: Item): Movement | undefined {
  if (!name?.movement) return undefined;
  const nameIndex = tokens.indexOf(name);
  // In "10 clock lunges", the word of prose may be part of the name.
  if (nameIndex > 1 && hasTag(tokens[nameIndex - 1], 'filler') && hasTag(tokens[nameIndex - 2], 'count'))
    flagTokens(tokens);

  const implementToken = tokens.find((token) => token.tag === 'implement');
  const match = implementToken && matchMovement(`${implementToken.key} ${name.key}`);
  if (match && !match.isVariant) return match.movement;
  // "Strict press con 2 mancuernas" is not the barbell lift.
  const isBarbellLift = name.movement.equipment.includes('barbell');
  if (
    implementToken &&
    !match &&
    isBarbellLift &&
    findNamedImplement([implementToken])?.equipment !== 'barbell'
  )
    return undefined;

  const isPlainSquat = name.movement.id === 'air-squat' && !/air|libre/.test(name.key);
  if (!isPlainSquat || !includesTag(tokens, 'load', 'percent', 'repMax')) return name.movement;
  if (includesTag(tokens, 'sets', 'scheme', 'percent', 'repMax')) return findMovement('back-squat');
  flagTokens(tokens);
  return name.movement;
}

/** Builds the line of `item`, with its set count as `groupRoundCount`. The values are not yet validated. */
export function buildLine(item: Item, hasSharedQuantity: boolean): LineDraft {
  const { name, tokens } = item;
  const movement = resolveMovement(item);
  const context = {
    movement,
    implement: findNamedImplement(tokens) ?? findImplement(movement),
    hasSharedQuantity,
  };
  const roles = assignRoles(item, context);
  const implementCount = tokens.find((token) => roles.get(token) === 'implementCount');
  if (implementCount) consumeTokens([implementCount]);
  return {
    movementId: movement?.id,
    rawName: getText(name ? [name] : []),
    implementCount: implementCount && getValue(implementCount),
    isMaxEffort:
      includesTag(tokens, 'max') || (tokens.some(isRemainderWord) && !tokens.some(isQuantity)) || undefined,
    note: buildLineNote(item, roles),
    ...combineGroups(groupSets(roles, context, includesTag(tokens, 'gender'))),
  };
}
