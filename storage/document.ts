import { isRecordLoaded, type Collection, type CollectionState } from './collection';

/** A single record, such as the profile. */
export type Document<Data> = {
  store: Collection<Data>['store'];
  load(): Promise<Data | undefined>;
  save(data: Data): Promise<void>;
  /** Atomic read-modify-write. Returning `undefined` removes the document. */
  update(getNext: (current: Data | undefined) => Data | undefined): Promise<void>;
  remove(): Promise<void>;
};

/**
 * A document has id `0`. When that record is unreadable it stays untouched and the document uses the next
 * id, so that a corrupt session or profile does not block new writes.
 */
export function getDocumentId(state: CollectionState<unknown>): string {
  return String(state.unreadableIds.size);
}

export function createDocument<Data>(collection: Collection<Data>): Document<Data> {
  const { store } = collection;

  async function resolveId(): Promise<string> {
    const id = getDocumentId(store.getState());
    if (isRecordLoaded(store.getState(), id)) return id;
    await collection.load(id);
    return resolveId();
  }

  return {
    store,
    load: async () => collection.load(await resolveId()),
    save: async (data) => collection.save(await resolveId(), data),
    update: async (getNext) => collection.update(await resolveId(), getNext),
    remove: async () => collection.remove(await resolveId()),
  };
}
