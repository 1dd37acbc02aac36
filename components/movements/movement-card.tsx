import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { getMovementName } from '@/lib/movements/catalog';
import type { Movement } from '@/lib/movements/types';

type Props = { movement: Movement; onSelect: (movement: Movement) => void };

export function MovementCard({ movement, onSelect }: Props) {
  const { t } = useTranslation('movements');
  const name = getMovementName(movement, useLanguage());
  return (
    <Card testID="movement-card" aria-label={name} onPress={() => onSelect(movement)} style={styles.card}>
      <Row gap="md">
        <MovementThumbnail movementId={movement.id} />
        <Column gap="xs" isFlexible>
          <Text variant="cardTitle">{name}</Text>
          <Row>
            <Tag label={t(`groups.${movement.category}`)} />
            {name !== movement.nameEn && (
              <Text variant="caption" color="secondary" numberOfLines={1} style={styles.englishName}>
                {movement.nameEn}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.sm },
  englishName: { flex: 1 },
});
