import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useCollection } from '@/hooks/use-storage';
import { SKILL_PLANS } from '@/lib/plans/catalog';
import { PLAN_STATUSES, summarizePlan } from '@/lib/plans/progress';
import { planProgressDefinition } from '@/storage/definitions/plan-progress';

import { PlanListSection } from './plan-list-section';

export function PlansScreen() {
  const { t } = useTranslation(['plans', 'common']);
  const { records, isLoaded } = useCollection(planProgressDefinition);
  const summaries = SKILL_PLANS.map((plan) => summarizePlan(plan, records));
  return (
    <Screen title={t('common:tabs.plans')} hasBackButton={false}>
      {isLoaded ? (
        PLAN_STATUSES.map((status) => (
          <PlanListSection
            key={status}
            label={t(`statuses.${status}`)}
            summaries={summaries.filter((summary) => summary.status === status)}
          />
        ))
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
