import {
  canRequestReading,
  countReading,
  DEFAULT_ENTITLEMENT,
  getFreeReadingsLeft,
} from '@/lib/billing/entitlement';
import { entitlementDefinition } from '@/storage/definitions/entitlement';

import { useDocument } from './use-storage';

/** Returns the cached entitlement and the free reading quota. */
export function useEntitlement() {
  const { document, value, isLoaded } = useDocument(entitlementDefinition);
  const entitlement = value ?? DEFAULT_ENTITLEMENT;
  return {
    entitlement,
    isLoaded,
    canRead: canRequestReading(entitlement),
    freeReadingsLeft: getFreeReadingsLeft(entitlement),
    recordReading: () => document.update((current) => countReading(current ?? DEFAULT_ENTITLEMENT)),
  };
}
