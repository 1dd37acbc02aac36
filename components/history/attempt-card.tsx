import { StyleSheet } from 'react-native';

import { ResultBadges } from '@/components/results/result-badges';
import { ScoreChange } from '@/components/results/score-change';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, tabularFigures } from '@/constants/theme';
import { useScoreDisplay } from '@/hooks/use-score-display';
import { formatDate } from '@/lib/dates/local-date';
import { formatResult } from '@/lib/results/format-score';
import type { Attempt } from '@/lib/results/records';

type Props = { attempt: Attempt; isSelected: boolean; onPress: () => void };

export function AttemptCard({ attempt, isSelected, onPress }: Props) {
  const display = useScoreDisplay();
  const { result } = attempt;
  return (
    <Card testID="attempt-card" onPress={onPress} style={isSelected && styles.selected}>
      <Column gap="xs">
        <Text variant="footnote" color="secondary">
          {formatDate(result.localDate, 'long', display.language)}
        </Text>
        <Row isWrapping>
          <Text variant="header" style={tabularFigures}>
            {formatResult(result, display)}
          </Text>
          <ResultBadges attempt={attempt} />
          <ScoreChange attempt={attempt} variant="chip" />
        </Row>
        {result.notes !== '' && (
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {result.notes}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent },
});
