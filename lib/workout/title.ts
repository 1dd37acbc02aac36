import { MONTH_WORDS, WEEKDAY_WORDS } from '@/lib/text/calendar-words';
import { LANGUAGES, type Language } from '@/lib/text/language';
import { normalizeText } from '@/lib/text/normalize-text';
import { splitList } from '@/lib/text/split-list';

import { formatLineName } from './format-line';
import { getFormatName } from './format-part';
import { isWorkLine } from './line-type';
import { getMainPart } from './main-part';
import { WORKOUT_LIMITS, type PartDraft, type WorkoutDraft } from './schema';

const TITLE_MOVEMENT_COUNT = 3;
const GENERIC_WORDS = new Set(
  splitList(`${WEEKDAY_WORDS}, ${MONTH_WORDS}, wod, workout, metcon, training, class, session, daily, day, week,
    today, tomorrow, of, the, for, s, st, nd, rd, th, w, am, pm, entrenamiento, entreno, rutina, clase, sesion, dia,
    semana, hoy, manana, de, del, el, la, para`),
);

/** Returns the deterministic title of an unnamed workout: the main part's format and first movements. */
export function deriveTitle(parts: readonly PartDraft[], language: Language): string {
  const { format, lines } = getMainPart(parts);
  const workLines = lines.filter(isWorkLine);
  const names = [...new Set(workLines.map((line) => formatLineName(line, language)))];
  const omittedCount = names.length - TITLE_MOVEMENT_COUNT;
  const movementList =
    names.slice(0, TITLE_MOVEMENT_COUNT).join(', ') + (omittedCount > 0 ? ` +${omittedCount}` : '');
  return [getFormatName(format, language), movementList]
    .filter(Boolean)
    .join(': ')
    .slice(0, WORKOUT_LIMITS.titleLength);
}

export function isTitleDerived({ title, parts }: WorkoutDraft): boolean {
  return LANGUAGES.some((language) => title === deriveTitle(parts, language));
}

/** Returns `writtenTitle`, or a title derived from `parts` when it holds only "WOD", a weekday or a date. */
export function resolveTitle(
  writtenTitle: string | undefined,
  parts: readonly PartDraft[],
  language: Language,
): string {
  if (!writtenTitle) return deriveTitle(parts, language);
  const title = writtenTitle.replace(/\s+/g, ' ').trim();
  const words = normalizeText(title).match(/[a-z]+/g) ?? [];
  const isOpenWorkoutNumber = /^\d\d\.[1-6]$/.test(title);
  return isOpenWorkoutNumber || words.some((word) => !GENERIC_WORDS.has(word))
    ? title.slice(0, WORKOUT_LIMITS.titleLength)
    : deriveTitle(parts, language);
}
