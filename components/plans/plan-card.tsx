import { useTranslation } from 'react-i18next';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import type { PlanSummary } from '@/lib/plans/progress';

import { PlanProgressBar } from './plan-progress-bar';

const THUMBNAIL_SIZE = 64;

/** With `onPress` it is a list entry; without it, it heads the plan's own screen, whose title is the name. */
export function PlanCard({ summary, onPress }: { summary: PlanSummary; onPress?: () => void }) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const { plan, status } = summary;
  const isListEntry = onPress !== undefined;
  return (
    <Card testID="plan-card" onPress={onPress}>
      <Row gap="md">
        <MovementThumbnail movementId={plan.movementId} size={THUMBNAIL_SIZE} />
        <Column gap="xxs" isFlexible>
          {isListEntry && <Text variant="cardTitle">{plan.name[language]}</Text>}
          <Text variant="tag" color="accent">
            {t('length', { weekCount: plan.weeks, dayCount: plan.sessions.length / plan.weeks })}
          </Text>
          <Text variant="footnote" color="secondary">
            {plan.summary[language]}
          </Text>
        </Column>
      </Row>
      {(!isListEntry || status !== 'notStarted') && <PlanProgressBar summary={summary} />}
    </Card>
  );
}
