import type { Language, LocalizedText } from '@/lib/text/language';
import { formatLine, formatRxLoad } from '@/lib/workout/format-line';
import { formatPartSettings, getFormatName } from '@/lib/workout/format-part';
import { getLineSections } from '@/lib/workout/line-sections';
import type { LineDraft, PartDraft, WorkoutDraft } from '@/lib/workout/schema';

const WARMUP_HEADING: LocalizedText = { es: 'Calentamiento', en: 'Warm-up' };

function formatLineText(line: LineDraft, { settings }: PartDraft, language: Language): string {
  const load = formatRxLoad(line);
  return [formatLine(line, language, settings.repScheme), load && `@ ${load}`, line.note && `(${line.note})`]
    .filter(Boolean)
    .join(' ');
}

function formatPartText(part: PartDraft, language: Language): string {
  return [
    part.label,
    [getFormatName(part.format, language), formatPartSettings(part, language)].filter(Boolean).join(' · '),
    ...getLineSections(part, language).flatMap(({ heading, lines }) => [
      heading && `${heading}:`,
      ...lines.map((line) => formatLineText(line, part, language)),
    ]),
    part.note,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Formats the prescription, with Rx loads only, as a plain-text message. */
export function formatWorkoutText({ title, coachWarmup, parts }: WorkoutDraft, language: Language): string {
  return [
    title,
    coachWarmup && `${WARMUP_HEADING[language]}:\n${coachWarmup}`,
    ...parts.map((part) => formatPartText(part, language)),
  ]
    .filter(Boolean)
    .join('\n\n');
}
