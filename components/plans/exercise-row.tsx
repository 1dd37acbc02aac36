import { useTranslation } from 'react-i18next';

import { MovementLinkRow } from '@/components/movements/movement-link-row';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { formatExerciseVolume } from '@/lib/plans/format-exercise';
import type { PlanExercise } from '@/lib/plans/types';
import { formatDuration } from '@/lib/units/duration';

export function ExerciseRow({ exercise }: { exercise: PlanExercise }) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const { movementId, restSec, note } = exercise;
  return (
    <MovementLinkRow movementId={movementId} pathname="/plans/movement/[id]" description={note?.[language]}>
      <Text variant="footnote" color="secondary">
        <Text variant="sectionLabel" color="accent">
          {formatExerciseVolume(exercise, language)}
        </Text>
        {restSec > 0 && ` · ${t('rest', { duration: formatDuration(restSec) })}`}
      </Text>
    </MovementLinkRow>
  );
}
