import type { LocalizedText } from '@/lib/text/language';
import type { PartSettings } from '@/lib/workout/schema';
import type { LineTemplate, PartTemplate, WorkoutTemplate } from '@/lib/workout/template';

import { PART_LABELS } from './part-labels';

// The constructors take their arguments in whiteboard order: quantity, movement, load.

/** One line, or several lines that share an interval. */
type Slot = LineTemplate | LineTemplate[];

/** `quantity` is one value or a men's and women's pair. */
function createLineConstructor(measure: 'reps' | 'distanceM' | 'calories' | 'durationSec') {
  return (
    quantity: number | readonly [number, number],
    movementId: string,
    fields?: LineTemplate,
  ): LineTemplate => ({
    movementId,
    ...(typeof quantity === 'number'
      ? { [measure]: quantity }
      : { [measure]: quantity[0], alternateQuantity: quantity[1] }),
    ...fields,
  });
}

export const prescribeReps = createLineConstructor('reps');
export const prescribeMeters = createLineConstructor('distanceM');
export const prescribeCalories = createLineConstructor('calories');
export const prescribeSeconds = createLineConstructor('durationSec');

/** A line whose count comes from the part's `repScheme`. */
export const prescribeSchemeReps = (movementId: string, fields?: LineTemplate): LineTemplate => ({
  movementId,
  ...fields,
});
export const prescribeMaxEffort = (movementId: string, fields?: LineTemplate): LineTemplate => ({
  movementId,
  isMaxEffort: true,
  ...fields,
});
export const prescribeRest = (durationSec: number): LineTemplate => ({ lineType: 'rest', durationSec });

export const createKgLoad = (loadKg: number, alternateLoadKg: number): LineTemplate => ({
  loadKg,
  alternateLoadKg,
});
/** The load of each of two dumbbells or kettlebells. */
export const createDoubleKgLoad = (loadKg: number, alternateLoadKg: number): LineTemplate => ({
  loadKg,
  alternateLoadKg,
  implementCount: 2,
});

export const createLbLoad = (...loadsLb: [number, number]): LineTemplate => ({ loadsLb });
export const createPercentLoad = (loadPercent: number): LineTemplate => ({ loadPercent });

export const BUY_IN: LineTemplate = { lineType: 'buyIn' };
export const CASH_OUT: LineTemplate = { lineType: 'cashOut' };
export const BOX_HEIGHT: LineTemplate = { note: { es: 'Cajón de 60/50 cm', en: '24/20 in box' } };
export const ALTERNATING: LineTemplate = { note: { es: 'Alternando lados', en: 'Alternate sides' } };
export const HALF_PER_SIDE: LineTemplate = { note: { es: 'La mitad de cada lado', en: 'Half on each side' } };

function assignIntervals(slots: readonly Slot[]): LineTemplate[] {
  if (slots.length === 1) return slots.flat();
  return slots.flatMap((slot, intervalIndex) => [slot].flat().map((line) => ({ ...line, intervalIndex })));
}

function createCappedConstructor(format: 'amrap' | 'forTime' | 'hyrox') {
  return (capMinutes: number, lines: LineTemplate[], settings?: PartSettings): PartTemplate => ({
    format,
    settings: { timeCapSec: capMinutes * 60, ...settings },
    lines,
  });
}

export const createAmrap = createCappedConstructor('amrap');
export const createForTime = createCappedConstructor('forTime');
export const createHyrox = createCappedConstructor('hyrox');

export function createUncappedForTime(lines: LineTemplate[], settings: PartSettings = {}): PartTemplate {
  return { format: 'forTime', settings, lines };
}

/** `rounds` counts intervals, which rotate through `slots`. */
export function createEmom(rounds: number, slots: readonly Slot[], workSec = 60): PartTemplate {
  return { format: 'emom', settings: { rounds, workSec }, lines: assignIntervals(slots) };
}

/** `rounds` counts intervals, which rotate through `slots`. */
export function createIntervals(
  rounds: number,
  [workSec, restSec]: readonly [number, number],
  slots: readonly Slot[],
): PartTemplate {
  return { format: 'intervals', settings: { rounds, workSec, restSec }, lines: assignIntervals(slots) };
}

export function createTabata(rounds: number, slots: readonly Slot[]): PartTemplate {
  return { ...createIntervals(rounds, [20, 10], slots), format: 'tabata' };
}

export function createStrength(rounds: number, restSec: number, lines: LineTemplate[]): PartTemplate {
  return { format: 'strength', settings: { rounds, restSec }, lines };
}

export function addNote(part: PartTemplate, note: LocalizedText): PartTemplate {
  return { ...part, note };
}

export function defineWorkout(title: string, part: PartTemplate, note?: LocalizedText): WorkoutTemplate {
  return { title, parts: [{ ...part, note }] };
}

/** A class of two parts; `note` belongs to `metcon`. */
export function defineClass(
  title: string,
  strengthPart: PartTemplate,
  metcon: PartTemplate,
  note: LocalizedText,
): WorkoutTemplate {
  return {
    title,
    parts: [
      { ...strengthPart, label: PART_LABELS.strength },
      { ...metcon, label: PART_LABELS.metcon, note },
    ],
  };
}
