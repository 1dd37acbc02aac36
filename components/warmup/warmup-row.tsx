import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing, tabularFigures } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { getMovementName } from '@/lib/movements/catalog';
import { isBarbellLift } from '@/lib/movements/equipment';
import type { Movement } from '@/lib/movements/types';
import { formatDuration } from '@/lib/units/duration';
import type { WarmupDrill } from '@/lib/warmup/schema';
import { formatRxLoad } from '@/lib/workout/format-line';

/** Shows one movement of the warm-up, with a line for each of its `sets`, and opens its detail. */
export function WarmupRow({ movement, sets }: { movement: Movement; sets: readonly WarmupDrill[] }) {
  const { t } = useTranslation('warmup');
  const { loadUnit } = useProfile().profile;
  const name = getMovementName(movement, useLanguage());

  function formatEffort(set: WarmupDrill): string {
    if (set.stage === 'pulse') return t('easyPace');
    if (set.loadPercent) return t('percentOfMax', { percent: set.loadPercent });
    if (set.loadKg) return formatRxLoad({ ...set, rawName: name, loadUnit });
    if (isBarbellLift(movement)) return t('emptyBar');
    return movement.category === 'dumbbell' || movement.category === 'kettlebell' ? t('lightLoad') : '';
  }

  const details = sets
    .map((set) => [set.reps && t('reps', { count: set.reps }), formatEffort(set)].filter(Boolean).join(' · '))
    .join('\n');
  return (
    <Touchable
      testID="warmup-drill"
      onPress={() => router.navigate({ pathname: '/movement/[id]', params: { id: movement.id } })}
      style={styles.row}
    >
      <MovementThumbnail movementId={movement.id} />
      <Column gap="xxs" isFlexible>
        <Text variant="label">{name}</Text>
        {details ? (
          <Text variant="footnote" color="secondary">
            {details}
          </Text>
        ) : null}
      </Column>
      <Row gap="xxs">
        <Text variant="cardTitle" color="accent" style={tabularFigures}>
          {formatDuration(sets.reduce((totalSec, set) => totalSec + set.durationSec, 0))}
        </Text>
        <Icon name="chevron-right" size={24} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
});
