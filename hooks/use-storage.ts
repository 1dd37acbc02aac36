import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { isRecordLoaded } from '@/storage/collection';
import { getDocumentId } from '@/storage/document';
import type { RecordDefinition } from '@/storage/record-format';

import { useServices } from './use-services';

/** Returns a callback that rethrows a failed read during render, where the error boundary offers a retry. */
export function useReadErrorHandler() {
  const [error, setError] = useState<unknown>();
  if (error) throw error;
  return setError;
}

/** Loads every record of a collection and subscribes to it. `records` is empty until the load completes. */
export function useCollection<Data>(definition: RecordDefinition<Data>) {
  const collection = useServices().database.getCollection(definition);
  const handleError = useReadErrorHandler();
  useEffect(() => void collection.loadAll().catch(handleError), [collection, handleError]);
  const { store } = collection;
  const isLoaded = useStore(store, (state) => state.isLoaded);
  const records = useStore(store, (state) => (state.isLoaded ? state : store.getInitialState()).records);
  return { collection, records, isLoaded };
}

/** Loads one record, without the rest of its collection, and subscribes to it. */
export function useRecord<Data>(definition: RecordDefinition<Data>, id: string) {
  const collection = useServices().database.getCollection(definition);
  const handleError = useReadErrorHandler();
  useEffect(() => void collection.load(id).catch(handleError), [collection, id, handleError]);
  const isLoaded = useStore(collection.store, (state) => isRecordLoaded(state, id));
  const record = useStore(collection.store, (state) => state.records.get(id));
  return { collection, record, isLoaded };
}

/** Loads a single-record document and subscribes to it. */
export function useDocument<Data>(definition: RecordDefinition<Data>) {
  const { database } = useServices();
  const document = useMemo(() => database.getDocument(definition), [database, definition]);
  const handleError = useReadErrorHandler();
  useEffect(() => void document.load().catch(handleError), [document, handleError]);
  const isLoaded = useStore(document.store, (state) => isRecordLoaded(state, getDocumentId(state)));
  const value = useStore(document.store, (state) => state.records.get(getDocumentId(state)));
  return { document, value, isLoaded };
}
