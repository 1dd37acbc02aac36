import { formatLineQuantity, formatRxLoad } from '@/lib/workout/format-line';
import { workoutDraftSchema } from '@/lib/workout/schema';
import { parseWorkoutText } from '@/server/notation/parse-workout-text';

/** Parses `text`, and throws when the result is not a valid draft. */
export function parseDraft(text) {
  return workoutDraftSchema.parse(parseWorkoutText(text, 'es')?.draft);
}

function summarizeLine(line) {
  return [
    line.intervalIndex !== undefined && `#${line.intervalIndex + 1}`,
    line.groupRoundCount && `${line.groupRoundCount}x`,
    line.lineType,
    formatLineQuantity(line, 'en'),
    line.lineType !== 'rest' && (line.movementId ?? `?${line.rawName}`),
    formatRxLoad(line),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns one string per part with every field that drives the timer; it holds no note. */
export function summarizeParts({ parts }) {
  return parts.map(({ format, settings, lines }) => {
    const settingTexts = Object.entries(settings).map(([name, value]) => `${name}=${value}`);
    return `${[format, ...settingTexts.sort()].join(' ')}: ${lines.map(summarizeLine).join('; ')}`;
  });
}
