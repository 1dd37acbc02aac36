import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, spacing, tabularFigures } from '@/constants/theme';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { formatDate } from '@/lib/dates/local-date';
import { formatResult } from '@/lib/results/format-score';
import type { Attempt } from '@/lib/results/records';

import { ResultBadges } from './result-badges';
import { ScoreChange } from './score-change';

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column isFlexible gap="xxs">
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** The score of `attempt` above its change from the attempt before and the best score among `attempts`. */
export function AttemptSummary({ attempt, attempts }: { attempt: Attempt; attempts: readonly Attempt[] }) {
  const { t } = useTranslation('results');
  const display = useScoreDisplay();
  const series = attempts.filter(({ seriesKey }) => seriesKey === attempt.seriesKey);
  const bestAttempt = series.find(({ isBest }) => isBest);
  return (
    <Card testID="attempt-summary">
      <Text variant="footnote" color="secondary" align="center">
        {formatDate(attempt.result.localDate, 'long', display.language)}
      </Text>
      <Row isWrapping style={styles.score}>
        <Text variant="display" align="center" style={tabularFigures}>
          {formatResult(attempt.result, display)}
        </Text>
        <ResultBadges attempt={attempt} />
      </Row>
      {bestAttempt && series.length > 1 && (
        <Row style={styles.figures}>
          {attempt.previousScore && (
            <Figure label={t('figures.change')}>
              <ScoreChange attempt={attempt} variant="header" align="center" />
            </Figure>
          )}
          <Figure label={t('figures.best')}>
            <Text variant="header" align="center">
              {formatResult(bestAttempt.result, display)}
            </Text>
          </Figure>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  score: { justifyContent: 'center' },
  figures: {
    alignItems: 'flex-start',
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
