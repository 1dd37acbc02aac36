import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { applySubscription, DEFAULT_ENTITLEMENT, type Subscription } from '@/lib/billing/entitlement';
import { showToast } from '@/services/toast';
import type { Database } from '@/storage/database';
import { entitlementDefinition } from '@/storage/definitions/entitlement';
import { createTaskQueue } from '@/storage/task-queue';

import { useExclusiveTask } from './use-exclusive-task';
import { useForegroundEffect } from './use-foreground-effect';
import { useServices } from './use-services';
import { useWriteErrorHandler } from './use-storage-write';

/** Closing the store's sheet triggers a foreground refresh, whose answer must not overwrite the purchase. */
const enqueueStoreTask = createTaskQueue();

function cacheSubscription(database: Database, subscription: Subscription): Promise<void> {
  return database.getDocument(entitlementDefinition).update((current) => {
    const next = applySubscription(current ?? DEFAULT_ENTITLEMENT, subscription);
    return next === DEFAULT_ENTITLEMENT ? current : next;
  });
}

/** Refreshes the cached entitlement at launch, on foreground and on a store event. A failure keeps the cache. */
export function useEntitlementRefresh(): void {
  const { billing, database } = useServices();
  const refreshEntitlement = useCallback(() => {
    enqueueStoreTask(async () => cacheSubscription(database, await billing.getEntitlement())).catch(
      () => undefined,
    );
  }, [billing, database]);
  useForegroundEffect(refreshEntitlement);
  useEffect(() => billing.addChangeListener(refreshEntitlement), [billing, refreshEntitlement]);
}

/** Returns the purchase and restore actions, which report their outcome in a toast and ignore a double tap. */
export function useBillingActions() {
  const { t } = useTranslation('billing');
  const { billing, database } = useServices();
  const handleWriteError = useWriteErrorHandler();
  const { runTask, isRunning } = useExclusiveTask(() => showToast('error', t('storeError')));
  const runStoreTask = (task: () => Promise<void>) => runTask(() => enqueueStoreTask(task));

  const purchaseProduct = (productId: string) =>
    runStoreTask(async () => {
      const outcome = await billing.purchase(productId);
      if (outcome.status !== 'cancelled') showToast('success', t(outcome.status));
      if (outcome.status === 'purchased')
        await cacheSubscription(database, outcome.subscription).catch(handleWriteError);
    });

  const restorePurchases = () =>
    runStoreTask(async () => {
      const subscription = await billing.restore();
      showToast(
        subscription.isPro ? 'success' : 'error',
        t(subscription.isPro ? 'restored' : 'nothingToRestore'),
      );
      await cacheSubscription(database, subscription).catch(handleWriteError);
    });

  return { purchaseProduct, restorePurchases, isBusy: isRunning };
}
