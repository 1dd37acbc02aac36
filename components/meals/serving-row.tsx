import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing, tabularFigures } from '@/constants/theme';
import { INGREDIENTS } from '@/content/ingredients';
import { useLanguage } from '@/hooks/use-language';
import { formatPortion } from '@/lib/meals/format-portion';
import type { Portion, Serving } from '@/lib/meals/types';

function PortionRow({ portion }: { portion: Portion }) {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const { state } = INGREDIENTS[portion.ingredientId].measure;
  return (
    <Row accessible testID="portion" style={styles.portion}>
      <Text variant="footnote" style={styles.flexibleText}>
        {formatPortion(portion, language)}
      </Text>
      <Text variant="footnote" color="muted" style={tabularFigures}>
        {t('grams', { grams: Math.round(portion.grams) })}
        {state && ` ${t(`states.${state}`)}`}
      </Text>
    </Row>
  );
}

/** A dish with its defining portions. It expands to every ingredient. */
export function ServingRow({
  serving: { dish, portions, nutrients },
  isMainDish,
}: {
  serving: Serving;
  isMainDish: boolean;
}) {
  const { t } = useTranslation('meals');
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const portionSummary = portions
    .slice(0, isMainDish ? 2 : 1)
    .map((portion) => formatPortion(portion, language))
    .join(', ');
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Row gap="xs">
          <Text
            testID={isMainDish ? 'main-dish' : undefined}
            variant={isMainDish ? 'label' : 'body'}
            style={styles.flexibleText}
          >
            {dish.name}
          </Text>
          <Text variant="footnote" color="secondary" style={tabularFigures}>
            {t('kcal', nutrients)}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} />
        </Row>
        <Text variant="footnote" color="secondary">
          {isExpanded ? dish.description[language] : portionSummary}
        </Text>
      </Touchable>
      {isExpanded && (
        <Column gap="xs" style={styles.portions}>
          {portions.map((portion) => (
            <PortionRow key={portion.ingredientId} portion={portion} />
          ))}
          <Text variant="chip">{t('nutrients', nutrients)}</Text>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, padding: spacing.sm, paddingLeft: spacing.md },
  portions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  portion: { alignItems: 'flex-start' },
  flexibleText: { flex: 1 },
});
