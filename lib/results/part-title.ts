import { LANGUAGES, type Language } from '@/lib/text/language';
import { formatPartSettings, getFormatName } from '@/lib/workout/format-part';
import type { PartDraft, WorkoutDraft } from '@/lib/workout/schema';
import { deriveTitle, isTitleDerived } from '@/lib/workout/title';

/** A label such as `A` or `B2` does not describe its part. */
const MAX_LIST_MARKER_LENGTH = 2;

/**
 * Returns the title under which `part` is logged. A derived workout title describes only the main part, so each
 * part then derives its own, in the same language. `preferredLanguage` decides when both languages match.
 */
export function getPartTitle(
  { title, parts }: WorkoutDraft,
  part: PartDraft,
  preferredLanguage?: Language,
): string {
  const titleLanguage = [preferredLanguage, ...LANGUAGES].find(
    (language) => language && title === deriveTitle(parts, language),
  );
  return titleLanguage ? deriveTitle([part], titleLanguage) : title;
}

/** Returns `title`, or the label or format of `part` when `title` only lists its movements. */
export function getShortTitle(title: string, part: PartDraft, language: Language): string {
  if (!isTitleDerived({ title, parts: [part] })) return title;
  if (part.label.length > MAX_LIST_MARKER_LENGTH) return part.label;
  return [part.label, getFormatName(part.format, language)].filter(Boolean).join(' · ');
}

/**
 * Formats the label, format and settings of a part, such as `Metcon · AMRAP · 12:00`, for display below `title`.
 * A format that `title` or the label already names is omitted, except before the bare duration of an AMRAP or EMOM.
 */
export function describePart(part: PartDraft, title: string, language: Language): string {
  const formatName = getFormatName(part.format, language);
  const label = part.label === formatName ? '' : part.label;
  const isFormatNamed = `${title} ${label}`.toLowerCase().includes(formatName.toLowerCase());
  return [
    label,
    (!isFormatNamed || part.format === 'amrap' || part.format === 'emom') && formatName,
    formatPartSettings(part, language),
  ]
    .filter(Boolean)
    .join(' · ');
}
