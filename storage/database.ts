import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value-storage';

import { createCollection, type Collection } from './collection';
import { profileDefinition } from './definitions/profile';
import { createDocument, type Document } from './document';
import { KEY_PREFIX, type RecordDefinition, type UnreadableReason } from './record-format';
import { createTaskQueue } from './task-queue';

export type Database = ReturnType<typeof createDatabase>;

export function createDatabase(storage: KeyValueStorage) {
  const enqueueTask = createTaskQueue();
  const enqueueBulkTask = createTaskQueue();
  const collections = new Map<string, Pick<Collection<unknown>, 'pruneStore'>>();
  /** The reason for each storage key that could not be decoded since launch. */
  const unreadableKeyStore = createStore<Record<string, UnreadableReason>>(() => ({}));

  let initialKeys: readonly string[] | undefined;
  /** Lists the keys once for all collections: a record written later is already in its collection's store. */
  const listInitialKeys = () => enqueueTask(async () => (initialKeys ??= await storage.getAllKeys()));

  function getCollection<Data>(definition: RecordDefinition<Data>): Collection<Data> {
    if (!collections.has(definition.name)) {
      const collection = createCollection(definition, storage, enqueueTask, listInitialKeys, (key, reason) =>
        unreadableKeyStore.setState({ [key]: reason }),
      );
      collections.set(definition.name, collection);
    }
    return collections.get(definition.name) as Collection<Data>;
  }

  async function removeAllRecords() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // The profile goes last: after an interruption the user still reaches Settings and can repeat this.
    const isProfileKey = (key: string) => key.startsWith(`${KEY_PREFIX}${profileDefinition.name}:`);
    for (const batch of [keys.filter((key) => !isProfileKey(key)), keys.filter(isProfileKey)]) {
      if (batch.length > 0) await storage.multiRemove(batch);
    }
  }

  /** Lists the keys again, because a failed `multiRemove` may have removed some of them. */
  async function pruneStores() {
    const storedKeys = new Set(await storage.getAllKeys());
    for (const collection of collections.values()) collection.pruneStore(storedKeys);
    unreadableKeyStore.setState(
      (reasons) => Object.fromEntries(Object.entries(reasons).filter(([key]) => storedKeys.has(key))),
      true,
    );
  }

  return {
    unreadableKeyStore,
    getCollection,
    getDocument: <Data>(definition: RecordDefinition<Data>): Document<Data> =>
      createDocument(getCollection(definition)),
    /** Runs a long sequence of writes that must not interleave with `clear`. */
    enqueueBulkTask,
    /** Removes every record, including unreadable ones, and empties every store. */
    clear: () => enqueueBulkTask(() => enqueueTask(() => removeAllRecords().finally(pruneStores))),
  };
}
