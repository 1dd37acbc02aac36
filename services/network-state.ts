import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

export const networkStore = createStore(() => ({ isOffline: false }));

function storeNetworkState({ isConnected }: NetworkState): void {
  networkStore.setState({ isOffline: isConnected === false });
}

// The listener is never removed: on iOS, expo-network cancels its only NWPathMonitor with the last listener,
// and a cancelled monitor cannot restart.
addNetworkStateListener(storeNetworkState);

/** Queries the system, which sends no event while the app is suspended. A failed query counts as online. */
export async function refreshNetworkState(): Promise<void> {
  storeNetworkState(await getNetworkStateAsync().catch(() => ({})));
}
