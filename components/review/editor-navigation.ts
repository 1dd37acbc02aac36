import { router, useLocalSearchParams } from 'expo-router';

/** An index equal to the length of its list adds an item. `unparsedIndex` prefills a new line. */
type EditorIndexes = { partIndex?: number; lineIndex?: number; unparsedIndex?: number };

export function openEditor(name: 'details' | 'part' | 'line', id: string, indexes?: EditorIndexes): void {
  router.navigate({ pathname: `/workout/[id]/${name}`, params: { id, ...indexes } });
}

export function closeEditor(id: string): void {
  router.dismissTo({ pathname: '/workout/[id]', params: { id } });
}

/** Returns the indexes passed to `openEditor`; a missing one is NaN. */
export function useEditorIndexes(): Required<EditorIndexes> {
  const { partIndex, lineIndex, unparsedIndex } = useLocalSearchParams();
  return { partIndex: Number(partIndex), lineIndex: Number(lineIndex), unparsedIndex: Number(unparsedIndex) };
}
