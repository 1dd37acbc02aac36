import { WORKOUT_LIMITS, type PartDraft, type PartSettings, type WorkoutFormat } from './schema';
import { DEFAULT_SET_REST_SEC, TABATA_DEFAULTS } from './timing-defaults';

export type SettingName = keyof PartSettings;

/** The settings that define each format. */
export const FORMAT_SETTING_NAMES: Record<WorkoutFormat, readonly SettingName[]> = {
  forTime: ['rounds', 'repScheme', 'timeCapSec'],
  amrap: ['timeCapSec'],
  emom: ['rounds', 'workSec'],
  tabata: ['rounds', 'workSec', 'restSec'],
  intervals: ['rounds', 'workSec', 'restSec'],
  strength: ['rounds', 'repScheme', 'restSec'],
  hyrox: ['rounds', 'timeCapSec'],
  free: [],
};

/** Returns the settings that any format can add. The rest of an EMOM is the remainder of its interval. */
export function getOptionalSettingNames(format: WorkoutFormat): SettingName[] {
  const names: SettingName[] = ['repScheme', 'repIncrement', 'timeCapSec', 'repeatCount', 'repeatRestSec'];
  return format === 'emom' ? names : ['restSec', ...names];
}

/** Returns the prescribed duration of one repetition of a part, or undefined when it is open-ended. */
export function getPrescribedDuration({ timeCapSec, workSec, restSec = 0, rounds = 1 }: PartSettings) {
  return timeCapSec ?? (workSec && rounds * (workSec + restSec));
}

function convertTiming(settings: PartSettings, format: WorkoutFormat): PartSettings {
  const { timeCapSec, workSec, restSec, repScheme } = settings;
  const durationSec = Math.min(getPrescribedDuration(settings) ?? 600, WORKOUT_LIMITS.durationSec);
  // A count of timed intervals is not a count of rounds or sets.
  const rounds = workSec ? undefined : settings.rounds;
  const setCount = rounds ?? repScheme?.length ?? 5;
  switch (format) {
    case 'forTime':
    case 'hyrox':
      return { rounds, timeCapSec };
    case 'amrap':
      return { timeCapSec: durationSec };
    case 'emom':
      return { rounds: Math.min(Math.ceil(durationSec / 60), WORKOUT_LIMITS.rounds), workSec: 60 };
    case 'tabata':
      return TABATA_DEFAULTS;
    case 'intervals':
      return { rounds: settings.rounds ?? setCount, workSec: workSec ?? 40, restSec: restSec ?? 20 };
    case 'strength':
      return { rounds: setCount, restSec: DEFAULT_SET_REST_SEC };
    case 'free':
      return {};
  }
}

/** Returns settings with which `format` can be timed, keeping the duration, rounds and reps that carry over. */
export function convertSettings(settings: PartSettings, format: WorkoutFormat): PartSettings {
  const { repScheme, repIncrement, repeatCount, repeatRestSec } = settings;
  return { repScheme, repIncrement, repeatCount, repeatRestSec, ...convertTiming(settings, format) };
}

/** Returns what the timer lacks to run `part` as prescribed. */
export function findTimingProblem({ format, settings }: PartDraft) {
  const { timeCapSec, workSec, rounds, repScheme } = settings;
  if (format === 'amrap' && !(timeCapSec ?? workSec)) return 'missingDuration';
  if (format === 'intervals' && workSec && !(rounds ?? repScheme ?? timeCapSec)) return 'missingRounds';
  return undefined;
}
