import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import type { Meal } from '@/lib/meals/types';

import { ServingRow } from './serving-row';

export function MealCard({ meal, onSwap }: { meal: Meal; onSwap: () => void }) {
  const { t } = useTranslation('meals');
  return (
    <View testID={`meal-${meal.slot}`}>
      <RowGroup>
        {meal.servings.map((serving) => (
          <ServingRow key={serving.dish.id} serving={serving} isMainDish={serving.dish === meal.mainDish} />
        ))}
        <Button
          variant="plain"
          icon="swap-horiz"
          label={t('swap.action')}
          aria-label={t('swap.label', { slot: t(`slots.${meal.slot}`) })}
          onPress={onSwap}
        />
      </RowGroup>
    </View>
  );
}
