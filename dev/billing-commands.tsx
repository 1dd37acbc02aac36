import { useEffect } from 'react';

import { useDeleteAllData } from '@/hooks/use-delete-all-data';

import { registerDevCommands } from './commands';
import type { FakeBillingControls } from './fake-billing';

/** Registers the fake store's controls as dev commands. */
export function BillingCommands({ controls }: { controls: FakeBillingControls }) {
  const deleteAllData = useDeleteAllData();
  useEffect(() => {
    registerDevCommands({
      ...controls,
      simulateReinstall: () => controls.simulateReinstall().then(deleteAllData),
    });
  }, [controls, deleteAllData]);
  return null;
}
