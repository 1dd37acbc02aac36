import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttemptBreakdown } from '@/components/history/attempt-breakdown';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { radii } from '@/constants/theme';
import { useHistoryIndex } from '@/hooks/use-history';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { Result } from '@/lib/results/schema';
import { saveResult } from '@/storage/result-repository';

import { AttemptSummary } from './attempt-summary';
import { ResultHeading } from './result-heading';

export function ResultSavedScreen({ result, onDone }: { result: Result; onDone: () => void }) {
  const { t } = useTranslation(['results', 'common']);
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const { index, isLoaded } = useHistoryIndex();
  const attempt = index.getAttempt(result);
  const attempts = index.listAttempts(result);
  const { backgroundColor, color } = TONES[attempt.isPR ? 'amber' : 'accent'];

  async function closeScreen() {
    // Repeating the save removes a pending record that an interrupted save left, and otherwise writes nothing.
    if (await runWrite(() => saveResult(database, result))) onDone();
  }

  return (
    <Screen
      title={t('saved.title')}
      hasBackButton={false}
      footer={<Button label={t('common:done')} onPress={closeScreen} />}
    >
      {isLoaded ? (
        <>
          <Column>
            <View style={[styles.circle, { backgroundColor }]}>
              <Icon name={attempt.isPR ? 'emoji-events' : 'check'} size={32} color={color} />
            </View>
            {attempt.isPR && (
              <Text variant="cardTitle" color="amber" align="center">
                {t('saved.newRecord')}
              </Text>
            )}
            <ResultHeading result={result} align="center" />
          </Column>
          <AttemptSummary attempt={attempt} attempts={attempts} />
          {attempt.score && attempts.length === 1 && <Notice icon="flag" message={t('saved.firstAttempt')} />}
          <AttemptBreakdown attempt={attempt} attempts={attempts} />
        </>
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
