import { ExpoRoot } from 'expo-router';

import { ServicesProvider, type ServicesProviderProps } from '@/components/root/services-provider';

const routeContext = require.context('./app');

/** The root component of every entry point. `children` mount beside the router, with access to `services`. */
export function AppRoot({ services, children }: ServicesProviderProps) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
      {children}
    </ServicesProvider>
  );
}
