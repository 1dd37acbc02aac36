import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { useDeleteAllData } from '@/hooks/use-delete-all-data';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { showToast } from '@/services/toast';

export function DeleteAllRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAll' });
  const deleteAllData = useDeleteAllData();
  const { runTask } = useExclusiveTask(() => showToast('error', t('error')));

  const confirmDeletion = () =>
    runTask(async () => {
      const options = {
        title: t('title'),
        message: t('message'),
        confirmLabel: t('confirm'),
        isDestructive: true,
      };
      if (await requestConfirmation(options)) await deleteAllData();
    });

  return (
    <RowGroup>
      <ListRow icon="delete" color="danger" title={t('label')} trailing={null} onPress={confirmDeletion} />
    </RowGroup>
  );
}
