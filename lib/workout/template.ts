import type { Language, LocalizedText } from '@/lib/text/language';

import { formatLineName } from './format-line';
import type { LineDraft, PartDraft } from './schema';

// A template is a prescription with its text in every language. Bundled and generated workouts start as one.

export type LineTemplate = Omit<LineDraft, 'rawName' | 'note'> & { note?: LocalizedText };

export type PartTemplate = Omit<PartDraft, 'label' | 'note' | 'lines'> & {
  label?: LocalizedText;
  note?: LocalizedText;
  lines: LineTemplate[];
};

export function localizePart({ label, note, lines, ...part }: PartTemplate, language: Language): PartDraft {
  return {
    ...part,
    label: label?.[language] ?? '',
    ...(note && { note: note[language] }),
    lines: lines.map(({ note: lineNote, ...line }) => ({
      ...line,
      rawName: formatLineName({ ...line, rawName: '' }, language),
      ...(lineNote && { note: lineNote[language] }),
    })),
  };
}
