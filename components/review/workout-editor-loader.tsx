import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/ui/loading-screen';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { useWorkoutEditor, type WorkoutEditor } from '@/hooks/use-workout-editor';

export type EditorProps = { editor: WorkoutEditor };

export function ReviewLoadingScreen() {
  const { t } = useTranslation('review');
  return <LoadingScreen title={t('title')} />;
}

/** Loads the workout that the route's `id` names, and renders `component` with its editor. */
export function WorkoutEditorLoader({ component: Component }: { component: ComponentType<EditorProps> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { editor, isLoaded } = useWorkoutEditor(id);
  if (editor) return <Component key={id} editor={editor} />;
  return isLoaded ? <MissingRecordScreen /> : <ReviewLoadingScreen />;
}
