import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing, tabularFigures } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { listSplitBars } from '@/lib/history/split-bars';
import type { Result } from '@/lib/results/schema';
import { formatDuration } from '@/lib/units/duration';
import { formatLine } from '@/lib/workout/format-line';

/** One bar per Hyrox split, round or lap. Runs are lighter than stations. */
export function SplitBars({ result }: { result: Result }) {
  const { t } = useTranslation('history');
  const language = useLanguage();
  const bars = listSplitBars(result);
  if (bars.length < 2) return null;
  const labelKey = result.partSnapshot.format === 'free' ? 'detail.lap' : 'detail.round';
  return (
    <Section label={t('detail.splits')}>
      <Card>
        {bars.map(({ index, line, durationSec, fraction }) => (
          <Column key={index} testID="split-bar" gap="xxs">
            <Row>
              <Text variant="footnote" style={styles.label}>
                {line ? formatLine(line, language) : t(labelKey, { number: index + 1 })}
              </Text>
              <Text variant="chip" color="title" style={tabularFigures}>
                {formatDuration(durationSec)}
              </Text>
            </Row>
            <View
              style={[
                styles.bar,
                line?.movementId === 'run' && styles.runBar,
                { width: `${fraction * 100}%` },
              ]}
            />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.accent },
  runBar: { backgroundColor: colors.accentTintBorder },
});
