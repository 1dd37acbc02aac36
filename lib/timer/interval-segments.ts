import { isWorkLine } from '@/lib/workout/line-type';
import type { LineDraft, PartDraft } from '@/lib/workout/schema';
import { DEFAULT_INTERVAL_SEC, TABATA_DEFAULTS } from '@/lib/workout/timing-defaults';

import { getRoundLines, getSchemeLength } from './round-lines';
import { createRestSegment } from './round-segments';
import type { Segment } from './types';

/** Returns the lines of each alternating interval. A work line without `intervalIndex` is in every work slot. */
function listSlots({ format, lines }: PartDraft): LineDraft[][] {
  if (!lines.some(isWorkLine)) return [[]];
  const indexes = [...new Set(lines.flatMap((line) => line.intervalIndex ?? []))].sort(
    (first, second) => first - second,
  );
  if (format === 'tabata' && indexes.length === 0) return lines.filter(isWorkLine).map((line) => [line]);

  const unassignedLines = lines.filter((line) => line.intervalIndex === undefined);
  const sharedLines = unassignedLines.filter(isWorkLine);
  const slots = indexes
    .map((index) => lines.filter((line) => line.intervalIndex === index))
    .map((slot) => (slot.some(isWorkLine) ? [...sharedLines, ...slot] : slot));
  const restSlots = unassignedLines
    .filter((line) => format === 'emom' && !isWorkLine(line))
    .map((line) => [line]);
  // When only rests have a slot, the movements take the first free one.
  if (!slots.flat().some(isWorkLine)) {
    const freeIndex = indexes.findIndex((intervalIndex, index) => intervalIndex !== index);
    slots.splice(freeIndex < 0 ? slots.length : freeIndex, 0, sharedLines);
  }
  return [...slots, ...restSlots];
}

function getIntervalPlan(part: PartDraft) {
  const { format, settings } = part;
  const defaults = format === 'tabata' ? TABATA_DEFAULTS : undefined;
  const slots = listSlots(part);
  const workSec = settings.workSec ?? defaults?.workSec ?? DEFAULT_INTERVAL_SEC;
  const restLine = part.lines.find((line) => !isWorkLine(line) && line.intervalIndex === undefined);
  const restSec =
    format === 'emom' ? 0 : (settings.restSec ?? restLine?.durationSec ?? defaults?.restSec ?? 0);
  const impliedCount = settings.timeCapSec
    ? Math.ceil(settings.timeCapSec / (workSec + restSec))
    : (getSchemeLength(part) ?? Infinity) * slots.length;
  return { slots, workSec, restSec, count: settings.rounds ?? defaults?.rounds ?? impliedCount };
}

/** Returns rounds x (work + rest); Infinity when the part has no round count, as in a death by. */
export function getIntervalsDurationMs(part: PartDraft): number {
  const { count, workSec, restSec } = getIntervalPlan(part);
  return count * (workSec + restSec) * 1000;
}

/** Generates the fixed-length intervals of an EMOM, a Tabata or an intervals part. */
export function* generateIntervalSegments(part: PartDraft): Generator<Segment> {
  const { slots, workSec, restSec, count } = getIntervalPlan(part);
  // A Tabata with eight rounds per movement and no written slots completes one movement before the next.
  const isSequential =
    part.format === 'tabata' &&
    count === TABATA_DEFAULTS.rounds * slots.length &&
    part.lines.every((line) => line.intervalIndex === undefined);
  const roundsPerSlot = isSequential ? TABATA_DEFAULTS.rounds : 1;

  for (let index = 0; index < count; index++) {
    const round = { number: index + 1, count };
    const slot = slots[Math.floor(index / roundsPerSlot) % slots.length] ?? [];
    const lines = getRoundLines(
      { ...part, lines: slot.filter(isWorkLine) },
      Math.floor(index / slots.length),
    );
    if (slot.length > 0 && lines.length === 0) yield { ...createRestSegment(workSec), round };
    else yield { phase: 'work', lines, durationMs: workSec * 1000, round, isRoundEnd: true };
    if (restSec > 0) yield { ...createRestSegment(restSec), round };
  }
}
