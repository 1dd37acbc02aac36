import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { formatDate } from '@/lib/dates/local-date';
import type { PlanSummary } from '@/lib/plans/progress';
import type { PlanSession } from '@/lib/plans/types';
import { completePlanSession, reopenPlanSession } from '@/storage/plan-progress-repository';

export function SessionCheckbox({ summary, session }: { summary: PlanSummary; session: PlanSession }) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const { database } = useServices();
  const { runWrite } = useStorageWrite();
  const planId = summary.plan.id;
  const sessionIndex = session.index;
  const doneAt = summary.doneAtByIndex.get(sessionIndex);
  const isDone = doneAt !== undefined;
  const isNext = session === summary.nextSession;

  function toggleSession() {
    return isDone
      ? reopenPlanSession(database, planId, sessionIndex)
      : completePlanSession(database, { planId, sessionIndex, doneAt: new Date().toISOString() });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      onPress={() => runWrite(toggleSession)}
      style={[styles.checkbox, isNext && styles.next]}
    >
      <Icon
        name={isDone ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={isDone ? 'success' : 'accent'}
      />
      <Column gap="xxs" isFlexible>
        <Text variant="cardTitle">
          {session.isFinalTest ? t('finalTest') : t('session', { number: sessionIndex + 1 })}
        </Text>
        {isDone && (
          <Text variant="caption" color="secondary">
            {t('doneOn', { date: formatDate(doneAt, 'short', language) })}
          </Text>
        )}
      </Column>
      {isNext && <Tag icon="play-arrow" label={t('next')} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    minHeight: sizes.button + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  next: { backgroundColor: colors.accentTint },
});
