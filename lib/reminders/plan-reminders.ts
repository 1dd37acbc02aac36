import dayjs from 'dayjs';

import type { PendingResult } from '@/lib/results/schema';

const FIRST_REMINDER_DELAY_HOURS = 2;
const MORNING_HOUR = 8;
/** A workout that ends before this hour belongs to the previous evening. */
const DAY_START_HOUR = 4;

function listReminderTimes({ finishedAt }: PendingResult): number[] {
  const finishTime = dayjs(finishedAt);
  const morning = finishTime
    .add(finishTime.hour() < DAY_START_HOUR ? 0 : 1, 'day')
    .hour(MORNING_HOUR)
    .startOf('hour');
  return [finishTime.add(FIRST_REMINDER_DELAY_HOURS, 'hour').valueOf(), morning.valueOf()];
}

/** Returns how many reminders are past. It never decreases, so a clock or time zone change repeats none. */
export function getRemindedCount(pendingResult: PendingResult, nowMs: number): number {
  const pastCount = listReminderTimes(pendingResult).filter((atMs) => atMs <= nowMs).length;
  return Math.max(pendingResult.remindedCount, pastCount);
}

export function sortByFinishTime(pendingResults: Iterable<PendingResult>): PendingResult[] {
  return [...pendingResults].sort(
    (first, second) => Date.parse(first.finishedAt) - Date.parse(second.finishedAt),
  );
}

/** Returns the future reminders: at most two per workout, for the part that finished last. */
export function planReminders(pendingResults: Iterable<PendingResult>, nowMs: number) {
  const latestByWorkoutId = new Map(
    sortByFinishTime(pendingResults).map((pending) => [pending.workoutId, pending]),
  );
  return [...latestByWorkoutId.values()].flatMap((pendingResult) =>
    listReminderTimes(pendingResult)
      .slice(getRemindedCount(pendingResult, nowMs))
      .map((atMs) => ({ pendingResult, atMs })),
  );
}
