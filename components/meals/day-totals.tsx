import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DayPlan } from '@/lib/meals/day-plan';

export function DayTotals({ plan: { totals, target } }: { plan: DayPlan }) {
  const { t } = useTranslation('meals');
  const figures = [
    { value: totals.kcal, label: t('totals.target', { kcal: target.kcal }) },
    { value: t('grams', { grams: totals.proteinG }), label: t('totals.protein') },
  ];
  return (
    <Card testID="day-totals">
      <Row>
        {figures.map(({ value, label }) => (
          <Column key={label} accessible isFlexible gap="xxs">
            <Text variant="figure" align="center">
              {value}
            </Text>
            <Text variant="footnote" color="secondary" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="muted" align="center">
        {t('totals.otherNutrients', totals)}
      </Text>
    </Card>
  );
}
