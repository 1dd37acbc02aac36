import dayjs from 'dayjs';

const DAYS_PER_WEEK = 7;

/** Returns the month of `localDate` as `YYYY-MM`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the weeks of `month`, Monday first. A day is a local date, or undefined outside the month. */
export function listMonthWeeks(month: string): (string | undefined)[][] {
  const firstDay = dayjs(month);
  const dayCount = firstDay.daysInMonth();
  const leadingCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : undefined;
    }),
  );
}
