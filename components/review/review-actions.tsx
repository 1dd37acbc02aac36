import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { formatPartName } from '@/lib/workout/format-part';
import { deriveTitle } from '@/lib/workout/title';
import { goBack } from '@/services/navigation';
import { findRecentPendingResult } from '@/storage/result-repository';

import type { EditorProps } from './workout-editor-loader';

/** Logs a result without the timer, and deletes a stored workout. */
export function ReviewActions({ editor }: EditorProps) {
  const { t } = useTranslation(['review', 'common']);
  const language = useLanguage();
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const [isSelectingPart, setIsSelectingPart] = useState(false);
  const { id: workoutId, parts } = editor.workout;

  async function logResult(partIndex: number) {
    setIsSelectingPart(false);
    await runWrite(async () => {
      await editor.saveChanges();
      // A new result beside the timer's pending one would log the same attempt twice.
      const part = parts[partIndex];
      const pendingResult = part && (await findRecentPendingResult(database, part.id));
      if (pendingResult)
        router.navigate({ pathname: '/result/pending/[id]', params: { id: pendingResult.id } });
      else router.navigate({ pathname: '/result/new', params: { workoutId, partIndex } });
    });
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(editor.deleteWorkout))) goBack();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="edit-note"
          title={t('logResult')}
          onPress={() => (parts.length > 1 ? setIsSelectingPart(true) : logResult(0))}
        />
        {editor.isStored && (
          <ListRow
            icon="delete"
            color="danger"
            title={t('deletion.action')}
            trailing={null}
            onPress={confirmDeletion}
          />
        )}
      </RowGroup>
      {isSelectingPart && (
        <Sheet title={t('selectPart')} onClose={() => setIsSelectingPart(false)}>
          <RowGroup>
            {parts.map((part) => (
              <ListRow
                key={part.id}
                title={formatPartName(part, language)}
                description={deriveTitle([part], language)}
                onPress={() => logResult(part.order)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
