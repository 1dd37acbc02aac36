import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { createFaultyStorage } from '@/__tests__/support/faulty-storage';
import {
  AMRAP_PART,
  buildPendingResult,
  buildResult,
  FREE_PART,
  HYROX_PART,
  keyRecords,
  STRENGTH_PART,
} from '@/__tests__/support/results';
import { buildWorkout } from '@/__tests__/support/workouts';
import { generateSampleBackup } from '@/dev/sample-history';
import { assertBackupSize } from '@/lib/backup/backup-file';
import { selectMenu } from '@/lib/meals/menu';
import { DEFAULT_PROFILE_VALUES } from '@/lib/profile/schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/schema';
import { exportBackup } from '@/storage/backup-export';
import { importBackup } from '@/storage/backup-import';
import { BACKUP_SECTIONS } from '@/storage/backup-sections';
import { createDatabase } from '@/storage/database';
import { mealDayDefinition } from '@/storage/definitions/meal-day';
import { resultDefinition } from '@/storage/definitions/result';

import { createEntries } from '../support/storage-fixture';

// The fixture is frozen: every later version of the app must import it.
const FIXTURE_TEXT = readFileSync('__tests__/fixtures/backup-v1.json', 'utf8');
const FIXTURE = JSON.parse(FIXTURE_TEXT);
const FIXTURE_COUNTS = {
  profile: 1,
  settings: 1,
  workout: 2,
  result: 6,
  pendingResult: 1,
  planProgress: 1,
  mealDay: 1,
};
const FIXTURE_RECORD_COUNT = 13;
const NOW = '2027-01-07T18:00:00.000Z';
const SKIPPED_PROFILE = { ...DEFAULT_PROFILE_VALUES, id: 'new-phone', createdAt: NOW };

/** Returns a device that stores `records`, keyed by `<name>:<id>`. */
function createDevice(records = {}) {
  const entries = createEntries(records);
  const fault = { remainingWriteCount: Infinity };
  const storage = createFaultyStorage(entries, fault);
  const database = createDatabase(storage);
  return {
    entries,
    fault,
    storage,
    database,
    readRecords: (name) =>
      [...entries]
        .filter(([key]) => key.startsWith(`pizarron:${name}:`))
        .map(([, json]) => JSON.parse(json).data),
    exportText: async () => (await exportBackup(database, NOW)).text,
  };
}

function modifyFixture(modifyBackup) {
  const backup = JSON.parse(FIXTURE_TEXT);
  modifyBackup(backup);
  return JSON.stringify(backup);
}

test('a version 1 backup restores every record after onboarding was skipped, and a second import writes nothing', async () => {
  const { database, fault, readRecords } = createDevice({ 'profile:0': SKIPPED_PROFILE });
  expect(await importBackup(database, FIXTURE_TEXT)).toMatchObject({
    addedCounts: FIXTURE_COUNTS,
    existingCount: 0,
    blockedCount: 0,
  });
  for (const [name, envelopes] of Object.entries(FIXTURE.records))
    expect(readRecords(name)).toEqual(envelopes.map(({ data }) => ({ ...data, imagePath: undefined })));

  fault.remainingWriteCount = 0;
  expect(await importBackup(database, FIXTURE_TEXT)).toMatchObject({ existingCount: FIXTURE_RECORD_COUNT });
});

test('the fixture has a record for every backup section', () => {
  expect(BACKUP_SECTIONS.map(({ definition }) => definition.name)).toEqual(Object.keys(FIXTURE.records));
});

test('a version 1 backup restores a swapped dish on its date', async () => {
  const { database } = createDevice();
  const date = '2027-01-07';
  await importBackup(database, FIXTURE_TEXT);
  const storedDay = await database.getCollection(mealDayDefinition).load(date);
  expect(selectMenu({ date, storedDay }).lunch.id).toBe('pescado-a-la-veracruzana');
  expect(selectMenu({ date }).lunch.id).not.toBe('pescado-a-la-veracruzana');
});

test('export then import reproduces the storage', async () => {
  const titleArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 10 });
  const partArbitrary = fc.constantFrom(AMRAP_PART, STRENGTH_PART, HYROX_PART, FREE_PART);
  const resultArbitrary = fc.record(
    {
      workoutTitle: titleArbitrary,
      partSnapshot: partArbitrary,
      notes: fc.string({ unit: 'binary' }),
      timeSec: fc.nat(),
      loadKg: fc.double({ min: 0, max: 600, noNaN: true }),
      hyroxSplits: fc.array(fc.nat()),
      rx: fc.boolean(),
    },
    { requiredKeys: [] },
  );
  const workoutArbitrary = fc.record({
    title: titleArbitrary,
    parts: fc.array(partArbitrary, { minLength: 1, maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(resultArbitrary.map(buildResult)),
      fc.array(workoutArbitrary.map(buildWorkout)),
      async (results, workouts) => {
        const text = await createDevice({
          ...keyRecords('result', results),
          ...keyRecords('workout', workouts),
        }).exportText();
        const device = createDevice();
        await importBackup(device.database, text);
        expect([device.readRecords('result'), device.readRecords('workout')]).toEqual([results, workouts]);
        expect(await device.exportText()).toBe(text);
      },
    ),
    { numRuns: 40 },
  );
});

test('the entitlement and the reading counter are neither exported nor imported', async () => {
  const entitlement = { isPro: false, freeReadingsUsed: 3 };
  const device = createDevice({ 'entitlement:0': entitlement });
  expect(await device.exportText()).not.toMatch(/entitlement|freeReadingsUsed/);
  await importBackup(
    device.database,
    modifyFixture(
      ({ records }) => (records.entitlement = [{ version: 1, data: { isPro: true, freeReadingsUsed: 0 } }]),
    ),
  );
  expect(device.readRecords('entitlement')).toEqual([entitlement]);
});

test.each([
  ['an empty file', 'notBackup', ''],
  ['other JSON', 'notBackup', '{"version":1,"records":{}}'],
  ['a truncated file', 'corrupt', FIXTURE_TEXT.slice(0, -200)],
  ['a file without records', 'corrupt', modifyFixture((backup) => delete backup.records)],
  [
    'one invalid record',
    'corrupt',
    modifyFixture(({ records }) => (records.planProgress[0].data.sessionIndex = -1)),
  ],
  ['a newer file', 'newerVersion', modifyFixture((backup) => (backup.version = 2))],
  ['a newer record', 'newerVersion', modifyFixture(({ records }) => (records.result[3].version = 99))],
])('%s is rejected as %s and changes nothing', async (_, code, text) => {
  const { database, entries } = createDevice();
  await expect(importBackup(database, text)).rejects.toMatchObject({ code });
  expect(entries.size).toBe(0);
});

test('the size limit is 50 MB, and a byte order mark is accepted', async () => {
  expect(() => assertBackupSize(50e6)).not.toThrow();
  expect(() => assertBackupSize(50e6 + 1)).toThrow('tooLarge');
  expect(await importBackup(createDevice().database, `\uFEFF${FIXTURE_TEXT}`)).toMatchObject({
    addedCounts: FIXTURE_COUNTS,
  });
});

test("the device's edits, settings and chosen profile values survive an import", async () => {
  const editedResult = { ...FIXTURE.records.result[0].data, notes: 'Edited' };
  const { database, readRecords } = createDevice({
    'profile:0': { ...SKIPPED_PROFILE, bodyWeightKg: 70 },
    'settings:0': DEFAULT_SETTINGS,
    ...keyRecords('result', [editedResult]),
  });
  expect(await importBackup(database, FIXTURE_TEXT)).toMatchObject({
    addedCounts: { result: 5 },
    existingCount: 2,
  });
  expect(readRecords('result')).toContainEqual(editedResult);
  expect(readRecords('settings')).toEqual([DEFAULT_SETTINGS]);
  expect(readRecords('profile')).toEqual([{ ...FIXTURE.records.profile[0].data, bodyWeightKg: 70 }]);
});

test('a link opened on both devices stays one workout, unless one copy was edited', async () => {
  const buildSharedWorkout = (sharedId, title) => ({
    ...buildWorkout({ source: 'shared', title }),
    sharedId,
  });
  const oldWorkouts = [buildSharedWorkout('a'), buildSharedWorkout('b', 'Edited')];
  const newWorkouts = [buildSharedWorkout('a'), buildSharedWorkout('b')];
  const result = buildResult({ workoutId: oldWorkouts[0].id });
  const text = await createDevice({
    ...keyRecords('workout', oldWorkouts),
    ...keyRecords('result', [result]),
  }).exportText();
  const { database, readRecords } = createDevice(keyRecords('workout', newWorkouts));
  await importBackup(database, text);
  expect(readRecords('workout')).toEqual([...newWorkouts, oldWorkouts[1]]);
  expect(readRecords('result')).toEqual([{ ...result, workoutId: newWorkouts[0].id }]);
});

test('a result logged on either device leaves no pending record', async () => {
  const [first, second] = [buildPendingResult(), buildPendingResult()];
  const createLoggingDevice = (logged, pending) =>
    createDevice({
      ...keyRecords('result', [buildResult({ id: logged.id })]),
      ...keyRecords('pendingResult', [pending]),
    });
  const { database, readRecords } = createLoggingDevice(first, second);
  await importBackup(database, await createLoggingDevice(second, first).exportText());
  expect(readRecords('result')).toHaveLength(2);
  expect(readRecords('pendingResult')).toEqual([]);
});

test('an unreadable record is counted by export and import, and stays untouched', async () => {
  const { database, entries } = createDevice();
  const key = `pizarron:result:${FIXTURE.records.result[0].data.id}`;
  entries.set(key, 'corrupt');
  expect(await exportBackup(database, NOW)).toMatchObject({ unreadableCount: 1 });
  expect(await importBackup(database, FIXTURE_TEXT)).toMatchObject({
    addedCounts: { result: 5 },
    blockedCount: 1,
    existingCount: 0,
  });
  expect(entries.get(key)).toBe('corrupt');
});

describe.each([
  ['in the same process', ({ database }) => database],
  ['after a restart', ({ storage }) => createDatabase(storage)],
])('an import repeated %s', (_, getDatabase) => {
  const localRecords = {
    'profile:0': SKIPPED_PROFILE,
    ...keyRecords('result', [buildResult()]),
    ...keyRecords('pendingResult', [buildPendingResult({ id: FIXTURE.records.result[0].data.id })]),
  };

  test.each([...Array(FIXTURE_RECORD_COUNT + 1).keys()])(
    'completes one that failed after %d writes',
    async (writeCount) => {
      const expectedDevice = createDevice(localRecords);
      await importBackup(expectedDevice.database, FIXTURE_TEXT);
      const device = createDevice(localRecords);
      device.fault.remainingWriteCount = writeCount;
      await expect(importBackup(device.database, FIXTURE_TEXT)).rejects.toThrow('simulated');
      expect([...(await device.database.getCollection(resultDefinition).loadAll()).values()]).toEqual(
        device.readRecords('result'),
      );

      device.fault.remainingWriteCount = Infinity;
      await importBackup(getDatabase(device), FIXTURE_TEXT);
      expect(device.entries).toEqual(expectedDevice.entries);
    },
  );
});

test('a history above 2 MB is written in batches of small values, and loads again', async () => {
  const { database, storage, entries } = createDevice();
  const multiSet = jest.spyOn(storage, 'multiSet');
  await importBackup(database, generateSampleBackup(2000, Date.parse(NOW)));
  const lengths = [...entries.values()].map((json) => json.length);
  expect(lengths.reduce((total, length) => total + length)).toBeGreaterThan(2 * 1024 * 1024);
  expect(Math.max(...lengths)).toBeLessThan(4096);
  expect(multiSet).toHaveBeenCalledTimes(16);
  expect((await createDatabase(storage).getCollection(resultDefinition).loadAll()).size).toBe(2000);
});
