import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { swapDish, type PlanInput } from '@/lib/meals/day-plan';
import { listAlternativeDishes } from '@/lib/meals/menu';
import type { MainDish, Meal } from '@/lib/meals/types';
import { mealDayDefinition } from '@/storage/definitions/meal-day';

type Props = { input: PlanInput; meal: Meal; onClose: () => void };

export function SwapSheet({ input, meal: { slot, mainDish }, onClose }: Props) {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const mealDays = useServices().database.getCollection(mealDayDefinition);
  const { runWrite } = useStorageWrite();
  const saveSwap = (dish: MainDish) =>
    runWrite(() => mealDays.save(input.date, swapDish(input, slot, dish)).then(onClose));
  return (
    <Sheet title={t('swap.action')} onClose={onClose}>
      <Text variant="footnote" color="secondary">
        {t('swap.description', { dishName: mainDish.name })}
      </Text>
      <RowGroup>
        {listAlternativeDishes(input, slot).map((dish) => (
          <ListRow
            key={dish.id}
            title={dish.name}
            description={dish.description[language]}
            trailing={null}
            onPress={() => saveSwap(dish)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
