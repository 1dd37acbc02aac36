import type { PartSettings, WorkoutFormat } from '@/lib/workout/schema';

import { listValueNames, type Block } from '../blocks/block';
import type { SourcedLine } from '../lines/footers';
import { followsSymbol } from '../statements/items';
import { getSourceLine } from '../statements/statement';
import { consumeTokens, flagTokens, getValue, type Token } from '../tokenizer/token';
import { resolveTiming } from './timing';

/** A shorter rest is probably another measure, as in `2" off the floor`. */
const MIN_REST_SEC = 5;

const isRange = ({ separator, tag }: Token) => separator === '-' && tag !== 'scheme';

/** "AMRAP 6-4-2 min" is several parts. */
const hasSeveralDurations = (token: Token) =>
  token.tag === 'time' && (token.values.length > 2 || getValue(token, 1) < getValue(token));

/** Gives each line its own interval, except that a complex in brackets ("[1 clean + 1 jerk]") shares one. */
function assignRotation(lines: readonly SourcedLine[]): void {
  const startsInterval = ({ entry }: SourcedLine) =>
    !followsSymbol(entry, '+') || !/\[[^[\]]*\+/.test(getSourceLine(entry)?.text ?? '');
  if (!lines.slice(1).some(startsInterval)) return;
  let intervalIndex = 0;
  lines.forEach((sourcedLine, index) => {
    if (index > 0 && startsInterval(sourcedLine)) intervalIndex++;
    sourcedLine.line.intervalIndex = intervalIndex;
  });
}

/** Returns the settings that the block's values mean in `format`, and assigns each line its interval. */
export function resolveSettings(
  block: Block,
  format: WorkoutFormat,
  lines: readonly SourcedLine[],
): PartSettings {
  const { repScheme, repIncrement, workSec = 0, restSec = 0 } = block.values;
  const { settings, usedNames, isAmbiguous, isRotating } = resolveTiming(
    block,
    format,
    lines.map(({ line }) => line),
  );
  const acceptedNames = [...usedNames, 'format', 'repScheme', 'repIncrement'];
  // "EMOM 12, 40 s on / 20 s off"
  const dividesInterval = format === 'emom' && workSec + restSec === settings.workSec;

  for (const { values, tokens } of block.directives) {
    const names = listValueNames(values);
    const isRestTooShort = (values.restSec || MIN_REST_SEC) < MIN_REST_SEC;
    if (names.every((name) => acceptedNames.includes(name))) consumeTokens(tokens);
    if ((isAmbiguous && names.length > 0) || isRestTooShort || tokens.some(hasSeveralDurations))
      flagTokens(tokens);
    if (dividesInterval && (values.workSec ?? values.restSec)) block.notes.push({ kind: 'note', tokens });
    else if (tokens.some(isRange)) block.notes.push({ kind: 'text', tokens });
  }
  if (isAmbiguous && block.directives.length === 0) flagTokens(block.entries[0]?.tokens ?? []);

  if (settings.workSec && lines.length > 1) {
    const isEachLineTimed =
      format !== 'emom' && lines.every(({ line }) => line.durationSec === settings.workSec);
    const isOnePerInterval = isRotating && (block.slotCount === 0 || isEachLineTimed);
    if (isOnePerInterval) assignRotation(lines);
    else for (const { line, entry } of lines) line.intervalIndex = entry.slotIndex;
  }
  return { repScheme, repIncrement, ...settings };
}
