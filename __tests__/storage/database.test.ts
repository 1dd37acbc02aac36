import { z } from 'zod';

import { createMemoryStorage } from '@/dev/memory-storage';
import { createDatabase } from '@/storage/database';
import { classifyWriteError } from '@/storage/write-error';

const definition = { name: 'counter', schema: z.object({ count: z.int() }) };
const encodeRecord = (data, version = 1) => JSON.stringify({ version, data });

function createFixture(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage = createMemoryStorage(entries);
  const database = createDatabase(storage);
  return { entries, storage, database, collection: database.getCollection(definition) };
}

test('each record has its own versioned key and survives a restart', async () => {
  const { entries, storage, collection } = createFixture();
  await collection.save('a', { count: 1 });
  await collection.save('b', { count: 2 });
  await collection.remove('b');
  expect([...entries]).toEqual([['pizarron:counter:a', '{"version":1,"data":{"count":1}}']]);
  expect([...(await createDatabase(storage).getCollection(definition).loadAll())]).toEqual([
    ['a', { count: 1 }],
  ]);
});

test('migrations run in order from the stored version', async () => {
  const { storage } = createFixture({
    'pizarron:counter:a': encodeRecord(3),
    'pizarron:counter:b': encodeRecord({ total: 4 }, 2),
  });
  const migrations = [(total) => ({ total }), ({ total }) => ({ count: total })];
  const records = await createDatabase(storage)
    .getCollection({ ...definition, migrations })
    .loadAll();
  expect([...records.values()]).toEqual([{ count: 3 }, { count: 4 }]);
});

test('unreadable records are reported, kept, and do not hide valid records', async () => {
  const initialEntries = {
    'pizarron:counter:truncated': '{"version":1,"da',
    'pizarron:counter:invalid': encodeRecord({ count: 'one' }),
    'pizarron:counter:newer': encodeRecord({ count: 1 }, 2),
    'pizarron:counter:valid': encodeRecord({ count: 1 }),
  };
  const { entries, database, collection } = createFixture(initialEntries);
  expect([...(await collection.loadAll()).keys()]).toEqual(['valid']);
  expect(Object.values(database.unreadableKeyStore.getState())).toEqual([
    'corrupt',
    'corrupt',
    'newerVersion',
  ]);
  expect(await collection.save('newer', { count: 5 }).catch(classifyWriteError)).toBe('unreadableRecord');
  expect(Object.fromEntries(entries)).toEqual(initialEntries);
});

test('a corrupt document stays untouched and does not block writes', async () => {
  const { entries, storage, database } = createFixture({ 'pizarron:counter:0': 'corrupt' });
  await database.getDocument(definition).save({ count: 7 });
  expect(await createDatabase(storage).getDocument(definition).load()).toEqual({ count: 7 });
  await database.getDocument(definition).remove();
  expect([...entries]).toEqual([['pizarron:counter:0', 'corrupt']]);
});

test('a failed or invalid write changes neither the store nor the storage', async () => {
  const { storage, collection } = createFixture();
  await collection.save('a', { count: 1 });
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full (code 13)'));
  expect(await collection.save('a', { count: 2 }).catch(classifyWriteError)).toBe('storageFull');
  expect(await collection.save('a', { count: 2.5 }).catch(classifyWriteError)).toBe('writeFailed');
  expect(await collection.load('a')).toEqual({ count: 1 });
  expect(await createDatabase(storage).getCollection(definition).load('a')).toEqual({ count: 1 });
});

test('concurrent updates are serialized', async () => {
  const document = createFixture().database.getDocument(definition);
  await Promise.all(
    Array.from({ length: 20 }, () => document.update((current) => ({ count: (current?.count ?? 0) + 1 }))),
  );
  expect(await document.load()).toEqual({ count: 20 });
});

test('writes made during a batched load are not overwritten by it', async () => {
  const { collection } = createFixture(
    Object.fromEntries(
      Array.from({ length: 600 }, (_, count) => [`pizarron:counter:${count}`, encodeRecord({ count })]),
    ),
  );
  const [records] = await Promise.all([
    collection.loadAll(),
    collection.remove('599'),
    collection.save('598', { count: -1 }),
  ]);
  expect(records.size).toBe(599);
  expect(records.get('598')).toEqual({ count: -1 });
});

test("clear removes only the app's keys and empties the stores", async () => {
  const { entries, database, collection } = createFixture({ other: 'kept', 'pizarron:counter:corrupt': '{' });
  await collection.save('a', { count: 1 });
  await collection.loadAll();
  await database.clear();
  expect([...entries.keys()]).toEqual(['other']);
  expect((await collection.loadAll()).size).toBe(0);
  expect(database.unreadableKeyStore.getState()).toEqual({});
});

test('the keys are listed once, and a later load reflects the writes since', async () => {
  const { storage, database, collection } = createFixture({
    'pizarron:counter:a': encodeRecord({ count: 1 }),
  });
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  await database.getCollection({ ...definition, name: 'other' }).loadAll();
  await collection.remove('a');
  await collection.save('b', { count: 2 });
  expect([...(await collection.loadAll()).keys()]).toEqual(['b']);
  expect(getAllKeys).toHaveBeenCalledTimes(1);
});
