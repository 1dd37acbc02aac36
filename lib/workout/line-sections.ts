import type { Language } from '@/lib/text/language';

import type { LineDraft, PartDraft } from './schema';
import { DEFAULT_INTERVAL_SEC } from './timing-defaults';

const TERMS = {
  es: {
    minute: 'Minuto',
    interval: 'Intervalo',
    everyInterval: 'Cada intervalo',
    rounds: 'rondas de',
    then: 'Después',
  },
  en: {
    minute: 'Minute',
    interval: 'Interval',
    everyInterval: 'Every interval',
    rounds: 'rounds of',
    then: 'Then',
  },
};

type LineSection = {
  /** Empty for the plain lines at the top of a part. */
  heading: string;
  /** The index in `part.lines` of the section's first line. */
  startIndex: number;
  lines: LineDraft[];
};

export function formatSlotName(
  intervalIndex: number,
  { format, settings }: PartDraft,
  language: Language,
): string {
  const isMinute = format === 'emom' && (settings.workSec ?? DEFAULT_INTERVAL_SEC) === 60;
  return `${TERMS[language][isMinute ? 'minute' : 'interval']} ${intervalIndex + 1}`;
}

function formatHeading(line: LineDraft, part: PartDraft, language: Language): string {
  const { lineType, intervalIndex, groupRoundCount = 1 } = line;
  if (lineType === 'buyIn') return 'Buy-in';
  if (lineType === 'cashOut') return 'Cash-out';
  const hasSlots = part.lines.some((other) => other.intervalIndex !== undefined);
  return [
    intervalIndex !== undefined
      ? formatSlotName(intervalIndex, part, language)
      : hasSlots && lineType !== 'rest' && TERMS[language].everyInterval,
    groupRoundCount > 1 && `${groupRoundCount} ${TERMS[language].rounds}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Splits the lines of `part` at each buy-in, cash-out, interval slot and block of inner rounds. */
export function getLineSections(part: PartDraft, language: Language): LineSection[] {
  const sections: LineSection[] = [];
  let previousKey: string | undefined;
  part.lines.forEach((line, startIndex) => {
    const heading = formatHeading(line, part, language);
    const key = heading && `${heading}:${line.groupIndex}`;
    if (key !== previousKey) {
      sections.push({
        heading: heading || (startIndex > 0 ? TERMS[language].then : ''),
        startIndex,
        lines: [],
      });
    }
    sections.at(-1)?.lines.push(line);
    previousKey = key;
  });
  return sections;
}
