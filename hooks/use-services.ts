import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';
import type { Database } from '@/storage/database';

export type AppServices = Services & { database: Database };

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider ancestor');
  return services;
}
