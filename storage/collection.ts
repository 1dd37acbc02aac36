import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  createEnvelope,
  decodeEnvelope,
  KEY_PREFIX,
  type RecordDefinition,
  type UnreadableReason,
} from './record-format';
import type { EnqueueTask } from './task-queue';
import { UnreadableRecordError } from './write-error';

/** The number of records per storage call of a bulk read or write. */
const BATCH_SIZE = 250;

export type CollectionState<Data> = {
  records: ReadonlyMap<string, Data>;
  unreadableIds: ReadonlyMap<string, UnreadableReason>;
  /** Ids that were read or removed and have no stored record. */
  absentIds: ReadonlySet<string>;
  isLoaded: boolean;
};

/** Every write resolves after it is persisted; `store` changes only then, so a failure needs no rollback. */
export type Collection<Data> = {
  store: StoreApi<CollectionState<Data>>;
  loadAll(): Promise<ReadonlyMap<string, Data>>;
  /** Loads the stored records whose id satisfies `isSelected`, without reading the others. */
  loadMatching(isSelected: (id: string) => boolean): Promise<void>;
  load(id: string): Promise<Data | undefined>;
  save(id: string, data: Data): Promise<void>;
  /** Atomic read-modify-write. Returning `undefined` removes the record; returning `current` writes nothing. */
  update(id: string, getNext: (current: Data | undefined) => Data | undefined): Promise<void>;
  /** Leaves an unreadable record untouched, without an error. */
  remove(id: string): Promise<void>;
  /**
   * Writes, in batches, the `records` whose id has no stored record, and returns their count. After a failure,
   * the same call writes the remainder.
   */
  insertMissing(records: ReadonlyMap<string, Data>): Promise<number>;
  /** Marks as absent, in `store` only, every record whose key is not in `storedKeys`. */
  pruneStore(storedKeys: ReadonlySet<string>): void;
};

export function isRecordLoaded(state: CollectionState<unknown>, id: string): boolean {
  return state.isLoaded || state.records.has(id) || state.unreadableIds.has(id) || state.absentIds.has(id);
}

export function createCollection<Data>(
  definition: RecordDefinition<Data>,
  storage: KeyValueStorage,
  enqueueTask: EnqueueTask,
  listInitialKeys: () => Promise<readonly string[]>,
  onUnreadable: (key: string, reason: UnreadableReason) => void,
): Collection<Data> {
  const prefix = `${KEY_PREFIX}${definition.name}:`;
  const store = createStore<CollectionState<Data>>(() => ({
    records: new Map(),
    unreadableIds: new Map(),
    absentIds: new Set(),
    isLoaded: false,
  }));

  async function readKeys(keys: readonly string[]) {
    const state = store.getState();
    const records = new Map(state.records);
    const unreadableIds = new Map(state.unreadableIds);
    const absentIds = new Set(state.absentIds);
    for (const [key, json] of await storage.multiGet(keys)) {
      const id = key.slice(prefix.length);
      const decoded = json === null ? undefined : decodeEnvelope(definition, () => JSON.parse(json));
      if (!decoded) absentIds.add(id);
      else if (decoded.status === 'valid') records.set(id, decoded.data);
      else {
        unreadableIds.set(id, decoded.status);
        onUnreadable(key, decoded.status);
      }
    }
    store.setState({ records, unreadableIds, absentIds });
  }

  async function readRecords(ids: readonly string[]) {
    const state = store.getState();
    const keys = ids.filter((id) => !isRecordLoaded(state, id)).map((id) => prefix + id);
    if (keys.length > 0) await readKeys(keys);
  }

  /** Runs `task` on each batch of `items` in its own event-loop task, so that input and other writes proceed. */
  async function runInBatches<Item>(items: readonly Item[], task: (batch: Item[]) => Promise<void>) {
    for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
      if (offset > 0) await new Promise((resolve) => setTimeout(resolve));
      await enqueueTask(() => task(items.slice(offset, offset + BATCH_SIZE)));
    }
  }

  async function loadMatching(isSelected: (id: string) => boolean) {
    if (store.getState().isLoaded) return;
    const keys = await listInitialKeys();
    const ids = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    await runInBatches(ids.filter(isSelected), readRecords);
  }

  async function readAllRecords() {
    await loadMatching(() => true);
    store.setState({ isLoaded: true });
  }

  async function insertBatch(entries: [string, Data][]): Promise<number> {
    await readRecords(entries.map(([id]) => id));
    const { records, unreadableIds } = store.getState();
    const missingEntries = entries
      .filter(([id]) => !records.has(id) && !unreadableIds.has(id))
      .map(([id, data]) => ({ id, envelope: createEnvelope(definition, data) }));
    if (missingEntries.length === 0) return 0;
    try {
      await storage.multiSet(
        missingEntries.map(({ id, envelope }) => [prefix + id, JSON.stringify(envelope)]),
      );
    } catch (error) {
      // `multiSet` is not atomic on iOS or the web, so part of the batch may be stored.
      await readKeys(missingEntries.map(({ id }) => prefix + id));
      throw error;
    }
    const nextRecords = new Map(records);
    for (const { id, envelope } of missingEntries) nextRecords.set(id, envelope.data);
    store.setState({ records: nextRecords });
    return missingEntries.length;
  }

  let pendingRead: Promise<void> | undefined;

  const update: Collection<Data>['update'] = (id, getNext) =>
    enqueueTask(async () => {
      await readRecords([id]);
      const state = store.getState();
      const next = getNext(state.records.get(id));
      if (next === state.records.get(id)) return;
      if (state.unreadableIds.has(id)) throw new UnreadableRecordError(prefix + id);
      const records = new Map(state.records);
      if (next === undefined) {
        await storage.multiRemove([prefix + id]);
        records.delete(id);
        store.setState({ records, absentIds: new Set(state.absentIds).add(id) });
      } else {
        const envelope = createEnvelope(definition, next);
        await storage.setItem(prefix + id, JSON.stringify(envelope));
        store.setState({ records: records.set(id, envelope.data) });
      }
    });

  return {
    store,
    update,
    loadMatching,
    save: (id, data) => update(id, () => data),
    remove: (id) => update(id, () => undefined),
    async insertMissing(records) {
      let insertedCount = 0;
      await runInBatches([...records], async (entries) => {
        insertedCount += await insertBatch(entries);
      });
      return insertedCount;
    },
    pruneStore(storedKeys) {
      const isStored = ([id]: [string, unknown]) => storedKeys.has(prefix + id);
      store.setState(({ records, unreadableIds, absentIds }) => {
        const removedEntries = [...records, ...unreadableIds].filter((entry) => !isStored(entry));
        return {
          records: new Map([...records].filter(isStored)),
          unreadableIds: new Map([...unreadableIds].filter(isStored)),
          absentIds: new Set([...absentIds, ...removedEntries.map(([id]) => id)]),
        };
      });
    },
    async load(id) {
      await enqueueTask(() => readRecords([id]));
      return store.getState().records.get(id);
    },
    async loadAll() {
      if (!store.getState().isLoaded) {
        pendingRead ??= readAllRecords().finally(() => (pendingRead = undefined));
        await pendingRead;
      }
      return store.getState().records;
    },
  };
}
