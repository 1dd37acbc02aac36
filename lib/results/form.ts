import { z } from 'zod';

import { createNumberFieldSchema } from '@/lib/text/decimal';
import type { LoadUnit } from '@/lib/units/load';
import { getMaxLoad } from '@/lib/workout/max-load';
import { WORKOUT_LIMITS, type PartDraft } from '@/lib/workout/schema';

import { getRepsPerRound, getTotalRepCount, getTotalTimeCapSec } from './prescription';
import { MAX_RESULT_NOTES_LENGTH } from './schema';
import { AMRAP_ROUND_WEIGHT } from './score';
import { parseTimeText } from './time-text';

const MAX_TIME_SEC = 24 * 3600;
const MAX_ROUND_COUNT = 999;

/** Selects the score fields that the form shows. Hidden fields are neither validated nor saved. */
export type ScoreMode = 'time' | 'capped' | 'rounds' | 'load' | 'sets' | 'reps';

export type ResultFormInput = {
  mode: ScoreMode;
  time: string;
  splits: { time: string }[];
  rounds: string;
  reps: string;
  load: string;
  sets: { reps: string; load: string }[];
  rx: boolean;
  localDate: string;
  notes: string;
};

export type ResultFormOutput = z.output<ReturnType<typeof createResultFormSchema>>;

/** Returns the ways to score `part`, the default first. */
export function listScoreModes({ format, settings, lines }: PartDraft): [ScoreMode, ...ScoreMode[]] {
  switch (format) {
    case 'forTime':
      return ['time', 'capped'];
    case 'hyrox':
      return settings.timeCapSec ? ['time', 'capped'] : ['time'];
    case 'free':
      return ['time'];
    case 'amrap':
      return ['rounds'];
    case 'strength':
      return ['load', 'sets'];
    default:
      return lines.some((line) => line.loadPercent || line.setPrescriptions)
        ? ['load', 'reps']
        : ['reps', 'load'];
  }
}

/** Returns the inclusive maximum of each field; `load` is in `loadUnit`. */
export function getFieldLimits(part: PartDraft, loadUnit: LoadUnit) {
  return {
    rounds: MAX_ROUND_COUNT,
    reps: WORKOUT_LIMITS.reps,
    extraReps: Math.min(getRepsPerRound(part) ?? Infinity, AMRAP_ROUND_WEIGHT) - 1,
    cappedReps: Math.min(getTotalRepCount(part) ?? Infinity, WORKOUT_LIMITS.reps),
    load: getMaxLoad(loadUnit),
  };
}

export function sumSplits(splitsSec: readonly (number | undefined)[]): number {
  return splitsSec.reduce<number>((totalSec, splitSec) => totalSec + (splitSec ?? 0), 0);
}

const createCountSchema = (max: number, message = 'results:errors.count') =>
  createNumberFieldSchema({ min: 0, max, isInteger: true, message });

const timeSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? undefined : parseTimeText(text)))
  .refine((timeSec) => !Number.isNaN(timeSec), 'results:errors.timeFormat')
  .refine((timeSec = 1) => timeSec >= 1 && timeSec <= MAX_TIME_SEC, 'results:errors.timeRange');

function findTimeErrorKey(part: PartDraft, timeSec: number | undefined, splitsSec: (number | undefined)[]) {
  const splitTotalSec = sumSplits(splitsSec);
  const hasEverySplit = splitsSec.length > 0 && splitsSec.every(Boolean);
  if (part.format === 'free') return undefined;
  if (timeSec === undefined && !hasEverySplit) return 'results:errors.timeRequired';
  const totalSec = timeSec ?? splitTotalSec;
  if (totalSec > (getTotalTimeCapSec(part) ?? Infinity)) return 'results:errors.timeOverCap';
  // The timer rounds each split, so their sum may exceed the total by up to a second per split.
  return splitTotalSec > totalSec + splitsSec.length ? 'results:errors.timeBelowSplits' : undefined;
}

/** `latestDate` is the last local date that the form accepts. */
export function createResultFormSchema(part: PartDraft, loadUnit: LoadUnit, latestDate: string) {
  const limits = getFieldLimits(part, loadUnit);
  const repsSchema = createCountSchema(limits.reps);
  const loadSchema = createNumberFieldSchema({ min: 0, max: limits.load, message: 'results:errors.load' });
  const baseSchema = z.object({
    rx: z.boolean(),
    localDate: z.iso.date().refine((localDate) => localDate <= latestDate, 'results:errors.futureDate'),
    notes: z.string().trim().max(MAX_RESULT_NOTES_LENGTH, 'results:errors.notes'),
  });

  return z
    .custom<ResultFormInput>()
    .transform((input): unknown => input)
    .pipe(
      z.discriminatedUnion('mode', [
        baseSchema
          .extend({
            mode: z.literal('time'),
            time: timeSchema,
            splits: z.array(z.object({ time: timeSchema })),
          })
          .superRefine(({ time, splits }, context) => {
            const message = findTimeErrorKey(
              part,
              time,
              splits.map((split) => split.time),
            );
            if (message) context.addIssue({ code: 'custom', path: ['time'], message });
          }),
        baseSchema.extend({
          mode: z.literal('capped'),
          reps: createCountSchema(limits.cappedReps).refine(
            (reps) => reps !== undefined,
            'results:errors.repsRequired',
          ),
        }),
        baseSchema
          .extend({
            mode: z.literal('rounds'),
            rounds: createCountSchema(limits.rounds),
            reps: createCountSchema(limits.extraReps, 'results:errors.extraReps'),
          })
          .refine(({ rounds, reps }) => rounds !== undefined || reps !== undefined, {
            path: ['rounds'],
            message: 'results:errors.roundsRequired',
          }),
        baseSchema.extend({ mode: z.literal('load'), load: loadSchema }),
        baseSchema.extend({
          mode: z.literal('sets'),
          sets: z.array(z.object({ reps: repsSchema, load: loadSchema })),
        }),
        baseSchema.extend({ mode: z.literal('reps'), reps: repsSchema }),
      ]),
    );
}
