import { z } from 'zod';

import {
  createCountFieldSchema,
  createTextFieldSchema,
  durationFieldSchema,
  getDurationInput,
  getNumberInput,
  positiveDurationFieldSchema,
  repSchemeFieldSchema,
} from './form-fields';
import { convertSettings } from './part-settings';
import {
  WORKOUT_FORMATS,
  WORKOUT_LIMITS,
  type PartDraft,
  type PartSettings,
  type WorkoutFormat,
} from './schema';

const settingsFormSchema = z.object({
  rounds: createCountFieldSchema(WORKOUT_LIMITS.rounds),
  repScheme: repSchemeFieldSchema,
  workSec: positiveDurationFieldSchema,
  restSec: durationFieldSchema,
  timeCapSec: positiveDurationFieldSchema,
  repIncrement: createCountFieldSchema(WORKOUT_LIMITS.reps),
  repeatCount: createCountFieldSchema(WORKOUT_LIMITS.rounds),
  repeatRestSec: durationFieldSchema,
} satisfies Record<keyof PartSettings, z.ZodType>);

/** Every setting, in display order. */
export const SETTING_NAMES = settingsFormSchema.keyof().options;

export const partFormSchema = z.object({
  label: createTextFieldSchema(WORKOUT_LIMITS.titleLength).transform((label = '') => label),
  format: z.enum(WORKOUT_FORMATS),
  settings: settingsFormSchema,
  isLoadFixed: z.boolean().transform((isLoadFixed) => isLoadFixed || undefined),
  note: createTextFieldSchema(WORKOUT_LIMITS.noteLength),
});

export type PartFormInput = z.input<typeof partFormSchema>;
export type PartFormOutput = z.output<typeof partFormSchema>;
type SettingsInput = PartFormInput['settings'];

function getSettingsInput(settings: PartSettings): SettingsInput {
  return {
    rounds: getNumberInput(settings.rounds),
    repScheme: getNumberInput(settings.repScheme),
    workSec: getDurationInput(settings.workSec),
    restSec: getDurationInput(settings.restSec),
    timeCapSec: getDurationInput(settings.timeCapSec),
    repIncrement: getNumberInput(settings.repIncrement),
    repeatCount: getNumberInput(settings.repeatCount),
    repeatRestSec: getDurationInput(settings.repeatRestSec),
  };
}

export function getPartFormInput({
  label,
  format,
  settings,
  isLoadFixed = false,
  note = '',
}: PartDraft): PartFormInput {
  return { label, format, settings: getSettingsInput(settings), isLoadFixed, note };
}

/** Returns the settings inputs for `format`. Invalid inputs stay as typed, so that they can be corrected. */
export function convertSettingsInput(input: SettingsInput, format: WorkoutFormat): SettingsInput {
  const { data: settings } = settingsFormSchema.safeParse(input);
  return settings ? getSettingsInput(convertSettings(settings, format)) : input;
}
