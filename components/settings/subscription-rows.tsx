import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListRow, RowGroup } from '@/components/ui/row-group';
import { useBillingActions } from '@/hooks/use-billing';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useLanguage } from '@/hooks/use-language';
import { useCurrentPeriodStart } from '@/hooks/use-today';
import { findProductPeriod } from '@/lib/billing/products';
import { formatDate } from '@/lib/dates/local-date';
import { showToast } from '@/services/toast';

const MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

export function SubscriptionRows() {
  const { t } = useTranslation('billing');
  const language = useLanguage();
  const dayStartMs = useCurrentPeriodStart('day');
  const { entitlement, freeReadingsLeft } = useEntitlement();
  const { restorePurchases, isBusy } = useBillingActions();

  const period = findProductPeriod(entitlement.productId);
  const [dateDescription] = (['trialEndsAt', 'expiresAt'] as const).flatMap((key) => {
    const date = entitlement[key];
    return date && Date.parse(date) >= dayStartMs ? t(key, { date: formatDate(date, 'long', language) }) : [];
  });

  return (
    <RowGroup>
      {entitlement.isPro ? (
        <ListRow
          icon="verified"
          title={[t('proActive'), period && t(`${period}.name`)].filter(Boolean).join(' · ')}
          description={dateDescription}
        />
      ) : (
        <ListRow
          icon="bolt"
          title={t('upgrade')}
          description={t('readingsLeft', { count: freeReadingsLeft })}
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {entitlement.isPro && MANAGEMENT_URL && (
        <ListRow
          icon="open-in-new"
          title={t('manage')}
          onPress={() => openURL(MANAGEMENT_URL).catch(() => showToast('error', t('storeError')))}
        />
      )}
      <ListRow
        icon="restore"
        title={t(isBusy ? 'restoring' : 'restore')}
        trailing={null}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
}
