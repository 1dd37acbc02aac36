import { randomUUID } from 'node:crypto';

import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { createMemoryStorage } from '@/dev/memory-storage';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createFreeTimerSession } from '@/lib/session/free-timer';
import { createSession } from '@/lib/session/session';
import { deriveTitle } from '@/lib/workout/title';
import { createDatabase } from '@/storage/database';
import {
  appendSessionEvents,
  leaveFinishedPart,
  leaveSessionStep,
  recordPendingResult,
  saveFreeTimer,
  startSessionIfIdle,
  undoFinish,
} from '@/storage/session-writes';

const START_MS = Date.parse('2027-01-05T23:55:00-06:00');
const AMRAP = buildPart({ format: 'amrap', settings: { timeCapSec: 600 } });

let entries, storage, database;

const readRecords = (name) =>
  [...entries]
    .filter(([key]) => key.startsWith(`pizarron:${name}:`))
    .map(([, json]) => JSON.parse(json).data);
const readSession = () => readRecords('session')[0];
const sendEvent = (type) => appendSessionEvents(database, readSession(), [{ type, atMs: Date.now() }]);
const buildSession = (parts = [AMRAP]) =>
  createSession(buildWorkout({ parts }), DEFAULT_PROFILE_VALUES, randomUUID);

async function startFirstPart(parts) {
  await startSessionIfIdle(database, buildSession(parts));
  await leaveSessionStep(database, readSession(), Date.now());
  jest.advanceTimersByTime(70_000);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  entries = new Map();
  storage = createMemoryStorage(entries);
  database = createDatabase(storage);
});

afterEach(() => jest.useRealTimers());

test('a new session replaces one that never started, but not one in progress', async () => {
  expect(await startSessionIfIdle(database, buildSession())).toBe(true);
  expect(await startSessionIfIdle(database, buildSession())).toBe(true);
  await sendEvent('start');
  expect(await startSessionIfIdle(database, buildSession())).toBe(false);
});

test('a double tap stores one event and leaves one step', async () => {
  await startFirstPart([AMRAP, AMRAP, AMRAP]);
  await Promise.all([sendEvent('completeRound'), sendEvent('completeRound')]);
  await Promise.all([leaveSessionStep(database, readSession()), leaveSessionStep(database, readSession())]);
  expect(readSession()).toMatchObject({
    partIndex: 1,
    events: [{ type: 'start' }, { type: 'completeRound' }],
  });
});

test('a part that ended while the app was not running becomes a pending result with its true finish time', async () => {
  await startFirstPart();
  await sendEvent('completeRound');
  jest.advanceTimersByTime(86_400_000);
  await leaveFinishedPart(createDatabase(storage));
  expect(readRecords('pendingResult')).toMatchObject([
    { rounds: 1, finishedAt: new Date(START_MS + 610_000).toISOString() },
  ]);
  expect(readSession()).toBeUndefined();
});

test('the session stays until its pending result is stored', async () => {
  await startFirstPart();
  await sendEvent('finish');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
  await expect(leaveFinishedPart(database)).rejects.toThrow('disk is full');
  await recordPendingResult(database, readSession());
  await leaveFinishedPart(database);
  expect(readRecords('pendingResult')).toHaveLength(1);
});

test('undoing Finish twice removes the pending result and keeps the rounds', async () => {
  await startFirstPart();
  await sendEvent('completeRound');
  await sendEvent('finish');
  const session = readSession();
  await recordPendingResult(database, session);
  await undoFinish(database, session);
  jest.advanceTimersByTime(5000);
  await undoFinish(database, session);
  expect(readRecords('pendingResult')).toEqual([]);
  expect(readSession().events.map(({ type }) => type)).toEqual(['start', 'completeRound', 'finish', 'undo']);
});

test('saving a free timer again after a failure stores it once, under the local date of its finish', async () => {
  await startSessionIfIdle(
    database,
    createFreeTimerSession({ title: 'Free', format: 'free', settings: {} }, START_MS, randomUUID),
  );
  jest.advanceTimersByTime(600_000);
  await sendEvent('finish');
  await recordPendingResult(database, readSession());
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('killed'));
  await expect(saveFreeTimer(database, readSession())).rejects.toThrow('killed');
  await saveFreeTimer(createDatabase(storage), readSession());
  expect(readRecords('result')).toMatchObject([{ timeSec: 600, localDate: '2027-01-06' }]);
  expect(readRecords('workout')).toMatchObject([{ source: 'free', format: 'free' }]);
  expect(entries.size).toBe(2);
});

test('a part of an unnamed workout is logged under its own title', async () => {
  const parts = [buildPart({ format: 'strength' }), AMRAP];
  const workout = buildWorkout({ title: deriveTitle(parts, 'es'), parts });
  await startSessionIfIdle(database, createSession(workout, DEFAULT_PROFILE_VALUES, randomUUID));
  await leaveSessionStep(database, readSession(), Date.now());
  await sendEvent('finish');
  await leaveFinishedPart(database);
  expect(readRecords('pendingResult')).toMatchObject([{ workoutTitle: 'Fuerza: Thruster, Pull-up' }]);
});
