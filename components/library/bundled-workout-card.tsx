import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useOpenBundledWorkout } from '@/hooks/use-open-bundled-workout';
import { formatPrescription } from '@/lib/library/format-prescription';
import { estimateDurationSec } from '@/lib/workout/estimate-duration';
import { getFormatName } from '@/lib/workout/format-part';
import { listMovements } from '@/lib/workout/list-movements';
import { localizeWorkout, type WorkoutTemplate } from '@/lib/workout/template';

const MAX_THUMBNAIL_COUNT = 4;

type Props = {
  template: WorkoutTemplate;
  /** Replaces the prescription. */
  description?: string;
  testID: string;
};

export function BundledWorkoutCard({ template, description, testID }: Props) {
  const { t } = useTranslation('library');
  const language = useLanguage();
  const openWorkout = useOpenBundledWorkout();
  const draft = localizeWorkout(template, language);
  const { title, parts } = draft;
  const formatLabel = parts.map(({ format }) => getFormatName(format, language)).join(' + ');
  const movements = listMovements(parts);
  const hiddenCount = movements.length - MAX_THUMBNAIL_COUNT;
  return (
    <Card testID={testID} onPress={() => openWorkout(draft)}>
      <Row gap="xs" isWrapping>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <Row gap="xs">
          {!title.startsWith(formatLabel) && <Tag label={formatLabel} />}
          <Tag
            tone="neutral"
            label={t('estimatedMinutes', { minutes: Math.round(estimateDurationSec(parts) / 60) })}
          />
        </Row>
      </Row>
      <Row isWrapping>
        {movements.slice(0, MAX_THUMBNAIL_COUNT).map(({ id }) => (
          <MovementThumbnail key={id} movementId={id} />
        ))}
        {hiddenCount > 0 && <Text variant="chip" color="secondary">{`+${hiddenCount}`}</Text>}
        <Text variant="footnote" color="secondary" numberOfLines={3} style={styles.description}>
          {description ?? formatPrescription(draft, language)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  // Sits beside the thumbnails when this width is free, and wraps below them otherwise.
  description: { flexGrow: 1, flexBasis: 150 },
});
