import { estimateLineSec } from '@/lib/workout/estimate-duration';
import type { LineDraft, PartSettings, WorkoutFormat } from '@/lib/workout/schema';
import { DEFAULT_INTERVAL_SEC, TABATA_DEFAULTS } from '@/lib/workout/timing-defaults';

import type { Block } from '../blocks/block';
import { hasLineQuantity } from '../lines/quantities';
import type { DirectiveValues } from '../statements/statement';
import { consumeTokens, hasTag, includesTag } from '../tokenizer/token';

/** `usedNames` lists the written values that `settings` accounts for. */
type Timing = {
  settings: PartSettings;
  usedNames: (keyof DirectiveValues)[];
  isAmbiguous?: boolean;
  isRotating?: boolean;
};
type TimingResolver = (block: Block, lines: LineDraft[]) => Timing;

/** A Tabata with fewer rounds probably counts whole Tabatas. */
const MIN_TABATA_ROUNDS = 5;
const MIN_AMRAP_SEC = 20;
/** A count that would make an EMOM longer than this counts its intervals rather than its cycles. */
const MAX_CYCLES_SEC = 3600;
/** Lines that together take longer than this cannot share a minute, and so alternate. */
const MAX_MINUTE_WORKLOAD_SEC = 80;
/** A shorter duration beside a For Time is a pace or a target rather than its cap. */
const MIN_IMPLIED_CAP_SEC = 240;
/** Fewer intervals than this over several stations probably count circuits. */
const MIN_CIRCUIT_SEC = 480;

/** Removes and returns the duration that all of `lines` share. */
function extractSharedDuration(lines: LineDraft[]): number | undefined {
  const durationSec = lines[0]?.durationSec;
  if (lines.some((line) => line.durationSec !== durationSec)) return undefined;
  for (const line of lines) line.durationSec = undefined;
  return durationSec;
}

const resolveRounds: TimingResolver = ({ values, section, entries, notes }) => {
  const { rounds, restSec, totalSec = 0 } = values;
  const isMaxLift =
    entries.some(({ tokens }) => includesTag(tokens, 'repMax', 'find')) ||
    notes.some(({ tokens }) => hasTag(tokens[0], 'find'));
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
    isAmbiguous: Boolean(rounds && rounds > 1 && values.repScheme && rounds !== values.repScheme.length),
  };
};

const resolveAmrap: TimingResolver = ({ values, section, slotCount }, lines) => {
  const { rounds, restSec, totalSec } = values;
  // Numbered lines may rotate from one repetition of the AMRAP to the next.
  const mayRotate = rounds !== undefined && slotCount > 1;
  const timeCapSec =
    totalSec ??
    values.timeCapSec ??
    (lines.length === 1 ? extractSharedDuration(lines) : undefined) ??
    section.durationSec;
  return {
    settings: rounds ? { timeCapSec, repeatCount: rounds, repeatRestSec: restSec } : { timeCapSec, restSec },
    usedNames: [
      'rounds',
      'restSec',
      'totalSec',
      ...(timeCapSec === values.timeCapSec ? (['timeCapSec'] as const) : []),
    ],
    isAmbiguous:
      !timeCapSec ||
      mayRotate ||
      timeCapSec < MIN_AMRAP_SEC ||
      lines.some(({ durationSec = 0 }) => durationSec > timeCapSec),
  };
};

const resolveEmom: TimingResolver = ({ values, section, boundary, slotCount, hints, notes }, lines) => {
  const { intervalSec, rounds: cycleCount, repScheme, timeCapSec } = values;
  const workSec = intervalSec ?? DEFAULT_INTERVAL_SEC;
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
  const totalSec =
    values.totalSec ?? (cycleCount || boundary !== 'heading' ? undefined : section.durationSec);
  if (totalSec) {
    const rounds = Math.floor(totalSec / workSec);
    const cycleLength = rounds / (cycleCount ?? rounds);
    const isRotating = isAlternating || (cycleLength > 1 && cycleLength === lines.length);
    const isConsistent =
      totalSec % workSec === 0 && (cycleLength === 1 || cycleLength === (slotCount || lines.length));
    return { settings: { rounds, workSec }, usedNames, isRotating, isAmbiguous: !isConsistent };
  }
  // "EMOM x 5 rounds" over three minutes counts cycles; "EMOM x 15" counts intervals.
  const countsCycles =
    cycleCount &&
    slotCount > 1 &&
    cycleCount * slotCount * workSec <= (section.durationSec ?? MAX_CYCLES_SEC) &&
    lines.some((line) => line.movementId !== lines[0]?.movementId) &&
    (!intervalSec || cycleCount % slotCount !== 0 || cycleCount === slotCount);
  const rounds = countsCycles ? cycleCount * slotCount : cycleCount;
  return {
    settings: { rounds, workSec },
    usedNames,
    isRotating: isAlternating,
    isAmbiguous: !rounds && !repScheme,
  };
};

function resolveWorkRest(
  { values, slotCount, hints }: Block,
  lines: LineDraft[],
  defaults?: typeof TABATA_DEFAULTS,
): Timing {
  // In "10 rounds: 30 s, rest 30 s", the duration is that of a round.
  const roundSec =
    values.rounds && !values.workSec && !defaults && !lines[0]?.durationSec ? values.totalSec : undefined;
  const workSec =
    values.workSec ??
    defaults?.workSec ??
    roundSec ??
    (lines.length === 1 ? extractSharedDuration(lines) : undefined);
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
    isAmbiguous:
      !rounds ||
      countsCircuits ||
      rounds % (writtenCount || 1) !== 0 ||
      (defaults !== undefined && rounds < MIN_TABATA_ROUNDS),
  };
}

const TIMING_RESOLVERS: Partial<Record<WorkoutFormat, TimingResolver>> = {
  amrap: resolveAmrap,
  emom: resolveEmom,
  tabata: (block, lines) => resolveWorkRest(block, lines, TABATA_DEFAULTS),
  intervals: resolveWorkRest,
};

export function resolveTiming(block: Block, format: WorkoutFormat, lines: LineDraft[]): Timing {
  return (TIMING_RESOLVERS[format] ?? resolveRounds)(block, lines);
}
