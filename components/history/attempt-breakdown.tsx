import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { tabularFigures } from '@/constants/theme';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { selectChartAttempts } from '@/lib/history/chart-geometry';
import { formatSet } from '@/lib/results/format-score';
import type { Attempt } from '@/lib/results/records';

import { ProgressChart } from './progress-chart';
import { SplitBars } from './split-bars';

/** The sections that `attempt` has data for: progress among `attempts`, notes, sets and splits. */
export function AttemptBreakdown({ attempt, attempts }: { attempt: Attempt; attempts: readonly Attempt[] }) {
  const { t } = useTranslation(['history', 'results']);
  const display = useScoreDisplay();
  const { id, notes, completedSets = [] } = attempt.result;
  const chartAttempts = selectChartAttempts(attempts, attempt);
  return (
    <>
      {chartAttempts.length > 1 && (
        <Section label={t('detail.progress')}>
          <ProgressChart attempts={chartAttempts} selectedId={id} />
        </Section>
      )}
      {notes !== '' && (
        <Section label={t('results:fields.notes')}>
          <Text selectable>{notes}</Text>
        </Section>
      )}
      {completedSets.length > 0 && (
        <Section label={t('detail.sets')}>
          <Card>
            {completedSets.map((set, index) => (
              <Row key={index} testID="completed-set" style={styles.set}>
                <Text color="secondary">{t('detail.set', { number: index + 1 })}</Text>
                <Text variant="label" style={tabularFigures}>
                  {formatSet(set, display.loadUnit)}
                </Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
      <SplitBars result={attempt.result} />
    </>
  );
}

const styles = StyleSheet.create({
  set: { justifyContent: 'space-between' },
});
