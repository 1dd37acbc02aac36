import type { Language } from '@/lib/text/language';
import { formatLine } from '@/lib/workout/format-line';
import { formatPartSettings } from '@/lib/workout/format-part';
import type { PartDraft, WorkoutDraft } from '@/lib/workout/schema';

/** Lists the lines of `part`. A strength line starts with its sets, as in `5 × 3 Deadlifts`. */
function formatLines({ format, settings, lines }: PartDraft, language: Language): string {
  const setPrefix = format === 'strength' && settings.rounds ? `${settings.rounds} × ` : '';
  return lines
    .map((line) => (line.reps ? setPrefix : '') + formatLine(line, language, settings.repScheme))
    .join(', ');
}

/**
 * Summarizes a workout without its loads and total duration, such as `21-15-9 · Thrusters, Pull-ups`. Strength parts
 * and workouts of several parts omit their settings. A non-breaking space keeps each number with the word after it.
 */
export function formatPrescription({ parts }: WorkoutDraft, language: Language): string {
  return parts
    .flatMap((part) => [
      parts.length === 1 &&
        part.format !== 'strength' &&
        formatPartSettings(part, language, { hasTotalDuration: false }),
      formatLines(part, language),
    ])
    .filter(Boolean)
    .join(' · ')
    .replace(/^./, (initial) => initial.toUpperCase())
    .replace(/(\d) /g, '$1\u00A0');
}
