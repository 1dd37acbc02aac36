import { z } from 'zod';

import { findMovement } from '@/lib/movements/catalog';
import { createNumberFieldSchema } from '@/lib/text/decimal';
import { convertFromKg, convertToKg, LOAD_UNITS, type LoadUnit } from '@/lib/units/load';

import {
  createCountFieldSchema,
  createTextFieldSchema,
  getDurationInput,
  getNumberInput,
  positiveDurationFieldSchema,
  repSchemeFieldSchema,
} from './form-fields';
import { LINE_TYPES, WORKOUT_LIMITS, type LineDraft } from './schema';

/** The `intervalIndex` choice of a line that has no slot. */
export const NO_SLOT = -1;

const LOAD_ERROR = 'review:errors.load';

// The upper bound of a load depends on its unit, so `createLineFormSchema` checks it.
const loadFieldSchema = createNumberFieldSchema({ min: 0.01, max: Infinity, message: LOAD_ERROR });
const percentFieldSchema = createNumberFieldSchema({
  min: 0.01,
  max: WORKOUT_LIMITS.loadPercent,
  message: LOAD_ERROR,
});

const fieldsSchema = z.object({
  /** Empty for a custom name. */
  movementId: z.string(),
  rawName: createTextFieldSchema(WORKOUT_LIMITS.nameLength),
  lineType: z.enum(LINE_TYPES),
  reps: createCountFieldSchema(WORKOUT_LIMITS.reps),
  calories: createCountFieldSchema(WORKOUT_LIMITS.calories),
  distanceM: createCountFieldSchema(WORKOUT_LIMITS.distanceM),
  durationSec: positiveDurationFieldSchema,
  alternateQuantity: createCountFieldSchema(WORKOUT_LIMITS.distanceM),
  isMaxEffort: z.boolean(),
  repScheme: repSchemeFieldSchema,
  load: loadFieldSchema,
  alternateLoad: loadFieldSchema,
  ownLoad: loadFieldSchema,
  loadUnit: z.enum(LOAD_UNITS),
  loadPercent: percentFieldSchema,
  sets: z.array(z.object({ load: loadFieldSchema, loadPercent: percentFieldSchema })),
  hasTwoImplements: z.boolean(),
  intervalIndex: z.int(),
  groupRoundCount: createCountFieldSchema(WORKOUT_LIMITS.rounds),
  note: createTextFieldSchema(WORKOUT_LIMITS.noteLength),
});

export type LineFormInput = z.input<typeof fieldsSchema>;

const consistentFieldsSchema = fieldsSchema
  .refine(({ lineType, movementId, rawName }) => lineType === 'rest' || movementId || rawName, {
    path: ['rawName'],
    error: 'review:errors.movement',
  })
  .refine(
    ({ alternateQuantity, reps, calories, distanceM, repScheme }) =>
      !alternateQuantity || reps || calories || distanceM || repScheme,
    { path: ['alternateQuantity'], error: 'review:errors.alternateQuantity' },
  );

/** Resets the fields that the editor hides for a rest line, so that they are neither validated nor stored. */
function resetHiddenFields(input: LineFormInput, { rawName }: LineDraft): LineFormInput {
  const { lineType, durationSec, intervalIndex, groupRoundCount, note, loadUnit } = input;
  if (lineType !== 'rest') return input;
  return {
    ...getLineFormInput({ rawName }, loadUnit),
    lineType,
    durationSec,
    intervalIndex,
    groupRoundCount,
    note,
  };
}

/** Returns the schema whose output is `line` with the form's values. `ownLoadUnit` is the athlete's unit. */
export function createLineFormSchema(line: LineDraft, ownLoadUnit: LoadUnit) {
  const inputSchema = z.custom<LineFormInput>().transform((input) => resetHiddenFields(input, line));
  return inputSchema.pipe(consistentFieldsSchema).transform((values, context): LineDraft => {
    const { load, alternateLoad, ownLoad, sets, hasTwoImplements, ...fields } = values;

    /** Keeps `storedKg` while the field still holds its display value, which may be rounded. */
    function readLoad(
      value: number | undefined,
      storedKg: number | undefined,
      path: PropertyKey[],
      unit = fields.loadUnit,
    ) {
      if (value === undefined) return undefined;
      if (storedKg !== undefined && convertFromKg(storedKg, unit) === value) return storedKg;
      const loadKg = convertToKg(value, unit);
      if (loadKg > WORKOUT_LIMITS.loadKg) context.addIssue({ code: 'custom', path, message: LOAD_ERROR });
      return loadKg;
    }

    const [loadKg, alternateLoadKg] = [
      readLoad(load, line.loadKg, ['load']),
      readLoad(alternateLoad, line.alternateLoadKg, ['alternateLoad']),
    ]
      .filter((value) => value !== undefined)
      .sort((first, second) => second - first);
    const setPrescriptions = sets.map((set, index) => ({
      loadKg: readLoad(set.load, line.setPrescriptions?.[index]?.loadKg, ['sets', index, 'load']),
      loadPercent: set.loadPercent,
    }));
    const hasRxLoad = loadKg !== undefined || sets.some((set) => set.load);
    return {
      ...line,
      ...fields,
      movementId: fields.lineType === 'rest' ? undefined : fields.movementId || undefined,
      rawName: fields.rawName ?? '',
      lineType: fields.lineType === 'work' ? undefined : fields.lineType,
      isMaxEffort: fields.isMaxEffort || undefined,
      loadKg,
      alternateLoadKg,
      scaledLoadKg: readLoad(ownLoad, line.scaledLoadKg, ['ownLoad'], ownLoadUnit),
      loadUnit: hasRxLoad && fields.loadUnit !== (line.loadUnit ?? 'kg') ? fields.loadUnit : line.loadUnit,
      setPrescriptions: sets.some((set) => set.load ?? set.loadPercent) ? setPrescriptions : undefined,
      implementCount: hasTwoImplements ? 2 : undefined,
      intervalIndex: fields.intervalIndex === NO_SLOT ? undefined : fields.intervalIndex,
    };
  });
}

export function getLineFormInput(line: LineDraft, ownLoadUnit: LoadUnit): LineFormInput {
  const { setPrescriptions = [] } = line;
  const hasRxLoad = [line, ...setPrescriptions].some(({ loadKg }) => loadKg);
  const loadUnit = line.loadUnit ?? (hasRxLoad ? 'kg' : ownLoadUnit);
  const getLoadInput = (loadKg: number | undefined, unit = loadUnit) =>
    getNumberInput(loadKg && convertFromKg(loadKg, unit));
  return {
    movementId: findMovement(line.movementId)?.id ?? '',
    rawName: line.rawName,
    lineType: line.lineType ?? 'work',
    reps: getNumberInput(line.reps),
    calories: getNumberInput(line.calories),
    distanceM: getNumberInput(line.distanceM),
    durationSec: getDurationInput(line.durationSec),
    alternateQuantity: getNumberInput(line.alternateQuantity),
    isMaxEffort: Boolean(line.isMaxEffort),
    repScheme: getNumberInput(line.repScheme),
    load: getLoadInput(line.loadKg),
    alternateLoad: getLoadInput(line.alternateLoadKg),
    ownLoad: getLoadInput(line.scaledLoadKg, ownLoadUnit),
    loadUnit,
    loadPercent: getNumberInput(line.loadPercent),
    sets: setPrescriptions.map((set) => ({
      load: getLoadInput(set.loadKg),
      loadPercent: getNumberInput(set.loadPercent),
    })),
    hasTwoImplements: line.implementCount === 2,
    intervalIndex: line.intervalIndex ?? NO_SLOT,
    groupRoundCount: getNumberInput(line.groupRoundCount),
    note: line.note ?? '',
  };
}

/** Returns true when a field that the editor collapses by default has a value. */
export function hasAdvancedInput(input: LineFormInput): boolean {
  const { lineType, alternateQuantity, repScheme, isMaxEffort, hasTwoImplements, sets, groupRoundCount } =
    input;
  return [
    lineType !== 'work',
    alternateQuantity,
    repScheme,
    isMaxEffort,
    hasTwoImplements,
    sets.length,
    groupRoundCount,
  ].some(Boolean);
}
