import type { Language } from '@/lib/text/language';
import { formatLine } from '@/lib/workout/format-line';
import { formatPartSettings } from '@/lib/workout/format-part';
import { localizeWorkout, type WorkoutTemplate } from '@/lib/workout/template';

/** Formats the prescription without its loads, such as `21-15-9 · Thruster, Pull-up`. */
export function formatPrescription(template: WorkoutTemplate, language: Language): string {
  return localizeWorkout(template, language)
    .parts.flatMap((part) => [
      formatPartSettings(part, language),
      part.lines.map((line) => formatLine(line, language)).join(', '),
    ])
    .filter(Boolean)
    .join(' · ');
}
