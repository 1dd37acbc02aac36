import { useTranslation } from 'react-i18next';

import { formatDate, getEpochDay } from '@/lib/dates/local-date';

import { useLanguage } from './use-language';
import { useToday } from './use-today';

const STYLES_WITH_YEAR = { short: 'medium', weekday: 'long' } as const;

/** Returns a formatter of local dates: "Today", "Yesterday", or the date, with its year when that is not the current one. */
export function useDateLabel(style: keyof typeof STYLES_WITH_YEAR) {
  const { t } = useTranslation('history');
  const language = useLanguage();
  const today = useToday();
  return (localDate: string): string => {
    const ageDays = getEpochDay(today) - getEpochDay(localDate);
    if (ageDays === 0) return t('today');
    if (ageDays === 1) return t('yesterday');
    const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
    return formatDate(localDate, isCurrentYear ? style : STYLES_WITH_YEAR[style], language);
  };
}
