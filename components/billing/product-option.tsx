import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';
import type { Product } from '@/lib/billing/products';

type Props = { product: Product; savingPercent: number; isSelected: boolean; onSelect: () => void };

export function ProductOption({ product, savingPercent, isSelected, onSelect }: Props) {
  const { t } = useTranslation('billing');
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card style={isSelected && styles.selected}>
        <Row>
          <Icon
            name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={isSelected ? 'accent' : 'muted'}
          />
          <Column isFlexible gap="xxs">
            <Row isWrapping gap="xs">
              <Text variant="cardTitle">{t(`${product.period}.name`)}</Text>
              {savingPercent > 0 && <Tag label={t('saving', { percent: savingPercent })} />}
            </Row>
            <Text variant="footnote" color="secondary">
              {product.trialDayCount ? t('trial', { days: product.trialDayCount }) : t('cancelAnytime')}
            </Text>
          </Column>
          <Column gap="xxs">
            <Text variant="header" align="right">
              {product.displayPrice}
            </Text>
            <Text variant="caption" color="secondary" align="right">
              {t(`${product.period}.period`)}
            </Text>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.accent, backgroundColor: colors.screen },
});
