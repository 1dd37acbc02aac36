import { randomUUID } from 'node:crypto';

import { createFaultyStorage } from '@/__tests__/support/faulty-storage';
import { buildResult } from '@/__tests__/support/results';
import { buildPart, buildWorkout } from '@/__tests__/support/workouts';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { createFreeTimerSession } from '@/lib/session/free-timer';
import { advanceSession, appendEvent, createSession } from '@/lib/session/session';
import { createDatabase } from '@/storage/database';
import { deleteResult, saveResult } from '@/storage/result-repository';
import {
  discardSession,
  leaveFinishedPart,
  saveFreeTimer,
  startSessionIfIdle,
} from '@/storage/session-writes';
import { saveWorkout } from '@/storage/workout-repository';

import { createEntries } from '../support/storage-fixture';

const START_MS = Date.parse('2027-01-05T18:00:00Z');

const finishPart = (session) => appendEvent(session, { type: 'finish', atMs: START_MS + 300_000 });
const workout = buildWorkout({ parts: [buildPart(), buildPart()] });
const buildSession = () => createSession(workout, DEFAULT_PROFILE_VALUES, randomUUID);
const session = finishPart(advanceSession(buildSession(), START_MS));
const lastPartSession = finishPart(advanceSession(session, START_MS));
const nextSession = buildSession();
const freeSession = finishPart(
  createFreeTimerSession({ title: 'Free', format: 'free', settings: {} }, START_MS, randomUUID),
);
const result = buildResult({ id: session.resultIds[0] });
const freeResult = buildResult({ workoutId: freeSession.workout.id });

/** Returns a device that stores `records`, keyed by `<name>:<id>`. */
function createDevice(records, remainingWriteCount = Infinity) {
  const entries = createEntries(records);
  const fault = { remainingWriteCount };
  const storage = createFaultyStorage(entries, fault);
  const listRecordNames = () => [...entries.keys()].map((key) => key.split(':')[1]);
  return { entries, fault, storage, listRecordNames, database: createDatabase(storage) };
}

describe.each([
  ['leaving a finished part', 2, { 'session:0': session }, leaveFinishedPart],
  [
    'starting a session after a finished one',
    3,
    { 'session:0': lastPartSession },
    (database) => startSessionIfIdle(database, nextSession),
  ],
  [
    'saving a free timer',
    3,
    { 'session:0': freeSession },
    (database) => saveFreeTimer(database, freeSession),
  ],
  [
    "deleting a free timer's result",
    2,
    { [`result:${freeResult.id}`]: freeResult, [`workout:${freeResult.workoutId}`]: freeSession.workout },
    (database) => deleteResult(database, freeResult.id),
  ],
])('%s', (_, totalWriteCount, records, runOperation) => {
  test.each([...Array(totalWriteCount).keys()])(
    'fails after %d writes, and a retry completes it, also after a restart',
    async (writeCount) => {
      const expectedDevice = createDevice(records, totalWriteCount);
      await runOperation(expectedDevice.database);
      for (const isRestarted of [false, true]) {
        const { entries, fault, storage, database } = createDevice(records, writeCount);
        await expect(runOperation(database)).rejects.toThrow('simulated');
        fault.remainingWriteCount = Infinity;
        await runOperation(isRestarted ? createDatabase(storage) : database);
        expect(entries).toEqual(expectedDevice.entries);
      }
    },
  );
});

test('a free timer that is discarded after a failed save leaves no workout without its time', async () => {
  const { database, fault, listRecordNames } = createDevice({ 'session:0': freeSession }, 1);
  await expect(saveFreeTimer(database, freeSession)).rejects.toThrow('simulated');
  fault.remainingWriteCount = Infinity;
  await discardSession(database, freeSession);
  expect(listRecordNames()).toEqual(['result']);
});

test('a result deleted while its session is still stored does not return as a pending result', async () => {
  const { database, listRecordNames } = createDevice({ 'session:0': session });
  await saveResult(database, result);
  await deleteResult(database, result.id);
  await leaveFinishedPart(database);
  expect(listRecordNames()).toEqual(['session']);
});

test.each([
  ['workout', `workingCopy:${workout.id}`, (database) => saveWorkout(database, workout)],
  ['result', `pendingResult:${result.id}`, (database) => saveResult(database, result)],
])('a %s is saved although the record that it replaces is corrupt', async (name, corruptKey, save) => {
  const { database, entries, listRecordNames } = createDevice({ [corruptKey]: 'corrupt' });
  const [corruptEntry] = entries;
  await save(database);
  expect(listRecordNames()).toContain(name);
  expect([...entries]).toContainEqual(corruptEntry);
});
