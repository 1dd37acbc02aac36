import type { Item } from '../statements/statement';
import { consumeTokens, getText, hasTag, includesTag, type Token } from '../tokenizer/token';
import { createTagTest, createWordTest, isGenitive } from '../tokenizer/token-classes';
import { RECURRENCE_WORDS } from '../vocabulary/cue-words';
import { UNITS } from '../vocabulary/units';
import type { Role } from './measure-roles';

/** The longest separator, such as " - ", across which two tokens are quoted as one span. */
const MAX_GAP_LENGTH = 3;

const isDescription = createTagTest(
  'manner name movement alternate zone pace tempo pause bodyweight team multiple quoted',
);
const isSpanBoundary = createTagTest('open close at max gender');
const isConnector = createTagTest('link during x stop');
const isRecurrenceWord = createWordTest(RECURRENCE_WORDS);

/** Returns whether a field cannot hold all that the measure says: a range, "10/10", three levels, or "3RM". */
function isPartlyStored({ tag, values, separator, unit }: Token): boolean {
  if (tag === 'repMax') return true;
  if (tag === 'scheme') return unit === UNITS.calorie;
  if (separator !== '/') return separator !== undefined;
  return values[0] === values[1] || values.length > 2 || tag === 'percent' || tag === 'timePair';
}

function isNoteContent(token: Token, roles: ReadonlyMap<Token, Role>): boolean {
  return (
    roles.has(token) ||
    isDescription(token) ||
    isRecurrenceWord(token) ||
    (token.unit === UNITS.calorie && !includesTag([...roles.keys()], 'calories'))
  );
}

/** Removes the words that connected `span` to a measure or a name that is now in a field. */
function trimSpan(span: readonly Token[]): Token[] {
  const startIndex = span.findIndex(
    (token) => !isGenitive(token) && !(token.tag === 'unit' && token.unit === UNITS.rep),
  );
  return span.slice(startIndex, span.findLastIndex((token) => !isConnector(token)) + 1);
}

/** Returns the words, measures and comments of `item` that no field holds, as the coach wrote them. */
export function buildLineNote(
  { tokens, name, comments = [] }: Item,
  roles: ReadonlyMap<Token, Role>,
): string | undefined {
  const spans: Token[][] = [];
  let previous: Token | undefined;
  for (const [index, token] of tokens.entries()) {
    const role = roles.get(token);
    // The alternative of "bike/ski" is quoted with the name.

    const isInField =
      token === name
        ? !name.isVariant && !hasTag(tokens[index + 1], 'slash')
        : role && role !== 'note' && !isPartlyStored(token);
    if (isInField || isSpanBoundary(token) || (!previous && hasTag(token, 'colon'))) {
      previous = undefined;
      continue;
    }
    if (previous?.line === token.line && token.start - previous.end <= MAX_GAP_LENGTH)
      spans.at(-1)?.push(token);
    else spans.push([token]);
    previous = token;
  }
  const noteSpans = [
    ...spans.filter((span) => span.some((token) => isNoteContent(token, roles))).map(trimSpan),
    ...comments,
  ];
  if (noteSpans.length === 0) return undefined;
  noteSpans.forEach(consumeTokens);
  const texts = noteSpans.map((span) => getText(span).replace(/^[([](.*)[)\]]$|^\* ?/, '$1'));
  return [...new Set(texts)].join(', ');
}
