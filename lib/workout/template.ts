import type { Language, LocalizedText } from '@/lib/text/language';
import { convertToKg } from '@/lib/units/load';

import { formatLineName } from './format-line';
import type { LineDraft, PartDraft, WorkoutDraft } from './schema';

// A template is a prescription with its text in every language. Bundled and generated workouts start as one.

export type LineTemplate = Omit<LineDraft, 'rawName' | 'note'> & {
  note?: LocalizedText;
  /** A men's and women's Rx pair that was published in pounds; it replaces the loads in kilograms. */
  loadsLb?: readonly [number, number];
};

export type PartTemplate = Omit<PartDraft, 'label' | 'note' | 'lines'> & {
  label?: LocalizedText;
  note?: LocalizedText;
  lines: LineTemplate[];
};

/** `title` is the same in every language, so that results under it always compete for one record. */
export type WorkoutTemplate = { title: string; parts: PartTemplate[] };

export function localizeLine({ note, loadsLb, ...line }: LineTemplate, language: Language): LineDraft {
  return {
    ...line,
    rawName: formatLineName({ ...line, rawName: '' }, language),
    ...(loadsLb && {
      loadKg: convertToKg(loadsLb[0], 'lb'),
      alternateLoadKg: convertToKg(loadsLb[1], 'lb'),
      loadUnit: 'lb',
    }),
    ...(note && { note: note[language] }),
  };
}

export function localizePart({ label, note, lines, ...part }: PartTemplate, language: Language): PartDraft {
  return {
    ...part,
    label: label?.[language] ?? '',
    ...(note && { note: note[language] }),
    lines: lines.map((line) => localizeLine(line, language)),
  };
}

export function localizeWorkout({ title, parts }: WorkoutTemplate, language: Language): WorkoutDraft {
  return { title, parts: parts.map((part) => localizePart(part, language)) };
}
