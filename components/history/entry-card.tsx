import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ResultBadges } from '@/components/results/result-badges';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { tabularFigures } from '@/constants/theme';
import { useScoreDisplay } from '@/hooks/use-score-display';
import type { HistoryEntry } from '@/lib/history/entries';
import type { HistoryIndex } from '@/lib/history/history-index';
import { formatResult } from '@/lib/results/format-score';
import { describePart } from '@/lib/results/part-title';
import { getMainPart } from '@/lib/workout/main-part';

function openEntry({ type, id }: HistoryEntry) {
  if (type === 'workout') router.navigate({ pathname: '/workout/[id]', params: { id } });
  else router.navigate({ pathname: '/history/[id]', params: { id } }, { withAnchor: true });
}

type Props = { entry: HistoryEntry; index: HistoryIndex; dateLabel?: string };

export function EntryCard({ entry, index, dateLabel }: Props) {
  const { t } = useTranslation('history');
  const display = useScoreDisplay();
  const isResult = entry.type === 'result';
  const part = isResult ? entry.result.partSnapshot : getMainPart(entry.workout.parts);
  const title = isResult ? entry.result.workoutTitle : entry.workout.title;
  const description = [dateLabel, describePart(part, title, display.language)].filter(Boolean).join(' · ');
  return (
    <Card testID="history-entry" onPress={() => openEntry(entry)}>
      <View>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {description ? (
          <Text variant="footnote" color="secondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
      </View>
      {isResult ? (
        <Row isWrapping>
          <Text variant="header" style={tabularFigures}>
            {formatResult(entry.result, display)}
          </Text>
          <ResultBadges attempt={index.getAttempt(entry.result)} />
        </Row>
      ) : (
        <Row isWrapping>
          <Tag tone="neutral" label={t('noResult')} />
          {entry.workout.source === 'shared' && <Tag icon="link" label={t('shared')} />}
        </Row>
      )}
    </Card>
  );
}
