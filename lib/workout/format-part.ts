import type { Language, LocalizedText } from '@/lib/text/language';
import { formatDuration } from '@/lib/units/duration';

import type { PartDraft, WorkoutFormat, WorkoutPart } from './schema';
import { TABATA_DEFAULTS } from './timing-defaults';

// Workout notation is localized here, not in locales/, because the API also writes titles with it.
const FORMAT_NAMES: Record<WorkoutFormat, LocalizedText> = {
  forTime: { es: 'Por tiempo', en: 'For Time' },
  amrap: { es: 'AMRAP', en: 'AMRAP' },
  emom: { es: 'EMOM', en: 'EMOM' },
  tabata: { es: 'Tabata', en: 'Tabata' },
  intervals: { es: 'Intervalos', en: 'Intervals' },
  strength: { es: 'Fuerza', en: 'Strength' },
  hyrox: { es: 'Hyrox', en: 'Hyrox' },
  free: { es: 'Libre', en: 'Free' },
};

const TERMS = {
  es: {
    round: 'ronda',
    set: 'serie',
    every: 'cada',
    work: 'trabajo',
    rest: 'descanso',
    perRound: 'por ronda',
    untilFailure: 'hasta fallar',
    blocks: 'bloques',
    betweenBlocks: 'entre bloques',
  },
  en: {
    round: 'round',
    set: 'set',
    every: 'every',
    work: 'work',
    rest: 'rest',
    perRound: 'per round',
    untilFailure: 'until failure',
    blocks: 'blocks',
    betweenBlocks: 'between blocks',
  },
};

export function getFormatName(format: WorkoutFormat, language: Language): string {
  return FORMAT_NAMES[format][language];
}

/** Formats a name such as `2. Metcon` or `2. AMRAP`. A label with its own letter, such as `B`, gets no number. */
export function formatPartName({ order, label, format }: WorkoutPart, language: Language): string {
  if (/^[A-Z]\d?($| ·|\))/.test(label)) return label;
  return `${order + 1}. ${label || getFormatName(format, language)}`;
}

/** Formats the part's settings without its format name, such as `3 rondas · cap 15:00`. */
export function formatPartSettings(
  { format, settings }: Pick<PartDraft, 'format' | 'settings'>,
  language: Language,
  { hasTotalDuration = true } = {},
): string {
  const terms = TERMS[language];
  const defaults = format === 'tabata' ? TABATA_DEFAULTS : undefined;
  const {
    timeCapSec,
    rounds = defaults?.rounds,
    workSec = defaults?.workSec,
    restSec = defaults?.restSec,
    repScheme,
    repIncrement,
    repeatCount = 1,
    repeatRestSec,
  } = settings;
  const roundTerm = format === 'strength' ? terms.set : terms.round;
  const roundsText = rounds !== repScheme?.length && `${rounds} ${roundTerm}${rounds === 1 ? '' : 's'}`;
  return [
    hasTotalDuration && format === 'amrap' && timeCapSec && formatDuration(timeCapSec),
    // The `rounds` of an EMOM are intervals, not passes through its lines, so its total duration is shown.
    rounds &&
      (format === 'emom' && workSec ? hasTotalDuration && formatDuration(rounds * workSec) : roundsText),
    repScheme?.join('-'),
    repIncrement && `+${repIncrement} ${terms.perRound}`,
    workSec && `${format === 'emom' ? terms.every : terms.work} ${formatDuration(workSec)}`,
    format === 'emom' && !(rounds ?? timeCapSec ?? repScheme) && terms.untilFailure,
    restSec && `${terms.rest} ${formatDuration(restSec)}`,
    format !== 'amrap' && timeCapSec && `cap ${formatDuration(timeCapSec)}`,
    repeatCount > 1 && `${repeatCount} ${terms.blocks}`,
    repeatRestSec && `${formatDuration(repeatRestSec)} ${terms.betweenBlocks}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
