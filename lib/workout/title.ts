import { MONTH_WORDS, WEEKDAY_WORDS } from '@/lib/text/calendar-words';
import type { Language } from '@/lib/text/language';
import { normalizeText } from '@/lib/text/normalize-text';
import { splitList } from '@/lib/text/split-list';

import { deriveTitle } from './format-part';
import { WORKOUT_LIMITS, type PartDraft } from './schema';

const GENERIC_WORDS = new Set(
  splitList(`${WEEKDAY_WORDS}, ${MONTH_WORDS}, wod, workout, metcon, training, class, session, daily, day, week,
    today, tomorrow, of, the, for, s, st, nd, rd, th, w, am, pm, entrenamiento, entreno, rutina, clase, sesion, dia,
    semana, hoy, manana, de, del, el, la, para`),
);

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
