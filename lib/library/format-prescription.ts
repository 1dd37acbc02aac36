import type { Language } from '@/lib/text/language';
import { formatLine } from '@/lib/workout/format-line';
import { formatPartSettings } from '@/lib/workout/format-part';
import type { WorkoutDraft } from '@/lib/workout/schema';

/**
 * Summarizes a workout without its loads, such as `21-15-9 · Thruster, Pull-up`. A workout of several parts
 * omits their settings. A non-breaking space keeps each number with the word after it.
 */
export function formatPrescription({ parts }: WorkoutDraft, language: Language): string {
  return parts
    .flatMap((part) => [
      parts.length === 1 && formatPartSettings(part, language),
      part.lines.map((line) => formatLine(line, language)).join(', '),
    ])
    .filter(Boolean)
    .join(' · ')
    .replace(/(\d) /g, '$1\u00A0');
}
