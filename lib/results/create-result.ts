import { getLocalDate } from '@/lib/dates/local-date';
import type { ProfileValues } from '@/lib/profile/schema';

import { hasRxLoads } from './prescription';
import { resultSchema, type Result } from './schema';

type RecordedAttempt = Omit<Result, 'date' | 'localDate' | 'rx' | 'notes'>;

/** Returns the result that the entry form starts from, for a part that ended at the ISO instant `finishedAt`. */
export function createDefaultResult(
  attempt: RecordedAttempt,
  finishedAt: string,
  profile: ProfileValues,
): Result {
  return resultSchema.parse({
    ...attempt,
    date: finishedAt,
    localDate: getLocalDate(finishedAt),
    rx: hasRxLoads(attempt.partSnapshot, profile),
    notes: '',
  });
}
