import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { PartCard } from '@/components/workout/part-card';
import { useRecord } from '@/hooks/use-storage';
import type { Result } from '@/lib/results/schema';
import { isPartEmpty } from '@/lib/workout/empty-draft';
import { workoutDefinition } from '@/storage/definitions/workout';

/** The part as it was performed, and a link to its workout while that is stored. */
export function PrescriptionSection({ result: { partSnapshot, workoutId } }: { result: Result }) {
  const { t } = useTranslation('history');
  const { record: workout } = useRecord(workoutDefinition, workoutId);
  if (isPartEmpty(partSnapshot)) return null;
  return (
    <Section label={t('detail.prescription')}>
      {/* Loads scaled for the current profile are not a record of this attempt. */}
      <PartCard part={{ ...partSnapshot, isLoadFixed: true }} />
      {workout && (
        <Button
          variant="plain"
          label={t('detail.openWorkout')}
          onPress={() => router.navigate({ pathname: '/workout/[id]', params: { id: workoutId } })}
        />
      )}
    </Section>
  );
}
