import { router } from 'expo-router';

import { Section } from '@/components/ui/section';
import type { PlanSummary } from '@/lib/plans/progress';

import { PlanCard } from './plan-card';

/** The anchor puts the list of plans below a plan that is opened from another tab. */
function openPlan(id: string): void {
  router.navigate({ pathname: '/plans/[id]', params: { id } }, { withAnchor: true });
}

export function PlanListSection({ label, summaries }: { label: string; summaries: readonly PlanSummary[] }) {
  if (summaries.length === 0) return null;
  return (
    <Section label={label}>
      {summaries.map((summary) => (
        <PlanCard key={summary.plan.id} summary={summary} onPress={() => openPlan(summary.plan.id)} />
      ))}
    </Section>
  );
}
