import { UNITS, type Unit } from '../vocabulary/units';
import { getText, hasTag, isMeasure, type Tag, type Token } from './token';

/** One number with its unit; `nextIndex` is the index of the token after it. */
type Amount = { value: number; unit: Unit | undefined; nextIndex: number };

const TIMED_KEYWORDS: Tag[] = ['amrap', 'emom', 'every', 'cap', 'rest'];
const RANGE_WORDS = new Set(['a', 'to', 'o', 'or']);
const MAX_MINUTE_COUNT = 60;
const MIN_WINDOW_SEC = 180;

const isAdjacent = (tokens: readonly Token[], index: number) =>
  tokens[index - 1]?.end === tokens[index]?.start;

function isNameAt(tokens: readonly Token[], index: number): boolean {
  return hasTag(tokens[hasTag(tokens[index], 'link') ? index + 1 : index], 'movement', 'name');
}

/** Returns the unit at `index`, unless its word has another meaning in this position. */
function findUnit(tokens: readonly Token[], index: number): Unit | undefined {
  const token = tokens[index];
  const unit = token?.unit;
  const precedesNumber = hasTag(tokens[index + 1], 'number', 'clock');
  if (unit === UNITS.ordinal || token?.key === 'rd') {
    if (isAdjacent(tokens, index) && !precedesNumber) return UNITS.ordinal;
    if (unit === UNITS.ordinal) return undefined;
  }
  if (token?.key === 'in' && (precedesNumber || hasTag(tokens[index + 1], 'link', 'filler')))
    return undefined;
  // "EMOM 12 min 1: ..."
  const startsSlot = unit === UNITS.minute && precedesNumber && hasTag(tokens[index + 2], 'colon');
  return startsSlot && token?.key !== 'mom' ? undefined : unit;
}

function readAmount(tokens: readonly Token[], index: number): Amount | undefined {
  const token = tokens[index];
  const value = token?.values[0];
  if (value === undefined || !hasTag(token, 'number', 'numberWord', 'clock')) return undefined;
  const unitIndex =
    hasTag(tokens[index + 1], 'dash') && isAdjacent(tokens, index + 1) ? index + 2 : index + 1;
  const unit = findUnit(tokens, unitIndex);
  const nextIndex = unit ? unitIndex + 1 : index + 1;
  if (hasTag(token, 'clock')) {
    if (unit === UNITS.timeOfDay) return { value, unit, nextIndex };
    return { value, unit: UNITS.second, nextIndex: unit?.dimension === 'time' ? nextIndex : index + 1 };
  }
  if (hasTag(token, 'numberWord') && !unit) {
    const isCount =
      hasTag(tokens[nextIndex], 'movement', 'implement') ||
      (value > 1 &&
        (hasTag(tokens[index - 1], 'x', ...TIMED_KEYWORDS) ||
          hasTag(tokens[index - 2], 'unit', ...TIMED_KEYWORDS)));
    if (!isCount || (value === 1 && hasTag(tokens[index - 1], 'filler'))) return undefined;
  }
  if (unit === UNITS.m && value <= MAX_MINUTE_COUNT && !isNameAt(tokens, nextIndex)) {
    const neighbors = [
      tokens[hasTag(tokens[index - 1], 'colon', 'x') ? index - 2 : index - 1],
      tokens[nextIndex],
    ];
    if (neighbors.some((neighbor) => hasTag(neighbor, ...TIMED_KEYWORDS)))
      return { value, unit: UNITS.minute, nextIndex };
  }
  return { value, unit, nextIndex };
}

/** Reads an amount, with the seconds that follow minutes in `1'30"` and "1 min 30 s". */
function readCompoundAmount(tokens: readonly Token[], index: number): Amount | undefined {
  const amount = readAmount(tokens, index);
  if (amount?.unit?.factor !== 60) return amount;
  const seconds = readAmount(tokens, amount.nextIndex);
  if (!seconds || seconds.value >= 60) return amount;
  const hasSecondsUnit = seconds.unit === UNITS.second || seconds.unit === UNITS.doublePrime;
  const isCompound = isAdjacent(tokens, amount.nextIndex)
    ? hasSecondsUnit || (!seconds.unit && amount.unit === UNITS.prime)
    : hasSecondsUnit && amount.value < 5 && !hasTag(tokens[seconds.nextIndex], 'rest', 'work', 'movement');
  return isCompound
    ? { value: amount.value * 60 + seconds.value, unit: UNITS.second, nextIndex: seconds.nextIndex }
    : amount;
}

/** Reads the amounts that one repeated separator joins, as in "95/65 lb", "21-15-9" and "8 a 12". */
function readSeries(tokens: readonly Token[], index: number, first: Amount): Amount[] {
  const separator = tokens[first.nextIndex]?.key ?? '';
  if (!['/', '-', '+'].includes(separator) && !RANGE_WORDS.has(separator)) return [first];
  const isSpacedAt = (separatorIndex: number) =>
    !isAdjacent(tokens, separatorIndex) || !isAdjacent(tokens, separatorIndex + 1);
  const isSpaced = isSpacedAt(first.nextIndex);
  const amounts = [first];
  let last = first;
  while (tokens[last.nextIndex]?.key === separator && isSpacedAt(last.nextIndex) === isSpaced) {
    const amount = readCompoundAmount(tokens, last.nextIndex + 1);
    if (!amount || (last.unit && amount.unit !== last.unit)) break;
    amounts.push((last = amount));
  }
  // In "burpees x 10 / 200 m run" and "Min 1 - 12 burpees", the last number starts the next movement.
  const startsMovement = isNameAt(tokens, last.nextIndex);
  if (separator === '+')
    return amounts.length > 3 || !(last.unit || (isSpaced && startsMovement)) ? amounts : [first];
  if (!isSpaced || amounts.length > 2 || RANGE_WORDS.has(separator)) return amounts;
  if (separator === '/') return startsMovement && index > 0 ? [first] : amounts;
  return last.unit?.dimension === 'percent' && first.value >= 30 ? amounts : [first];
}

function isDate(token: Token): boolean {
  const [first = 0, second = 0, third = 0] = token.values;
  const hasLeadingZero = /(^|[/-])0\d/.test(token.line.text.slice(token.start, token.end));
  if (token.values.length !== 3) return hasLeadingZero && (token.start > 0 || token.values.length === 2);
  const isDayAndMonth = Math.min(first, second) <= 12 && Math.max(first, second) <= 31;
  const isYear = third > 2000 || (token.separator === '/' && third > 22 && third < 40);
  return hasLeadingZero || first > 2000 || (isDayAndMonth && isYear && third !== 3 * first);
}

/** "0:00-8:00" and "10:00-18:00" are windows on a running clock, unlike the range "1:30-2:00". */
function isClockWindow({ tag, key, separator, values }: Token): boolean {
  const [startSec = 0, endSec = 0] = values;
  return (
    tag === 'time' &&
    separator === '-' &&
    key.includes(':') &&
    values.length === 2 &&
    endSec - startSec >= MIN_WINDOW_SEC
  );
}

function getMeasureTag(token: Token): Tag {
  const { values, unit, separator } = token;
  const [first = 0, second = 0] = values;
  if (!unit && isDate(token)) return 'calendar';
  if (separator === '+') return 'sum';
  const isScheme = values.length > 2 || (separator === '-' && second <= first);
  if (isScheme && (!unit || unit === UNITS.rep)) return 'scheme';
  if (values.length > 2 && unit === UNITS.calorie && separator === '-') return 'scheme';
  if (separator === '/' && unit?.dimension === 'time') return 'timePair';
  return unit?.dimension ?? (separator === '/' ? 'pair' : 'count');
}

/** Merges each number with its unit and with the other numbers of its pair, range or scheme. */
export function tagMeasures(tokens: readonly Token[]): Token[] {
  let nextIndex = 0;
  let followsName = false;
  return tokens.filter((token, index) => {
    if (index < nextIndex) return false;
    followsName ||= hasTag(token, 'movement', 'name', 'remark');
    const first = isMeasure(token) ? readCompoundAmount(tokens, index) : undefined;
    if (!first) {
      // "RM" without a number is a 1RM.
      if (token.unit === UNITS.repMax) Object.assign(token, { tag: 'repMax', values: [1], isConsumed: true });
      if (token.tag === 'numberWord') Object.assign(token, { tag: 'filler', values: [] });
      return true;
    }
    const amounts = readSeries(tokens, index, first);
    const last = amounts.at(-1) ?? first;
    // The period of "75-lb. snatch" ends an abbreviation, not a sentence.
    const isHyphenated = hasTag(tokens[last.nextIndex - 2], 'dash');
    const hasPeriod = last.unit && (!followsName || isHyphenated) && tokens[last.nextIndex]?.key === '.';
    nextIndex = last.nextIndex + (hasPeriod ? 1 : 0);
    token.end = tokens[nextIndex - 1]?.end ?? token.end;
    token.values = amounts.map(({ value }) => value);
    // The range "1-1:30" starts at one minute.
    if (amounts.length === 2 && !first.unit && /^\d\D+\d:/.test(getText([token])))
      token.values = [first.value * 60, last.value];
    token.unit = last.unit;
    token.separator = amounts.length > 1 ? tokens[first.nextIndex]?.key.replace(/\w+/, '-') : undefined;
    token.tag = getMeasureTag(token);
    if (isClockWindow(token))
      Object.assign(token, { values: [last.value - first.value], separator: undefined });
    return true;
  });
}
