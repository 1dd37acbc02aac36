import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation-dialog';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { PlanSummary } from '@/lib/plans/progress';
import { clearPlanProgress } from '@/storage/plan-progress-repository';

export function RestartPlanButton({ summary, onRestart }: { summary: PlanSummary; onRestart: () => void }) {
  const { t } = useTranslation('plans');
  const { database } = useServices();
  const { runWrite, isWriting } = useStorageWrite();

  async function restartPlan() {
    const isConfirmed = await requestConfirmation({
      title: t('restart.title'),
      message: t('restart.message', { count: summary.doneAtByIndex.size }),
      confirmLabel: t('restart.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(() => clearPlanProgress(database, summary.plan)))) onRestart();
  }

  return (
    <Button
      label={t('restart.action')}
      variant="plain"
      icon="restart-alt"
      isLoading={isWriting}
      onPress={restartPlan}
    />
  );
}
