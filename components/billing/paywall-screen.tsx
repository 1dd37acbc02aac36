import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useBillingActions } from '@/hooks/use-billing';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useProducts } from '@/hooks/use-products';
import { getYearlySavingPercent } from '@/lib/billing/products';
import { goBack } from '@/services/navigation';

import { ProductOption } from './product-option';

export function PaywallScreen() {
  const { t } = useTranslation(['billing', 'common', 'legal']);
  const {
    entitlement: { isPro },
    freeReadingsLeft,
  } = useEntitlement();
  const { status, products, reloadProducts } = useProducts();
  const { purchaseProduct, restorePurchases, isBusy } = useBillingActions();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedProduct = products[selectedIndex];

  useFocusEffect(
    useCallback(() => {
      if (isPro) goBack();
    }, [isPro]),
  );

  return (
    <Screen
      title={t('title')}
      footer={
        selectedProduct && (
          <>
            <Text variant="caption" color="secondary" align="center">
              {t(selectedProduct.trialDayCount ? 'trialSummary' : 'priceSummary', {
                days: selectedProduct.trialDayCount,
                price: selectedProduct.displayPrice,
                period: t(`${selectedProduct.period}.period`),
              })}
            </Text>
            <Button
              label={t(selectedProduct.trialDayCount ? 'startTrial' : 'subscribe')}
              isLoading={isBusy}
              onPress={() => purchaseProduct(selectedProduct.id)}
            />
          </>
        )
      }
    >
      <Column>
        <Row>
          <Tag tone="neutral" label={t('readingsLeft', { count: freeReadingsLeft })} />
        </Row>
        <Text variant="display">{t('headline')}</Text>
        <Text color="secondary">{t('description')}</Text>
      </Column>
      {status === 'loading' && <LoadingIndicator />}
      {status === 'failed' && (
        <Notice tone="danger" message={t('productsError')}>
          <Button variant="inverse" label={t('common:retry')} onPress={reloadProducts} />
        </Notice>
      )}
      {status === 'loaded' && !selectedProduct && <Notice message={t('unavailable')} />}
      {selectedProduct && (
        <Column role="radiogroup" aria-label={t('plans')}>
          {products.map((product, index) => (
            <ProductOption
              key={product.id}
              product={product}
              savingPercent={product.period === 'yearly' ? getYearlySavingPercent(products) : 0}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </Column>
      )}
      <Section label={t('alwaysFree.title')}>
        <Text variant="footnote">{t('alwaysFree.description')}</Text>
      </Section>
      <Text variant="caption" color="secondary">
        {t('renewalTerms')}
      </Text>
      <Column gap="xxs">
        <Button variant="secondary" label={t('restore')} disabled={isBusy} onPress={restorePurchases} />
        <Row>
          <Button
            isFlexible
            role="link"
            variant="plain"
            label={t('legal:privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
          <Button
            isFlexible
            role="link"
            variant="plain"
            label={t('legal:terms.title')}
            onPress={() => router.navigate('/terms')}
          />
        </Row>
      </Column>
    </Screen>
  );
}
