import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import type { PlanSummary } from '@/lib/plans/progress';
import type { PlanSession } from '@/lib/plans/types';

import { ExerciseRow } from './exercise-row';
import { SessionCheckbox } from './session-checkbox';

/** A session that was completed before the card mounted starts collapsed, which keeps the next one in view. */
export function SessionCard({ summary, session }: { summary: PlanSummary; session: PlanSession }) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const isDone = summary.doneAtByIndex.has(session.index);
  const [isCollapsed, setIsCollapsed] = useState(isDone);
  const isExpanded = !isDone || !isCollapsed;
  return (
    <RowGroup>
      <Row>
        <SessionCheckbox summary={summary} session={session} />
        {isDone && (
          <IconButton
            icon={isExpanded ? 'expand-less' : 'expand-more'}
            label={t('exercises', { number: session.index + 1 })}
            aria-expanded={isExpanded}
            onPress={() => setIsCollapsed(isExpanded)}
          />
        )}
      </Row>
      {isExpanded &&
        session.exercises.map((exercise, index) => <ExerciseRow key={index} exercise={exercise} />)}
      {isExpanded && session.isFinalTest && (
        <Text variant="footnote" style={styles.criterion}>
          {summary.plan.finalTest[language]}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  criterion: { padding: spacing.md },
});
