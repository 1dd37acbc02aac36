import { useStore } from 'zustand';

import { networkStore, refreshNetworkState } from '@/services/network-state';

import { useForegroundEffect } from './use-foreground-effect';

export function useIsOffline(): boolean {
  useForegroundEffect(refreshNetworkState);
  return useStore(networkStore, (state) => state.isOffline);
}
