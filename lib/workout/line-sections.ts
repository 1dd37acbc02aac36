import type { Language } from '@/lib/text/language';

import type { LineDraft, PartDraft } from './schema';

const TERMS = {
  es: { minute: 'Minuto', interval: 'Intervalo', rounds: 'rondas de', then: 'Después' },
  en: { minute: 'Minute', interval: 'Interval', rounds: 'rounds of', then: 'Then' },
};

type LineSection = {
  /** Empty for the plain lines at the top of a part. */
  heading: string;
  /** The index in `part.lines` of the section's first line. */
  startIndex: number;
  lines: LineDraft[];
};

function formatHeading(line: LineDraft, { settings }: PartDraft, language: Language): string {
  if (line.lineType === 'buyIn') return 'Buy-in';
  if (line.lineType === 'cashOut') return 'Cash-out';
  const terms = TERMS[language];
  const { intervalIndex, groupRoundCount = 1 } = line;
  const { workSec = 60, restSec = 0 } = settings;
  return [
    intervalIndex !== undefined &&
      `${workSec + restSec === 60 ? terms.minute : terms.interval} ${intervalIndex + 1}`,
    groupRoundCount > 1 && `${groupRoundCount} ${terms.rounds}`,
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
