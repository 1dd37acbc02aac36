import type { Item } from '../statements/statement';
import { consumeTokens, getText, hasTag, type Token } from '../tokenizer/token';
import { createTagTest, createWordTest } from '../tokenizer/token-classes';
import { RECURRENCE_WORDS } from '../vocabulary/cue-words';
import { UNITS } from '../vocabulary/units';
import type { Role } from './measure-roles';

/** The longest separator, such as " - ", across which two tokens are quoted as one passage. */
const MAX_GAP_LENGTH = 3;

const isDescription = createTagTest(
  'manner name movement alternate zone pace tempo pause bodyweight team multiple quoted',
);
const isPassageBoundary = createTagTest('open close at max gender');
const isRecurrenceWord = createWordTest(RECURRENCE_WORDS);

/** Returns whether a field cannot hold all that the measure says: a range, "10/10", three levels, or "3RM". */
function isPartlyStored({ tag, values, separator, unit }: Token): boolean {
  if (tag === 'repMax') return true;
  if (tag === 'scheme') return unit === UNITS.calorie;
  if (separator !== '/') return separator !== undefined;
  return values[0] === values[1] || values.length > 2 || tag === 'percent' || tag === 'timePair';
}

function isWorthNoting(token: Token, roles: ReadonlyMap<Token, Role>): boolean {
  return roles.has(token) || isDescription(token) || isRecurrenceWord(token) || token.unit === UNITS.calorie;
}

/** Returns the words, measures and comments of `item` that no field holds, as the coach wrote them. */
export function buildLineNote(
  { tokens, name, comments = [] }: Item,
  roles: ReadonlyMap<Token, Role>,
): string | undefined {
  const passages: Token[][] = [];
  let previous: Token | undefined;
  for (const token of tokens) {
    const role = roles.get(token);
    const isInField = token === name ? !name.isVariant : role && role !== 'note' && !isPartlyStored(token);
    if (isInField || isPassageBoundary(token) || (!previous && hasTag(token, 'colon'))) {
      previous = undefined;
      continue;
    }
    if (previous?.line === token.line && token.start - previous.end <= MAX_GAP_LENGTH)
      passages.at(-1)?.push(token);
    else passages.push([token]);
    previous = token;
  }
  const notedPassages = [
    ...passages.filter((passage) => passage.some((token) => isWorthNoting(token, roles))),
    ...comments,
  ];
  if (notedPassages.length === 0) return undefined;
  notedPassages.forEach(consumeTokens);
  const texts = notedPassages.map((passage) => getText(passage).replace(/^[([](.*)[)\]]$|^\* ?/, '$1'));
  return [...new Set(texts)].join(', ');
}
