import { useTranslation } from 'react-i18next';

import { useCollection } from '@/hooks/use-storage';
import { listPlansForMovement } from '@/lib/plans/catalog';
import { summarizePlan } from '@/lib/plans/progress';
import { planProgressDefinition } from '@/storage/definitions/plan-progress';

import { PlanListSection } from './plan-list-section';

export function RelatedPlansSection({ movementId }: { movementId: string }) {
  const { t } = useTranslation('movements');
  const { records } = useCollection(planProgressDefinition);
  const summaries = listPlansForMovement(movementId).map((plan) => summarizePlan(plan, records));
  return <PlanListSection label={t('plans')} summaries={summaries} />;
}
