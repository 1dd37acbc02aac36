import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MovementLinkRow } from '@/components/movements/movement-link-row';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useLanguage } from '@/hooks/use-language';
import { useCollection } from '@/hooks/use-storage';
import { findPlan } from '@/lib/plans/catalog';
import { summarizePlan, type PlanSummary } from '@/lib/plans/progress';
import { planProgressDefinition } from '@/storage/definitions/plan-progress';

import { PlanCard } from './plan-card';
import { PlanSchedule } from './plan-schedule';
import { RestartPlanButton } from './restart-plan-button';

function PlanDetails({ summary, onRestart }: { summary: PlanSummary; onRestart: () => void }) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const { plan, status } = summary;
  // The order of the sections is fixed at mount, so that checking the first session moves nothing.
  const [wasStarted] = useState(status !== 'notStarted');
  const prerequisites = (
    <Section label={t('prerequisites')}>
      <RowGroup>
        {plan.prerequisites.map(({ movementId, ...text }) => (
          <MovementLinkRow
            key={movementId}
            movementId={movementId}
            pathname="/plans/movement/[id]"
            description={text[language]}
          />
        ))}
      </RowGroup>
    </Section>
  );
  return (
    <>
      <PlanCard summary={summary} />
      {!wasStarted && prerequisites}
      <PlanSchedule summary={summary} />
      {wasStarted && prerequisites}
      <Notice message={t('guidance')} />
      {status !== 'notStarted' && <RestartPlanButton summary={summary} onRestart={onRestart} />}
    </>
  );
}

export function PlanScreen() {
  const language = useLanguage();
  const plan = findPlan(useLocalSearchParams<{ id: string }>().id);
  const { records, isLoaded } = useCollection(planProgressDefinition);
  const [restartCount, setRestartCount] = useState(0);
  if (!plan) return <MissingRecordScreen />;
  return (
    <Screen key={`${plan.id}:${restartCount}`} title={plan.name[language]}>
      {isLoaded ? (
        <PlanDetails
          summary={summarizePlan(plan, records)}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      ) : (
        <LoadingIndicator />
      )}
    </Screen>
  );
}
