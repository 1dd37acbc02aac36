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
  const collections = new Map<string, unknown>();
  const resetCallbacks: (() => void)[] = [];
  /** The reason for each storage key that could not be decoded since launch. */
  const unreadableKeyStore = createStore<Record<string, UnreadableReason>>(() => ({}));

  function getCollection<Data>(definition: RecordDefinition<Data>): Collection<Data> {
    if (!collections.has(definition.name)) {
      const collection = createCollection(definition, storage, enqueueTask, (key, reason) =>
        unreadableKeyStore.setState({ [key]: reason }),
      );
      collections.set(definition.name, collection);
      resetCallbacks.push(() =>
        collection.store.setState(({ records, unreadableIds, absentIds }) => ({
          records: new Map(),
          unreadableIds: new Map(),
          absentIds: new Set([...absentIds, ...records.keys(), ...unreadableIds.keys()]),
        })),
      );
    }
    return collections.get(definition.name) as Collection<Data>;
  }

  return {
    unreadableKeyStore,
    getCollection,
    getDocument: <Data>(definition: RecordDefinition<Data>): Document<Data> =>
      createDocument(getCollection(definition)),
    /** Removes every record, including unreadable ones, and empties every store. */
    clear: () =>
      enqueueTask(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
        // The profile goes last: after an interruption the user still reaches Settings and can repeat this.
        const isProfileKey = (key: string) => key.startsWith(`${KEY_PREFIX}${profileDefinition.name}:`);
        for (const batch of [keys.filter((key) => !isProfileKey(key)), keys.filter(isProfileKey)]) {
          if (batch.length > 0) await storage.multiRemove(batch);
        }
        resetCallbacks.forEach((reset) => reset());
        unreadableKeyStore.setState({}, true);
      }),
  };
}
