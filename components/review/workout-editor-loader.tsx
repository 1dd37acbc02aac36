import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { useWorkoutEditor, type WorkoutEditor } from '@/hooks/use-workout-editor';

export type EditorProps = { editor: WorkoutEditor };

export function ReviewLoadingScreen() {
  const { t } = useTranslation('review');
  return (
    <Screen title={t('title')}>
      <LoadingIndicator />
    </Screen>
  );
}

/** Loads the workout that the route's `id` names, and renders `component` with its editor. */
export function WorkoutEditorLoader({ component: Component }: { component: ComponentType<EditorProps> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { editor, isLoaded } = useWorkoutEditor(id);
  if (editor) return <Component key={id} editor={editor} />;
  return isLoaded ? <MissingRecordScreen /> : <ReviewLoadingScreen />;
}
