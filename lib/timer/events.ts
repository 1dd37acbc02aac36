import { z } from 'zod';

import { WORKOUT_LIMITS } from '@/lib/workout/schema';

/** Two taps closer than this are one tap that registered twice. */
const DOUBLE_TAP_WINDOW_MS = 700;
const CLOCK_RESET_THRESHOLD_MS = 1000;

const ADVANCE_EVENT_TYPES = ['skipLeadIn', 'skip', 'completeRound', 'completeSet', 'split'] as const;

export const timerEventSchema = z.object({
  type: z.enum(['start', 'pause', 'resume', 'undo', 'finish', ...ADVANCE_EVENT_TYPES]),
  /** Epoch time. */
  atMs: z.number(),
  /** The values of a `completeSet` event. */
  reps: z.int().min(0).max(WORKOUT_LIMITS.reps).optional(),
  loadKg: z.number().min(0).max(WORKOUT_LIMITS.loadKg).optional(),
});

export type TimerEvent = z.infer<typeof timerEventSchema>;
export type TimerEventType = TimerEvent['type'];

const isAdvanceEvent = ({ type }: TimerEvent) => ADVANCE_EVENT_TYPES.some((other) => other === type);

const isUndoableEvent = (event: TimerEvent) =>
  event.type === 'finish' || (isAdvanceEvent(event) && event.type !== 'skipLeadIn');

/**
 * Returns `events` without the ones that an `undo` reverted. An undone `finish` becomes a `pause`, so that the
 * clock keeps the time that it showed.
 */
export function applyUndoEvents(events: readonly TimerEvent[]): TimerEvent[] {
  const effectiveEvents: TimerEvent[] = [];
  for (const event of events) {
    const index = event.type === 'undo' ? effectiveEvents.findLastIndex(isUndoableEvent) : -1;
    const undoneEvent = effectiveEvents[index];
    if (undoneEvent?.type === 'finish') effectiveEvents[index] = { type: 'pause', atMs: undoneEvent.atMs };
    else if (undoneEvent) effectiveEvents.splice(index, 1);
    effectiveEvents.push(event);
  }
  return effectiveEvents;
}

export function hasUndoableEvent(events: readonly TimerEvent[]): boolean {
  return applyUndoEvents(events).some(isUndoableEvent);
}

/** True when the primary button that sent `previousEvent` can change to one that sends `event`. */
function sharesButton(previousEvent: TimerEvent, event: TimerEvent): boolean {
  if (event.type === 'resume') return previousEvent.type === 'pause';
  if (event.type === 'pause') return ['resume', 'skipLeadIn', 'skip'].includes(previousEvent.type);
  return isAdvanceEvent(event) && (isAdvanceEvent(previousEvent) || previousEvent.type === 'resume');
}

export function isDoubleTap(previousEvent: TimerEvent | undefined, event: TimerEvent): boolean {
  if (!previousEvent || Math.abs(event.atMs - previousEvent.atMs) >= DOUBLE_TAP_WINDOW_MS) return false;
  return previousEvent.type === event.type || sharesButton(previousEvent, event);
}

/** Returns the events that keep a running timer's position when the system clock was set backwards. */
export function listClockResetEvents(lastSeenMs: number, nowMs: number): TimerEvent[] {
  if (nowMs >= lastSeenMs - CLOCK_RESET_THRESHOLD_MS) return [];
  return [
    { type: 'pause', atMs: lastSeenMs },
    { type: 'resume', atMs: nowMs },
  ];
}
