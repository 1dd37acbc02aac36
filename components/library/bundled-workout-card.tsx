import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useOpenBundledWorkout } from '@/hooks/use-open-bundled-workout';
import { getMovementName } from '@/lib/movements/catalog';
import { estimateDurationSec } from '@/lib/workout/estimate-duration';
import { getFormatName } from '@/lib/workout/format-part';
import { listMovements } from '@/lib/workout/list-movements';
import { localizeWorkout, type WorkoutTemplate } from '@/lib/workout/template';

const MAX_THUMBNAIL_COUNT = 4;

type Props = {
  template: WorkoutTemplate;
  /** Replaces the list of movement names. */
  description?: string;
  testID: string;
};

export function BundledWorkoutCard({ template, description, testID }: Props) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const openWorkout = useOpenBundledWorkout();
  const { title, parts } = template;
  const movements = listMovements(parts);
  const hiddenCount = movements.length - MAX_THUMBNAIL_COUNT;
  return (
    <Card testID={testID} onPress={() => openWorkout(localizeWorkout(template, language))}>
      <Row gap="xs" isWrapping>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Row gap="xs">
          <Tag label={parts.map(({ format }) => getFormatName(format, language)).join(' + ')} />
          <Tag
            tone="neutral"
            label={t('estimatedMinutes', { minutes: Math.round(estimateDurationSec(parts) / 60) })}
          />
        </Row>
      </Row>
      <Row>
        {movements.slice(0, MAX_THUMBNAIL_COUNT).map(({ id }) => (
          <MovementThumbnail key={id} movementId={id} />
        ))}
        {hiddenCount > 0 && <Text variant="chip" color="secondary">{`+${hiddenCount}`}</Text>}
      </Row>
      <Text variant="footnote" color="secondary" numberOfLines={2}>
        {description ?? movements.map((movement) => getMovementName(movement, language)).join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
});
