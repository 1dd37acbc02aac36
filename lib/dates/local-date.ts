import dayjs from 'dayjs';
import 'dayjs/locale/es-mx';

import type { Language, LocalizedText } from '@/lib/text/language';
import { DAY_MS } from '@/lib/units/duration';

const DAYJS_LOCALES: LocalizedText = { es: 'es-mx', en: 'en' };

const DATE_TEMPLATES = {
  short: { es: 'D MMM', en: 'MMM D' },
  medium: { es: 'D MMM YYYY', en: 'MMM D, YYYY' },
  long: { es: 'D [de] MMMM [de] YYYY', en: 'MMMM D, YYYY' },
  weekday: { es: 'dddd D [de] MMMM', en: 'dddd, MMMM D' },
  month: { es: 'MMMM [de] YYYY', en: 'MMMM YYYY' },
} satisfies Record<string, LocalizedText>;

/** Returns the calendar date of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date | number | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Formats a local date or an ISO instant in `language`, with the first character in upper case. */
export function formatDate(date: string, style: keyof typeof DATE_TEMPLATES, language: Language): string {
  const text = dayjs(date).locale(DAYJS_LOCALES[language]).format(DATE_TEMPLATES[style][language]);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the number of days from 1970-01-01 to `localDate`, independent of the time zone. */
export function getEpochDay(localDate: string): number {
  return Date.parse(`${localDate}T00:00:00Z`) / DAY_MS;
}

export function getPreviousDate(date: string): string {
  return getLocalDate(dayjs(date).subtract(1, 'day').valueOf());
}
