import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MovementAnimation } from '@/components/drawings/movement-animation';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors, radii } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { listOtherNames } from '@/lib/movements/other-names';
import type { Movement } from '@/lib/movements/types';

const DRAWING_SIZE = 232;

export function MovementOverview({ movement }: { movement: Movement }) {
  const { t } = useTranslation('movements');
  const otherNames = listOtherNames(movement, useLanguage());
  const categoryLabel = t(`groups.${movement.category}`);
  const equipmentLabels = movement.equipment
    .map((equipment) => t(`equipment.${equipment}`))
    .filter((label) => label !== categoryLabel);
  return (
    <Column>
      <View style={styles.panel}>
        <MovementAnimation movementId={movement.id} size={DRAWING_SIZE} />
      </View>
      <Row gap="xs" isWrapping>
        <Tag label={categoryLabel} />
        {equipmentLabels.map((label) => (
          <Tag key={label} tone="neutral" label={label} />
        ))}
        {movement.equipment.length === 0 && <Tag tone="neutral" label={t('equipment.none')} />}
      </Row>
      {otherNames.length > 0 && (
        <Text variant="footnote" color="secondary">
          {t('otherNames', { names: otherNames.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', borderRadius: radii.card, backgroundColor: colors.inset },
});
