import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useHasPainted } from '@/hooks/use-has-painted';
import { useMealPlan } from '@/hooks/use-meal-plan';
import { formatTimeOfDay } from '@/lib/meals/schedule';

/** Mounts its content after the first frame, so that Home does not wait for the meal plan. */
export function MealSummarySection() {
  return useHasPainted() ? <MealSummary /> : null;
}

function MealSummary() {
  const { t } = useTranslation('meals');
  const day = useMealPlan();
  if (!day) return null;
  const { plan, nextMeal } = day;
  return (
    <Section label={t('summary.title')}>
      <Card testID="meal-summary" onPress={() => router.navigate('/meals')}>
        <Column gap="xxs">
          {nextMeal && (
            <Text variant="chip" color="accent">
              {t('summary.nextMeal', {
                time: formatTimeOfDay(nextMeal.minute),
                slot: t(`slots.${nextMeal.slot}`),
              })}
            </Text>
          )}
          <Text variant="cardTitle">{nextMeal ? nextMeal.mainDish.name : t('summary.finished')}</Text>
          <Text variant="footnote" color="secondary">
            {t('summary.totals', plan.totals)}
          </Text>
        </Column>
      </Card>
    </Section>
  );
}
