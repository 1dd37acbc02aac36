import { createFixtureEntries } from '@/__tests__/support/storage-fixture';
import { createMemoryStorage } from '@/dev/memory-storage';
import { generateSampleBackup } from '@/dev/sample-history';
import { exportBackup } from '@/storage/backup-export';
import { importBackup } from '@/storage/backup-import';
import { createDatabase } from '@/storage/database';
import { resultDefinition } from '@/storage/definitions/result';

const NOW = '2027-01-07T18:00:00.000Z';

const loadResults = (database) => database.getCollection(resultDefinition).loadAll();

/** Returns a device whose deletion failed after `removalCount` keys. `multiRemove` is not atomic, as on iOS. */
async function interruptDeletion(removalCount) {
  const entries = createFixtureEntries();
  const storage = createMemoryStorage(entries);
  const database = createDatabase(storage);
  const backup = await exportBackup(database, NOW);
  const multiRemove = jest.spyOn(storage, 'multiRemove').mockImplementation(async (keys) => {
    for (const key of keys) {
      if (removalCount-- <= 0) throw new Error('simulated removal failure');
      entries.delete(key);
    }
  });
  await expect(database.clear()).rejects.toThrow('simulated');
  multiRemove.mockRestore();
  return { entries, storage, database, backup };
}

describe.each([...Array(createFixtureEntries().size).keys()])('after a failure at key %d', (removalCount) => {
  test('the profile remains, and a repeated deletion completes, also after a restart', async () => {
    for (const isRestarted of [false, true]) {
      const { entries, storage, database } = await interruptDeletion(removalCount);
      expect(entries.has('pizarron:profile:0')).toBe(true);
      await (isRestarted ? createDatabase(storage) : database).clear();
      expect(entries.size).toBe(0);
    }
  });

  test('the stores hold only what is stored, so that a backup restores the remainder', async () => {
    const { storage, database, backup } = await interruptDeletion(removalCount);
    expect(await loadResults(database)).toEqual(await loadResults(createDatabase(storage)));
    await importBackup(database, backup.text);
    expect((await loadResults(createDatabase(storage))).size).toBe(4);
  });
});

test('an import that is still running writes nothing after the deletion', async () => {
  const entries = new Map();
  const database = createDatabase(createMemoryStorage(entries));
  await Promise.all([importBackup(database, generateSampleBackup(300, Date.parse(NOW))), database.clear()]);
  expect([entries.size, (await loadResults(database)).size]).toEqual([0, 0]);
});
