import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { formatDate } from '@/lib/dates/local-date';
import type { PlanSession, SkillPlan } from '@/lib/plans/types';
import { completePlanSession, reopenPlanSession } from '@/storage/plan-progress-repository';

import { ExerciseRow } from './exercise-row';

type Props = { plan: SkillPlan; session: PlanSession; doneAt: string | undefined; isNext: boolean };

export function SessionCard({ plan, session, doneAt, isNext }: Props) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const isDone = doneAt !== undefined;

  function toggleSession() {
    return isDone
      ? reopenPlanSession(database, plan.id, session.index)
      : completePlanSession(database, {
          planId: plan.id,
          sessionIndex: session.index,
          doneAt: new Date().toISOString(),
        });
  }

  return (
    <RowGroup>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        onPress={() => runWrite(toggleSession)}
        style={[styles.header, isNext && styles.nextHeader]}
      >
        <Icon
          name={isDone ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          color={isDone ? 'success' : 'accent'}
        />
        <Text variant="cardTitle" style={styles.title}>
          {session.isFinalTest ? t('finalTest') : t('session', { number: session.index + 1 })}
        </Text>
        {isNext && <Tag icon="play-arrow" label={t('next')} />}
        {isDone && (
          <Text variant="footnote" color="secondary">
            {t('doneOn', { date: formatDate(doneAt, 'short', language) })}
          </Text>
        )}
      </Touchable>
      {session.exercises.map((exercise, index) => (
        <ExerciseRow key={index} exercise={exercise} />
      ))}
      {session.isFinalTest && (
        <Text variant="footnote" style={styles.criterion}>
          {plan.finalTest[language]}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  nextHeader: { backgroundColor: colors.accentTint },
  title: { flex: 1 },
  criterion: { padding: spacing.md },
});
