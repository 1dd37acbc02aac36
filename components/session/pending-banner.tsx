import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { formatDate } from '@/lib/dates/local-date';
import type { PendingResult } from '@/lib/results/schema';
import { getFormatName } from '@/lib/workout/format-part';
import { isTitleDerived } from '@/lib/workout/title';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';

export function PendingBanner({
  pendingResult: { id, workoutTitle, partSnapshot, finishedAt },
}: {
  pendingResult: PendingResult;
}) {
  const { t } = useTranslation('session');
  const language = useLanguage();
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const partName = partSnapshot.label || getFormatName(partSnapshot.format, language);

  async function dismissResult() {
    if (
      await requestConfirmation({
        ...t('pending.confirmation', { returnObjects: true }),
        isDestructive: true,
      })
    )
      await runWrite(() => database.getCollection(pendingResultDefinition).remove(id));
  }

  return (
    <Card testID="pending-banner" style={styles.banner}>
      <Row gap="md">
        <Icon name="edit-note" size={28} color="accent" />
        <Column isFlexible gap="xxs">
          <Row isWrapping style={styles.heading}>
            <Text variant="cardTitle">{t('pending.title')}</Text>
            <Text variant="caption" color="secondary">
              {formatDate(finishedAt, 'short', language)}
            </Text>
          </Row>
          <Text variant="footnote" color="secondary" numberOfLines={2}>
            {isTitleDerived({ title: workoutTitle, parts: [partSnapshot] })
              ? workoutTitle
              : `${workoutTitle} · ${partName}`}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button variant="plain" label={t('pending.dismiss')} onPress={dismissResult} />
        <Button
          isFlexible
          label={t('pending.log')}
          onPress={() => router.navigate({ pathname: '/result/pending/[id]', params: { id } })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  banner: { borderColor: colors.accentTintBorder, backgroundColor: colors.accentTint },
});
