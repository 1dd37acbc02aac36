import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import type { SkillPlan } from '@/lib/plans/types';

type Props = { plan: SkillPlan; weekNumber: number; onChange: (weekNumber: number) => void };

export function WeekPager({ plan, weekNumber, onChange }: Props) {
  const { t } = useTranslation('plans');
  const language = useLanguage();
  const week = plan.schedule[weekNumber - 1];
  return (
    <Column>
      <Row>
        <IconButton
          icon="chevron-left"
          color="accent"
          label={t('previousWeek')}
          disabled={weekNumber === 1}
          onPress={() => onChange(weekNumber - 1)}
          style={styles.button}
        />
        <Column gap="xxs" isFlexible aria-live="polite">
          <Text variant="tag" color="accent" align="center">
            {t('weekOfTotal', { number: weekNumber, weekCount: plan.weeks })}
          </Text>
          <Text variant="cardTitle" align="center">
            {week?.title[language]}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          color="accent"
          label={t('nextWeek')}
          disabled={weekNumber === plan.weeks}
          onPress={() => onChange(weekNumber + 1)}
          style={styles.button}
        />
      </Row>
      <Text variant="footnote" color="secondary" align="center">
        {week?.advice[language]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, backgroundColor: colors.accentTint },
});
