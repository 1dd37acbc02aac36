import { estimateLineSec } from '@/lib/workout/estimate-duration';
import type { LineDraft, PartSettings, WorkoutFormat } from '@/lib/workout/schema';

import type { DirectiveValues } from '../statements/statement';
import { consumeTokens, flagTokens, getValue, includesTag } from '../tokenizer/token';
import { listValueNames, type Block } from './block';
import { hasLineQuantity } from './block-lines';
import type { SourcedLine } from './footers';

/** `usedNames` lists the written values that `settings` accounts for. */
type Timing = {
  settings: PartSettings;
  usedNames: (keyof DirectiveValues)[];
  isDoubtful?: boolean;
  isRotating?: boolean;
};
type TimingResolver = (block: Block, lines: LineDraft[]) => Timing;

const TABATA = { rounds: 8, workSec: 20, restSec: 10 };
const EMOM_INTERVAL_SEC = 60;
/** Lines that together take longer than this cannot share a minute, and so alternate. */
const MAX_MINUTE_WORKLOAD_SEC = 80;
/** A shorter duration beside a For Time is a pace or a target rather than its cap. */
const MIN_IMPLIED_CAP_SEC = 240;
/** Fewer intervals than this over several stations probably count circuits. */
const MIN_CIRCUIT_SEC = 480;

/** Removes and returns the duration that all of `lines` share. */
function takeSharedDuration(lines: LineDraft[]): number | undefined {
  const durationSec = lines[0]?.durationSec;
  if (lines.some((line) => line.durationSec !== durationSec)) return undefined;
  for (const line of lines) line.durationSec = undefined;
  return durationSec;
}

const resolveRounds: TimingResolver = ({ values, section, entries }) => {
  const { rounds, restSec, totalSec = 0 } = values;
  const isMaxLift = entries.some(({ tokens }) => includesTag(tokens, 'repMax', 'find'));
  const impliedCapSec = totalSec >= MIN_IMPLIED_CAP_SEC ? totalSec : undefined;
  const timeCapSec = values.timeCapSec ?? impliedCapSec ?? (isMaxLift ? section.durationSec : undefined);
  return {
    settings: { rounds, restSec, timeCapSec },
    usedNames: [
      'rounds',
      'restSec',
      'timeCapSec',
      ...(timeCapSec === totalSec ? (['totalSec'] as const) : []),
    ],
    isDoubtful: Boolean(rounds && rounds > 1 && values.repScheme && rounds !== values.repScheme.length),
  };
};

const resolveAmrap: TimingResolver = ({ values, section }, lines) => {
  const { rounds, restSec, totalSec } = values;
  const timeCapSec =
    totalSec ??
    values.timeCapSec ??
    (lines.length === 1 ? takeSharedDuration(lines) : undefined) ??
    section.durationSec;
  return {
    settings: rounds ? { timeCapSec, repeatCount: rounds, repeatRestSec: restSec } : { timeCapSec, restSec },
    usedNames: [
      'rounds',
      'restSec',
      'totalSec',
      ...(timeCapSec === values.timeCapSec ? (['timeCapSec'] as const) : []),
    ],
    isDoubtful: !timeCapSec,
  };
};

const resolveEmom: TimingResolver = ({ values, section, slotCount, hints, notes }, lines) => {
  const { intervalSec, rounds: cycleCount, repScheme, timeCapSec } = values;
  const workSec = intervalSec ?? EMOM_INTERVAL_SEC;
  const usedNames: Timing['usedNames'] = ['intervalSec', 'rounds', 'totalSec'];
  if (hints.has('deathBy')) {
    // The reps of the first interval are also the increment; the rest of the text only explains the rule.
    const repIncrement = values.repIncrement ?? lines[0]?.reps ?? 1;
    for (const line of lines) if (line.reps === repIncrement) line.reps = undefined;
    for (const { tokens } of notes) consumeTokens(tokens);
    return { settings: { workSec, timeCapSec, repIncrement }, usedNames: ['intervalSec', 'timeCapSec'] };
  }
  const workloadSec = lines.reduce(
    (total, line) => total + (line.isMaxEffort ? 0 : estimateLineSec(line)),
    0,
  );
  const isAlternating = hints.has('alternate') || (!intervalSec && workloadSec > MAX_MINUTE_WORKLOAD_SEC);
  const totalSec = values.totalSec ?? (cycleCount ? undefined : section.durationSec);
  if (totalSec) {
    const rounds = Math.floor(totalSec / workSec);
    const cycleLength = rounds / (cycleCount ?? rounds);
    const isRotating = isAlternating || (cycleLength > 1 && cycleLength === lines.length);
    const isConsistent =
      totalSec % workSec === 0 && (cycleLength === 1 || cycleLength === (slotCount || lines.length));
    return { settings: { rounds, workSec }, usedNames, isRotating, isDoubtful: !isConsistent };
  }
  // "EMOM x 5 rounds" over three minutes counts cycles; "EMOM x 15" counts intervals.
  const countsCycles =
    cycleCount && slotCount > 1 && (!intervalSec || cycleCount % slotCount !== 0 || cycleCount === slotCount);
  const rounds = countsCycles ? cycleCount * slotCount : cycleCount;
  return {
    settings: { rounds, workSec },
    usedNames,
    isRotating: isAlternating,
    isDoubtful: !rounds && !repScheme,
  };
};

function resolveWorkRest(
  { values, slotCount, hints }: Block,
  lines: LineDraft[],
  defaults?: typeof TABATA,
): Timing {
  // In "10 rounds: 30 s, rest 30 s", the duration is that of a round.
  const roundSec = values.rounds && !values.workSec && !defaults ? values.totalSec : undefined;
  const workSec =
    values.workSec ??
    defaults?.workSec ??
    roundSec ??
    (lines.length === 1 ? takeSharedDuration(lines) : undefined);
  const restSec = values.restSec ?? defaults?.restSec;
  if (!workSec)
    return {
      settings: { rounds: values.rounds, restSec, timeCapSec: values.timeCapSec },
      usedNames: ['rounds', 'restSec', 'timeCapSec'],
    };

  const cycleSec = workSec + (restSec ?? 0);
  const isRotating =
    hints.has('alternate') || lines.every((line) => line.durationSec === workSec || !hasLineQuantity(line));
  const stationCount = slotCount || (isRotating ? lines.length : 1);
  const totalCount = values.totalSec && !roundSec ? values.totalSec / cycleSec : undefined;
  const writtenCount = values.rounds ?? 0;
  const countsCircuits =
    !totalCount &&
    !defaults &&
    !hints.has('intervals') &&
    writtenCount < 2 * stationCount &&
    stationCount > 1 &&
    writtenCount * cycleSec < MIN_CIRCUIT_SEC;
  const rounds = totalCount ?? (writtenCount * (countsCircuits ? stationCount : 1) || defaults?.rounds);
  return {
    settings: { rounds, workSec, restSec },
    usedNames: ['rounds', 'workSec', 'restSec', 'totalSec'],
    isRotating,
    isDoubtful:
      !rounds ||
      countsCircuits ||
      rounds % (writtenCount || 1) !== 0 ||
      (defaults !== undefined && rounds < 4),
  };
}

const TIMING_RESOLVERS: Partial<Record<WorkoutFormat, TimingResolver>> = {
  amrap: resolveAmrap,
  emom: resolveEmom,
  tabata: (block, lines) => resolveWorkRest(block, lines, TABATA),
  intervals: resolveWorkRest,
};

/** Returns the settings that the block's values mean in `format`, and assigns each line its interval. */
export function resolveSettings(
  block: Block,
  format: WorkoutFormat,
  sourcedLines: readonly SourcedLine[],
): PartSettings {
  const lines = sourcedLines.map(({ line }) => line);
  const { settings, usedNames, isDoubtful, isRotating } = (TIMING_RESOLVERS[format] ?? resolveRounds)(
    block,
    lines,
  );
  const acceptedNames = [...usedNames, 'format', 'repScheme', 'repIncrement'];
  for (const { values, tokens } of block.directives) {
    const names = listValueNames(values);
    if (names.every((name) => acceptedNames.includes(name))) consumeTokens(tokens);
    const hasSeveralDurations = tokens.some(
      (token) => token.tag === 'time' && (token.values.length > 2 || getValue(token, 1) < getValue(token)),
    );
    if ((isDoubtful && names.length > 0) || hasSeveralDurations) flagTokens(tokens);
    const isRange = tokens.some((token) => token.separator === '-' && token.tag !== 'scheme');
    const dividesInterval =
      format === 'emom' &&
      (block.values.workSec ?? 0) + (block.values.restSec ?? 0) === settings.workSec &&
      (values.workSec ?? values.restSec);
    if (isRange || dividesInterval) block.notes.push({ kind: dividesInterval ? 'note' : 'text', tokens });
  }
  if (isDoubtful && block.directives.length === 0) flagTokens(block.entries[0]?.tokens ?? []);
  if (settings.workSec && lines.length > 1) {
    sourcedLines.forEach(({ line, entry }, index) => {
      const fillsInterval =
        isRotating && (block.slotCount === 0 || (line.durationSec === settings.workSec && format !== 'emom'));
      line.intervalIndex = fillsInterval ? index : entry.slotIndex;
    });
  }
  const { repScheme, repIncrement } = block.values;
  return { repScheme, repIncrement, ...settings };
}
