import { z } from 'zod';

import { LOAD_UNITS } from '@/lib/units/load';

export const WORKOUT_FORMATS = [
  'forTime',
  'amrap',
  'emom',
  'tabata',
  'intervals',
  'strength',
  'hyrox',
  'free',
] as const;
export const LINE_TYPES = ['work', 'rest', 'buyIn', 'cashOut'] as const;

/** Inclusive upper bounds shared by the API, the editor, share links and storage. */
export const WORKOUT_LIMITS = {
  titleLength: 120,
  nameLength: 200,
  noteLength: 1000,
  textLength: 4000,
  partCount: 12,
  lineCount: 60,
  rounds: 200,
  reps: 10_000,
  calories: 5000,
  distanceM: 100_000,
  durationSec: 6 * 3600,
  loadKg: 600,
  loadPercent: 200,
};

const createCountSchema = (max: number) => z.int().min(1).max(max);
const roundsSchema = createCountSchema(WORKOUT_LIMITS.rounds);
const repsSchema = createCountSchema(WORKOUT_LIMITS.reps);
const durationSchema = createCountSchema(WORKOUT_LIMITS.durationSec);
const restSchema = z.int().min(0).max(WORKOUT_LIMITS.durationSec);
const indexSchema = z.int().min(0).max(WORKOUT_LIMITS.rounds);
const loadSchema = z.number().positive().max(WORKOUT_LIMITS.loadKg);
const percentSchema = z.number().positive().max(WORKOUT_LIMITS.loadPercent);
const repSchemeSchema = z.array(repsSchema).min(1).max(WORKOUT_LIMITS.rounds);
const noteSchema = z.string().max(WORKOUT_LIMITS.noteLength);
const textSchema = z.string().max(WORKOUT_LIMITS.textLength);

// A draft is a prescription without identity. Parser, generator, editor, bundled content and share links
// produce drafts; `createWorkout` adds the ids.

export const lineDraftSchema = z.object({
  /** Undefined for a rest line and for a movement that the dictionary lacks. */
  movementId: z.string().max(WORKOUT_LIMITS.nameLength).optional(),
  /** The coach's words for the movement. */
  rawName: z.string().max(WORKOUT_LIMITS.nameLength),
  /** Undefined means `work`. */
  lineType: z.enum(LINE_TYPES).optional(),
  reps: repsSchema.optional(),
  distanceM: createCountSchema(WORKOUT_LIMITS.distanceM).optional(),
  calories: createCountSchema(WORKOUT_LIMITS.calories).optional(),
  durationSec: durationSchema.optional(),
  /** The lower value of a reps, calories or distance pair. */
  alternateQuantity: createCountSchema(WORKOUT_LIMITS.distanceM).optional(),
  isMaxEffort: z.boolean().optional(),
  /** Overrides the part's `repScheme` for this line. */
  repScheme: repSchemeSchema.optional(),
  /** The heavier load of a pair, per implement, converted without rounding. */
  loadKg: loadSchema.optional(),
  /** The lighter load of a pair. */
  alternateLoadKg: loadSchema.optional(),
  /** The athlete's own load. While it is undefined, the scaled load is derived from the profile. */
  scaledLoadKg: loadSchema.optional(),
  /** The unit in which the load was written. */
  loadUnit: z.enum(LOAD_UNITS).optional(),
  loadPercent: percentSchema.optional(),
  setPrescriptions: z
    .array(z.object({ loadKg: loadSchema.optional(), loadPercent: percentSchema.optional() }))
    .max(WORKOUT_LIMITS.rounds)
    .optional(),
  implementCount: createCountSchema(2).optional(),
  /** Zero-based slot of an alternating EMOM; lines with the same index share an interval. */
  intervalIndex: indexSchema.optional(),
  /** Consecutive lines with the same index form an inner block that repeats `groupRoundCount` times. */
  groupIndex: indexSchema.optional(),
  groupRoundCount: roundsSchema.optional(),
  note: noteSchema.optional(),
});

const partSettingsSchema = z.object({
  timeCapSec: durationSchema.optional(),
  /** Rounds, strength sets, or the total number of EMOM intervals. */
  rounds: roundsSchema.optional(),
  /** The work duration; for an EMOM, the interval length. */
  workSec: durationSchema.optional(),
  /** The rest between rounds, sets or intervals. */
  restSec: restSchema.optional(),
  repScheme: repSchemeSchema.optional(),
  /** Reps added per round in an open ladder or a death by. */
  repIncrement: repsSchema.optional(),
  /** Repetitions of the whole part, as in 3 x AMRAP 4, with `repeatRestSec` between them. */
  repeatCount: roundsSchema.optional(),
  repeatRestSec: restSchema.optional(),
});

export const partDraftSchema = z.object({
  /** The section heading; empty when the part has none. */
  label: z.string().max(WORKOUT_LIMITS.titleLength),
  format: z.enum(WORKOUT_FORMATS),
  settings: partSettingsSchema,
  note: noteSchema.optional(),
  /** Marks race standards, which are never scaled. */
  isLoadFixed: z.boolean().optional(),
  lines: z.array(lineDraftSchema).max(WORKOUT_LIMITS.lineCount),
});

export const workoutDraftSchema = z.object({
  title: z.string().min(1).max(WORKOUT_LIMITS.titleLength),
  parts: z.array(partDraftSchema).min(1).max(WORKOUT_LIMITS.partCount),
  /** Text that may be a prescription and was not understood. */
  unparsedLines: z.array(textSchema).max(WORKOUT_LIMITS.textLength).optional(),
  coachWarmup: textSchema.optional(),
});

const movementLineSchema = lineDraftSchema.extend({ id: z.uuid(), partId: z.uuid(), order: indexSchema });

const workoutPartSchema = partDraftSchema.extend({
  id: z.uuid(),
  workoutId: z.uuid(),
  order: indexSchema,
  lines: z.array(movementLineSchema).max(WORKOUT_LIMITS.lineCount),
});

export const workoutSchema = workoutDraftSchema.extend({
  id: z.uuid(),
  source: z.enum(['photo', 'text', 'generated', 'shared', 'daily', 'free']),
  format: z.enum(WORKOUT_FORMATS),
  ...partSettingsSchema.pick({ timeCapSec: true, rounds: true, workSec: true, restSec: true }).shape,
  rawText: textSchema.optional(),
  /** Relative to the document directory. */
  imagePath: z.string().optional(),
  createdAt: z.iso.datetime(),
  /** Identifies the origin of an imported or bundled workout, so that it is stored once. */
  sharedId: z.string().optional(),
  parts: z.array(workoutPartSchema).min(1).max(WORKOUT_LIMITS.partCount),
});

export type LineDraft = z.infer<typeof lineDraftSchema>;
export type PartSettings = z.infer<typeof partSettingsSchema>;
export type PartDraft = z.infer<typeof partDraftSchema>;
export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;
export type WorkoutPart = z.infer<typeof workoutPartSchema>;
export type Workout = z.infer<typeof workoutSchema>;
export type WorkoutFormat = Workout['format'];
