import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { PlanSummary } from '@/lib/plans/progress';

export function PlanProgressBar({ summary: { plan, doneAtByIndex, nextSession } }: { summary: PlanSummary }) {
  const { t } = useTranslation('plans');
  const doneCount = doneAtByIndex.size;
  const sessionCount = plan.sessions.length;
  const label = t('progress', { doneCount, sessionCount });
  return (
    <Column gap="xs">
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={sessionCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        <View
          style={[
            styles.fill,
            !nextSession && styles.completedFill,
            { width: `${(100 * doneCount) / sessionCount}%` },
          ]}
        />
      </View>
      <Text variant="caption" color="secondary">
        {nextSession && doneCount > 0 ? `${label} · ${t('week', { number: nextSession.weekNumber })}` : label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  completedFill: { backgroundColor: colors.success },
});
