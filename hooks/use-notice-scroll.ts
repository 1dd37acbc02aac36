import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Database } from '@/storage/database';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';
import { sessionDefinition } from '@/storage/definitions/session';
import { workingCopyDefinition } from '@/storage/definitions/working-copy';

import { useServices } from './use-services';

function listNoticeIds(database: Database): string[] {
  const sessions = database.getDocument(sessionDefinition).store.getState().records.values();
  const workingCopies = database.getCollection(workingCopyDefinition).store.getState().records.values();
  return [
    ...[...sessions].map(({ id }) => id),
    ...database.getCollection(pendingResultDefinition).store.getState().records.keys(),
    ...[...workingCopies].filter(({ isDirty }) => isDirty).map(({ workout }) => workout.id),
    ...Object.keys(database.unreadableKeyStore.getState()),
  ];
}

/** Returns a ref for Home's scroll view, which returns to the top on focus when a notice appeared there meanwhile. */
export function useNoticeScroll() {
  const { database } = useServices();
  const scrollRef = useRef<ScrollView>(null);
  const knownIdsRef = useRef<string[]>(undefined);
  useFocusEffect(
    useCallback(() => {
      const knownIds = knownIdsRef.current;
      if (knownIds && listNoticeIds(database).some((id) => !knownIds.includes(id)))
        scrollRef.current?.scrollTo({ y: 0, animated: false });
      return () => {
        knownIdsRef.current = listNoticeIds(database);
      };
    }, [database]),
  );
  return scrollRef;
}
