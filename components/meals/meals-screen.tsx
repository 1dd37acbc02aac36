import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingTimeField } from '@/components/profile/training-time-field';
import { Column } from '@/components/ui/layout';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useMealPlan } from '@/hooks/use-meal-plan';
import { formatDate } from '@/lib/dates/local-date';
import type { MealSlot } from '@/lib/meals/schema';

import { DayTimeline } from './day-timeline';
import { DayTotals } from './day-totals';
import { SwapSheet } from './swap-sheet';
import { TargetNotice } from './target-notice';

export function MealsScreen() {
  const { t } = useTranslation(['meals', 'common']);
  const language = useLanguage();
  const day = useMealPlan();
  const [swapSlot, setSwapSlot] = useState<MealSlot>();
  if (!day) return <LoadingScreen title={t('title')} />;
  const { input, plan, nextMeal } = day;
  const swapMeal = plan.meals.find(({ slot }) => slot === swapSlot);
  return (
    <Screen title={t('title')}>
      <Column>
        <DayTotals plan={plan} />
        <TargetNotice target={plan.target} isWeightAssumed={input.bodyWeightKg === undefined} />
        <RowGroup>
          <TrainingTimeField />
        </RowGroup>
      </Column>
      <Section label={formatDate(input.date, 'weekday', language)}>
        <DayTimeline plan={plan} nextSlot={nextMeal?.slot} onSwap={setSwapSlot} />
      </Section>
      <Column>
        <Text variant="caption" color="muted">
          {t('credit')}
        </Text>
        <Text variant="caption" color="muted">
          {t('common:disclaimer')}
        </Text>
      </Column>
      {swapMeal && <SwapSheet input={input} meal={swapMeal} onClose={() => setSwapSlot(undefined)} />}
    </Screen>
  );
}
