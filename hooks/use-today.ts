import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { getLocalDate } from '@/lib/dates/local-date';

import { useForegroundEffect } from './use-foreground-effect';

/** Returns the start of the current local `unit` in epoch ms, refreshed at its end and on foreground. */
export function useCurrentPeriodStart(unit: 'day' | 'minute'): number {
  const [startMs, setStartMs] = useState(() => dayjs().startOf(unit).valueOf());
  useForegroundEffect(() => setStartMs(dayjs().startOf(unit).valueOf()));
  useEffect(() => {
    // The extra 500 ms prevent a timer that fires early from reading the same period again.
    const delayMs = dayjs().endOf(unit).diff() + 500;
    const timeoutId = setTimeout(() => setStartMs(dayjs().startOf(unit).valueOf()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [unit, startMs]);
  return startMs;
}

/** Returns the local calendar date as `YYYY-MM-DD`. */
export function useToday(): string {
  return getLocalDate(useCurrentPeriodStart('day'));
}
