import { formatDuration } from '@/lib/units/duration';

/**
 * Parses a typed time to seconds, or returns NaN. Accepts `8:30`, `1:15:30`, `8.30`, `8,30`, `8 30`, `8'30"`,
 * `100'`, `45"`, the bare digits of a number pad (`830`, `11530`), and one or two digits as whole minutes.
 */
export function parseTimeText(text: string): number {
  const plainText = text
    .trim()
    .replace(/[’′]/g, "'")
    .replace(/[”″]|''/g, '"');
  if (/^\d+\s*"$/.test(plainText)) return parseInt(plainText, 10);
  if (/^(\d{1,2}|\d+\s*')$/.test(plainText)) return parseInt(plainText, 10) * 60;
  const compactText = plainText.replace(/\s*['"]$/, '').replace(/\s*[:.,'\s]\s*/g, ':');
  const match =
    /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(compactText) ??
    /^(\d{1,2})([0-5]\d)([0-5]\d)?$/.exec(compactText);
  // A mix of separators, as in the stopwatch reading `8:30.45`, is not hours, minutes and seconds.
  if (!match || (/[:']/.test(plainText) && /[.,]/.test(plainText))) return NaN;
  return match
    .slice(1)
    .filter(Boolean)
    .reduce((totalSec, component) => totalSec * 60 + Number(component), 0);
}

/** Returns valid `text` as `m:ss` or `h:mm:ss`, and any other text unchanged. */
export function normalizeTimeText(text: string): string {
  const timeSec = parseTimeText(text);
  return Number.isNaN(timeSec) ? text : formatDuration(timeSec);
}
