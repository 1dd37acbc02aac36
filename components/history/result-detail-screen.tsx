import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { useHistoryIndex } from '@/hooks/use-history';
import { useRepeatResult } from '@/hooks/use-repeat-result';
import { useServices } from '@/hooks/use-services';
import { useRecord } from '@/hooks/use-storage';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { goBack } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { resultDefinition } from '@/storage/definitions/result';
import { deleteResult } from '@/storage/result-repository';

import { AttemptList } from './attempt-list';

export function ResultDetailScreen({ id }: { id: string }) {
  const { t } = useTranslation(['history', 'results', 'common']);
  const { database } = useServices();
  const { record: result } = useRecord(resultDefinition, id);
  const { index, isLoaded } = useHistoryIndex();
  const { runWrite } = useStorageWrite();
  const repeatResult = useRepeatResult();
  // Keeps "not found" from showing while the screen closes.
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('results:delete.title'),
      message: t('results:delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    if (!(await runWrite(() => deleteResult(database, id)))) return setIsDeleting(false);
    showToast('success', t('results:delete.done'));
    goBack();
  }

  if (!isLoaded || isDeleting) return <LoadingScreen />;
  if (!result) return <MissingRecordScreen />;
  return (
    <Screen
      title={result.workoutTitle}
      isScrollable={false}
      headerActions={
        <IconButton icon="delete" label={t('results:delete.action')} onPress={confirmDeletion} />
      }
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            icon="edit"
            label={t('common:edit')}
            onPress={() => router.navigate({ pathname: '/result/edit/[id]', params: { id } })}
          />
          <Button
            isFlexible
            icon="replay"
            label={t('detail.repeat')}
            onPress={() => runWrite(() => repeatResult(result))}
          />
        </Row>
      }
    >
      <AttemptList
        attempt={index.getAttempt(result)}
        attempts={index.listAttempts(result)}
        onSelect={(resultId) => router.setParams({ id: resultId })}
      />
    </Screen>
  );
}
