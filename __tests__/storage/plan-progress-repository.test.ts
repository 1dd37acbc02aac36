import { createMemoryStorage } from '@/dev/memory-storage';
import { findPlan } from '@/lib/plans/catalog';
import { createDatabase } from '@/storage/database';
import { planProgressDefinition } from '@/storage/definitions/plan-progress';
import {
  clearPlanProgress,
  completePlanSession,
  reopenPlanSession,
} from '@/storage/plan-progress-repository';

const doneAt = '2027-01-07T18:00:00.000Z';
let storage;
let database;

const loadAfterRestart = () => createDatabase(storage).getCollection(planProgressDefinition).loadAll();
const loadIds = async () => [...(await loadAfterRestart()).keys()];

beforeEach(async () => {
  storage = createMemoryStorage();
  database = createDatabase(storage);
  for (const sessionIndex of [0, 1, 2])
    await completePlanSession(database, { planId: 'pistol', sessionIndex, doneAt });
  await completePlanSession(database, { planId: 'rope-climb', sessionIndex: 0, doneAt });
});

test('completing a session twice keeps the first instant', async () => {
  await completePlanSession(database, {
    planId: 'pistol',
    sessionIndex: 0,
    doneAt: '2027-02-01T00:00:00.000Z',
  });
  expect((await loadAfterRestart()).get('pistol-0')).toEqual({ planId: 'pistol', sessionIndex: 0, doneAt });
});

test('reopening a session removes only its record', async () => {
  await reopenPlanSession(database, 'pistol', 1);
  expect(await loadIds()).toEqual(['pistol-0', 'pistol-2', 'rope-climb-0']);
});

test('clearing a plan leaves other plans and a corrupt record untouched', async () => {
  await storage.setItem('pizarron:planProgress:pistol-3', '{');
  await clearPlanProgress(database, findPlan('pistol'));
  expect(await loadIds()).toEqual(['rope-climb-0']);
  expect(await storage.getAllKeys()).toContain('pizarron:planProgress:pistol-3');
});

test('an interrupted clear leaves the earliest sessions and can be retried', async () => {
  const { multiRemove } = storage;
  storage.multiRemove = jest
    .fn(multiRemove)
    .mockImplementationOnce(multiRemove)
    .mockRejectedValueOnce(new Error('I/O error'));
  await expect(clearPlanProgress(database, findPlan('pistol'))).rejects.toThrow('I/O error');
  expect(await loadIds()).toEqual(['pistol-0', 'pistol-1', 'rope-climb-0']);
  await clearPlanProgress(database, findPlan('pistol'));
  expect(await loadIds()).toEqual(['rope-climb-0']);
});
