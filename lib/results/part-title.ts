import { LANGUAGES } from '@/lib/text/language';
import { deriveTitle } from '@/lib/workout/format-part';
import type { PartDraft, WorkoutDraft } from '@/lib/workout/schema';

/**
 * Returns the title under which `part` is logged. A derived workout title describes only the main part, so each
 * part then derives its own, in the same language.
 */
export function getPartTitle({ title, parts }: WorkoutDraft, part: PartDraft): string {
  const titleLanguage = LANGUAGES.find((language) => title === deriveTitle(parts, language));
  return titleLanguage ? deriveTitle([part], titleLanguage) : title;
}
