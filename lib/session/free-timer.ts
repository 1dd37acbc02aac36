import { z } from 'zod';

import { getLocalDate } from '@/lib/dates/local-date';
import type { PendingResult, Result } from '@/lib/results/schema';
import { buildTimeline } from '@/lib/timer/build-timeline';
import { getElapsedMs } from '@/lib/timer/timer-state';
import type { TimerState } from '@/lib/timer/types';
import { createWorkout } from '@/lib/workout/create-workout';
import { partDraftSchema, type PartSettings } from '@/lib/workout/schema';
import { TABATA_DEFAULTS } from '@/lib/workout/timing-defaults';

import type { Session } from './schema';

const MIN_SAVED_DURATION_MS = 60_000;

/** `free` is the stopwatch. */
export const FREE_TIMER_FORMATS = ['free', 'amrap', 'forTime', 'emom', 'tabata', 'intervals'] as const;

export type FreeTimerFormat = (typeof FREE_TIMER_FORMATS)[number];

/** The last settings that were started in each format. */
export const freeTimerSettingsSchema = z.partialRecord(
  z.enum(FREE_TIMER_FORMATS),
  partDraftSchema.shape.settings,
);

export type FreeTimerSettings = z.infer<typeof freeTimerSettingsSchema>;

export const DEFAULT_FREE_TIMER_SETTINGS: Record<FreeTimerFormat, PartSettings> = {
  free: {},
  amrap: { timeCapSec: 720 },
  forTime: { timeCapSec: 1200, rounds: 1 },
  emom: { rounds: 10, workSec: 60 },
  tabata: TABATA_DEFAULTS,
  intervals: { rounds: 5, workSec: 120, restSec: 60 },
};

/** The range of each adjustable value. A `cap` of 0 means no time cap. */
export const FREE_TIMER_FIELDS = {
  duration: { setting: 'timeCapSec', min: 60, max: 7200, step: 60 },
  cap: { setting: 'timeCapSec', min: 0, max: 7200, step: 60 },
  rounds: { setting: 'rounds', min: 1, max: 120, step: 1 },
  interval: { setting: 'workSec', min: 15, max: 900, step: 15 },
  work: { setting: 'workSec', min: 5, max: 3600, step: 5 },
  rest: { setting: 'restSec', min: 0, max: 1800, step: 5 },
} as const;

export type FreeTimerField = keyof typeof FREE_TIMER_FIELDS;

export const FIELDS_BY_FORMAT: Record<FreeTimerFormat, readonly FreeTimerField[]> = {
  free: [],
  amrap: ['duration'],
  forTime: ['cap', 'rounds'],
  emom: ['rounds', 'interval'],
  tabata: ['rounds', 'work', 'rest'],
  intervals: ['rounds', 'work', 'rest'],
};

/** Moves `field` one step in `direction`. Steps grow with the duration, so that long intervals take few taps. */
export function stepSetting(settings: PartSettings, field: FreeTimerField, direction: number): PartSettings {
  const { setting, step } = FREE_TIMER_FIELDS[field];
  const value = settings[setting] ?? 0;
  const durationStep = value + direction > 180 ? 30 : value + direction > 60 ? 15 : 0;
  const nextValue = value + direction * (setting === 'rounds' ? step : Math.max(step, durationStep));
  return { ...settings, [setting]: field === 'cap' && nextValue === 0 ? undefined : nextValue };
}

/** Returns 0 for a timer without a fixed end. */
export function getFreeTimerDurationSec(format: FreeTimerFormat, settings: PartSettings): number {
  return (buildTimeline({ label: '', format, settings, lines: [] }).blocks.at(-1)?.durationMs ?? 0) / 1000;
}

type FreeTimerOptions = { title: string; format: FreeTimerFormat; settings: PartSettings };

/** Returns a session that is running from `nowMs`. */
export function createFreeTimerSession(
  { title, format, settings }: FreeTimerOptions,
  nowMs: number,
  createId: () => string,
): Session {
  const draft = { title, parts: [{ label: '', format, settings, lines: [] }] };
  return {
    id: createId(),
    workout: createWorkout(draft, { source: 'free', createdAt: new Date(nowMs).toISOString() }, createId),
    warmupDrills: [],
    isFreeTimer: true,
    resultIds: [createId()],
    partIndex: 0,
    events: [{ type: 'start', atMs: nowMs, partIndex: 0 }],
  };
}

export function isLongEnoughToSave(state: TimerState): boolean {
  return getElapsedMs(state) >= MIN_SAVED_DURATION_MS;
}

export function createFreeResult({ partId, finishedAt, remindedCount, ...attempt }: PendingResult): Result {
  return { ...attempt, date: finishedAt, localDate: getLocalDate(finishedAt), rx: true, notes: '' };
}
