import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { PartCard } from '@/components/workout/part-card';
import { useServices } from '@/hooks/use-services';
import { useRecord } from '@/hooks/use-storage';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { workingCopyDefinition } from '@/storage/definitions/working-copy';
import { workoutDefinition } from '@/storage/definitions/workout';
import { saveWorkout } from '@/storage/workout-repository';

export function ReviewScreen() {
  const { t } = useTranslation(['review', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useServices();
  const stored = useRecord(workoutDefinition, id);
  const copy = useRecord(workingCopyDefinition, id);
  const { runWrite } = useStorageWrite();
  const workout = copy.record?.workout ?? stored.record;
  if (!stored.isLoaded || !copy.isLoaded) return <LoadingIndicator />;
  if (!workout) return <MissingRecordScreen />;
  return (
    <Screen
      title={t('title')}
      footer={
        <Button label={t('common:save')} onPress={() => runWrite(() => saveWorkout(database, workout))} />
      }
    >
      <Text variant="header">{workout.title}</Text>
      {workout.parts.map((part) => (
        <PartCard key={part.id} part={part} />
      ))}
    </Screen>
  );
}
