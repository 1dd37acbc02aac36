import { randomUUID } from 'node:crypto';

import { createMemoryStorage } from '@/dev/memory-storage';
import { createDatabase } from '@/storage/database';
import { loadInstallId } from '@/storage/install-id';

test('the install id survives a restart and changes after all data is deleted', async () => {
  const storage = createMemoryStorage();
  const id = await loadInstallId(createDatabase(storage), randomUUID);
  const database = createDatabase(storage);
  expect(await loadInstallId(database, randomUUID)).toBe(id);
  await database.clear();
  expect(await loadInstallId(database, randomUUID)).not.toBe(id);
});
