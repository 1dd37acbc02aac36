import { DAY_MS } from '@/lib/units/duration';
import { ApiError } from '@/server/api-error';

/** Returns a function that counts one call, and throws after `callLimit` calls in the current UTC day. */
export function createDailyLimit(callLimit: number): () => void {
  let usage = { dayIndex: 0, callCount: 0 };
  return () => {
    const nowMs = Date.now();
    const dayIndex = Math.floor(nowMs / DAY_MS);
    if (dayIndex !== usage.dayIndex) usage = { dayIndex, callCount: 0 };
    if (usage.callCount >= callLimit)
      throw new ApiError(
        'daily_limit_reached',
        'The daily limit of model calls is reached',
        DAY_MS - (nowMs % DAY_MS),
      );
    usage.callCount += 1;
  };
}
