import { readdirSync } from 'node:fs';

import { createFixtureEntries } from '@/__tests__/support/storage-fixture';
import { buildWorkout } from '@/__tests__/support/workouts';
import { createMemoryStorage } from '@/dev/memory-storage';
import { getSessionStep } from '@/lib/session/session';
import { listRoundSplits } from '@/lib/timer/result-values';
import { getElapsedMs, getTimerState } from '@/lib/timer/timer-state';
import { createDatabase } from '@/storage/database';
import { sessionDefinition } from '@/storage/definitions/session';
import { importWorkout } from '@/storage/workout-repository';

const DEFINITIONS = readdirSync('storage/definitions').flatMap((fileName) =>
  Object.values(jest.requireActual(`@/storage/definitions/${fileName}`)),
);

test('every definition has a fixture record, and every fixture record has a definition', () => {
  const fixtureNames = [...createFixtureEntries().keys()].map((key) => key.split(':')[1]);
  expect(DEFINITIONS.map(({ name }) => name).sort()).toEqual([...new Set(fixtureNames)].sort());
});

test('version 1 storage opens with every field of every record, and is not rewritten', async () => {
  const entries = createFixtureEntries();
  const database = createDatabase(createMemoryStorage(entries));
  const dataByKey = {};
  for (const definition of DEFINITIONS) {
    for (const [id, data] of await database.getCollection(definition).loadAll())
      dataByKey[`pizarron:${definition.name}:${id}`] = data;
  }
  expect(dataByKey).toEqual(
    Object.fromEntries([...entries].map(([key, json]) => [key, JSON.parse(json).data])),
  );
  expect(entries).toEqual(createFixtureEntries());
});

test('a version 1 session resumes with its clock, round and splits', async () => {
  const database = createDatabase(createMemoryStorage(createFixtureEntries()));
  const { timeline, events } = getSessionStep(await database.getDocument(sessionDefinition).load());
  const state = getTimerState(timeline, events, Date.parse('2027-01-07T18:00:00Z'));
  expect(state).toMatchObject({
    status: 'running',
    segment: { round: { number: 2 }, lines: [{ reps: 15 }] },
  });
  expect([getElapsedMs(state), listRoundSplits(state)]).toEqual([300_000, [90]]);
});

test('a link stored in version 1 is found by its id prefix, and not imported again', async () => {
  const entries = createFixtureEntries();
  const workout = { ...buildWorkout(), sharedId: 'link:AAAAAAAA0123abcd' };
  await importWorkout(createDatabase(createMemoryStorage(entries)), workout);
  expect(entries).toEqual(createFixtureEntries());
});
