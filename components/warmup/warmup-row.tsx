import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MovementLinkRow } from '@/components/movements/movement-link-row';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { isBarbellLift } from '@/lib/movements/equipment';
import type { Movement } from '@/lib/movements/types';
import { formatDuration } from '@/lib/units/duration';
import type { WarmupDrill } from '@/lib/warmup/schema';
import { formatRxLoad } from '@/lib/workout/format-line';

/** Shows one movement of the warm-up, with a line for each of its `sets`, and opens its detail. */
export function WarmupRow({ movement, sets }: { movement: Movement; sets: readonly WarmupDrill[] }) {
  const { t } = useTranslation('warmup');
  const { loadUnit } = useProfile().profile;

  function formatEffort(set: WarmupDrill): string {
    if (set.stage === 'pulse') return t('easyPace');
    if (set.loadPercent) return t('percentOfMax', { percent: set.loadPercent });
    if (set.loadKg) return formatRxLoad({ ...set, rawName: '', loadUnit });
    if (isBarbellLift(movement)) return t('emptyBar');
    return movement.category === 'dumbbell' || movement.category === 'kettlebell' ? t('lightLoad') : '';
  }

  return (
    <View testID="warmup-drill">
      <MovementLinkRow movementId={movement.id} pathname="/movement/[id]">
        {sets.map((set, index) => (
          <Text key={index} variant="footnote" color="secondary">
            <Text variant="sectionLabel" color="accent">
              {formatDuration(set.durationSec)}
            </Text>
            {[set.reps && t('reps', { count: set.reps }), formatEffort(set)]
              .filter(Boolean)
              .map((detail) => ` · ${detail}`)}
          </Text>
        ))}
      </MovementLinkRow>
    </View>
  );
}
