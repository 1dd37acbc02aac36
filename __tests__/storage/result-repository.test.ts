import { createFaultyStorage } from '@/__tests__/support/faulty-storage';
import { buildPendingResult, buildResult, FREE_PART } from '@/__tests__/support/results';
import { buildWorkout } from '@/__tests__/support/workouts';
import { createDatabase } from '@/storage/database';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';
import { resultDefinition } from '@/storage/definitions/result';
import { workoutDefinition } from '@/storage/definitions/workout';
import { deleteResult, findRecentPendingResult, saveResult } from '@/storage/result-repository';

const pendingResult = buildPendingResult({ timeSec: 510 });
const result = buildResult({ id: pendingResult.id, timeSec: 510 });

function createFixture() {
  const fault = { remainingWriteCount: Infinity };
  const storage = createFaultyStorage(new Map(), fault);
  const readAfterRestart = async (definition) => [
    ...(await createDatabase(storage).getCollection(definition).loadAll()).values(),
  ];
  return { fault, storage, readAfterRestart, database: createDatabase(storage) };
}

test.each([0, 1])(
  'a save interrupted after %d writes keeps the attempt, and a retry stores it once',
  async (writeCount) => {
    const { fault, storage, database, readAfterRestart } = createFixture();
    await database.getCollection(pendingResultDefinition).save(pendingResult.id, pendingResult);
    fault.remainingWriteCount = writeCount;
    await expect(saveResult(database, result)).rejects.toThrow('simulated');
    expect(await readAfterRestart(pendingResultDefinition)).toEqual([pendingResult]);

    fault.remainingWriteCount = Infinity;
    await saveResult(createDatabase(storage), result);
    expect(await readAfterRestart(resultDefinition)).toEqual([result]);
    expect(await readAfterRestart(pendingResultDefinition)).toEqual([]);
  },
);

test('an edit is one write, and its failure keeps the previous values', async () => {
  const { fault, database, readAfterRestart } = createFixture();
  const editedResult = { ...result, timeSec: 475 };
  await saveResult(database, result);
  fault.remainingWriteCount = 0;
  await expect(saveResult(database, editedResult)).rejects.toThrow('simulated');
  expect(await database.getCollection(resultDefinition).load(result.id)).toEqual(result);
  expect(await readAfterRestart(resultDefinition)).toEqual([result]);

  fault.remainingWriteCount = 1;
  await saveResult(database, editedResult);
  expect(await readAfterRestart(resultDefinition)).toEqual([editedResult]);
});

test('deleting a result keeps its workout, unless that is an empty free timer', async () => {
  const { database, readAfterRestart } = createFixture();
  const writtenWorkout = buildWorkout({ source: 'free' });
  for (const workout of [writtenWorkout, buildWorkout({ source: 'free', parts: [FREE_PART] })]) {
    await database.getCollection(workoutDefinition).save(workout.id, workout);
    await saveResult(database, { ...result, workoutId: workout.id });
    await deleteResult(database, result.id);
  }
  expect(await readAfterRestart(resultDefinition)).toEqual([]);
  expect(await readAfterRestart(workoutDefinition)).toEqual([writtenWorkout]);
});

test.each([
  ['2027-01-06T23:59:00-06:00', pendingResult.partId, pendingResult],
  ['2027-01-07T00:00:00-06:00', pendingResult.partId, undefined],
  ['2027-01-05T13:00:00-06:00', 'another-part', undefined],
])(
  'a pending result is recent for its part until the next local date ends, case %#',
  async (now, partId, expected) => {
    const { database } = createFixture();
    await database.getCollection(pendingResultDefinition).save(pendingResult.id, pendingResult);
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    const recentResult = await findRecentPendingResult(database, partId);
    getNow.mockRestore();
    expect(recentResult).toEqual(expected);
  },
);
