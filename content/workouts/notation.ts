import type { LocalizedText } from '@/lib/text/language';
import type { PartSettings } from '@/lib/workout/schema';
import type { LineTemplate, PartTemplate, WorkoutTemplate } from '@/lib/workout/template';

import { PART_LABELS } from './part-labels';

// Data constructors in whiteboard order, so that `amrap(12, [reps(10, 'wall-ball', kg(9, 6))])` reads as written.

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

export const reps = createLineConstructor('reps');
export const meters = createLineConstructor('distanceM');
export const calories = createLineConstructor('calories');
export const seconds = createLineConstructor('durationSec');

/** A line whose count comes from the part's `repScheme`. */
export const schemeReps = (movementId: string, fields?: LineTemplate): LineTemplate => ({
  movementId,
  ...fields,
});
export const maxEffort = (movementId: string, fields?: LineTemplate): LineTemplate => ({
  movementId,
  isMaxEffort: true,
  ...fields,
});
export const rest = (durationSec: number): LineTemplate => ({ lineType: 'rest', durationSec });

export const kg = (loadKg: number, alternateLoadKg: number): LineTemplate => ({ loadKg, alternateLoadKg });
/** The load of each of two dumbbells or kettlebells. */
export const doubleKg = (loadKg: number, alternateLoadKg: number): LineTemplate => ({
  loadKg,
  alternateLoadKg,
  implementCount: 2,
});

export const lb = (...loadsLb: [number, number]): LineTemplate => ({ loadsLb });
export const percent = (loadPercent: number): LineTemplate => ({ loadPercent });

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

export const amrap = createCappedConstructor('amrap');
export const forTime = createCappedConstructor('forTime');
export const hyrox = createCappedConstructor('hyrox');

export function uncappedForTime(lines: LineTemplate[], settings: PartSettings = {}): PartTemplate {
  return { format: 'forTime', settings, lines };
}

/** `rounds` counts intervals, which rotate through `slots`. */
export function emom(rounds: number, slots: readonly Slot[], workSec = 60): PartTemplate {
  return { format: 'emom', settings: { rounds, workSec }, lines: assignIntervals(slots) };
}

/** `rounds` counts intervals, which rotate through `slots`. */
export function intervals(
  rounds: number,
  [workSec, restSec]: readonly [number, number],
  slots: readonly Slot[],
): PartTemplate {
  return { format: 'intervals', settings: { rounds, workSec, restSec }, lines: assignIntervals(slots) };
}

export function tabata(rounds: number, slots: readonly Slot[]): PartTemplate {
  return { ...intervals(rounds, [20, 10], slots), format: 'tabata' };
}

export function strength(rounds: number, restSec: number, lines: LineTemplate[]): PartTemplate {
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
