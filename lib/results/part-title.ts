import { LANGUAGES, type Language } from '@/lib/text/language';
import { isTitleDerived } from '@/lib/workout/edit-draft';
import { deriveTitle, getFormatName } from '@/lib/workout/format-part';
import type { PartDraft, WorkoutDraft } from '@/lib/workout/schema';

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
