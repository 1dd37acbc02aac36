import { buildWorkout } from '@/__tests__/support/workouts';
import { createMemoryStorage } from '@/dev/memory-storage';
import { createDatabase } from '@/storage/database';
import { workingCopyDefinition } from '@/storage/definitions/working-copy';
import { workoutDefinition } from '@/storage/definitions/workout';
import { importWorkout, openWorkingCopy, saveWorkout } from '@/storage/workout-repository';

let storage;
let database;

beforeEach(() => {
  storage = createMemoryStorage();
  database = createDatabase(storage);
});

const buildBundledWorkout = (sharedId = 'fran') => buildWorkout({ source: 'daily', sharedId });

/** Reads through a new database, as the next launch does. */
async function readRecords(definition) {
  return [...(await createDatabase(storage).getCollection(definition).loadAll()).values()];
}

test('a reading survives a restart and later openings, and unedited bundled copies do not accumulate', async () => {
  const workouts = [buildWorkout(), buildBundledWorkout('fran'), buildBundledWorkout('cindy')];
  for (const workout of workouts) expect(await openWorkingCopy(database, workout)).toBe(workout.id);
  expect(await readRecords(workingCopyDefinition)).toEqual([
    { workout: workouts[0], isDirty: true },
    { workout: workouts[2], isDirty: false },
  ]);
  expect(await readRecords(workoutDefinition)).toEqual([]);
});

test('a sharedId opens its edited copy, and then its stored workout', async () => {
  const workout = buildBundledWorkout();
  await database.getCollection(workingCopyDefinition).save(workout.id, { workout, isDirty: true });
  expect(await openWorkingCopy(database, buildBundledWorkout())).toBe(workout.id);
  await saveWorkout(database, workout);
  expect(await openWorkingCopy(database, buildBundledWorkout())).toBe(workout.id);
  expect(await readRecords(workingCopyDefinition)).toEqual([]);
});

test('after a restart, a sharedId finds its workout without reading the others', async () => {
  const workouts = [buildBundledWorkout('fran'), buildBundledWorkout('cindy'), buildWorkout()];
  for (const workout of workouts) await saveWorkout(database, workout);
  const multiGet = jest.spyOn(storage, 'multiGet');
  expect(await importWorkout(createDatabase(storage), buildBundledWorkout('fran'))).toBe(workouts[0].id);
  expect(multiGet.mock.calls).toEqual([[[`pizarron:workout:${workouts[0].id}`]]]);
});

test('opening a bundled workout twice gives one id', async () => {
  const ids = await Promise.all([1, 2].map(() => openWorkingCopy(database, buildBundledWorkout())));
  expect(ids[1]).toBe(ids[0]);
});

test('an unedited copy is replaced when the bundled workout differs', async () => {
  await openWorkingCopy(database, buildBundledWorkout());
  const workout = { ...buildBundledWorkout(), title: 'Translated' };
  await openWorkingCopy(database, workout);
  expect(await readRecords(workingCopyDefinition)).toEqual([{ workout, isDirty: false }]);
});

test('concurrent imports of one link store one workout', async () => {
  const workouts = [buildBundledWorkout(), buildBundledWorkout()];
  const ids = await Promise.all(workouts.map((workout) => importWorkout(database, workout)));
  expect(ids).toEqual([workouts[0].id, workouts[0].id]);
  expect(await readRecords(workoutDefinition)).toEqual([workouts[0]]);
});

test.each(['setItem', 'multiRemove'])(
  'a save that fails at %s loses nothing and can be repeated',
  async (method) => {
    const workout = buildWorkout();
    await openWorkingCopy(database, workout);
    jest.spyOn(storage, method).mockRejectedValueOnce(new Error('simulated failure'));
    await expect(saveWorkout(database, workout)).rejects.toThrow('simulated failure');
    expect(await readRecords(workingCopyDefinition)).toEqual([{ workout, isDirty: true }]);
    await saveWorkout(database, workout);
    expect(await readRecords(workoutDefinition)).toEqual([workout]);
    expect(await readRecords(workingCopyDefinition)).toEqual([]);
  },
);
