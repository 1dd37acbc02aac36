import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ServicesContext } from '@/hooks/use-services';
import { i18n } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { createDatabase } from '@/storage/database';

export type ServicesProviderProps = { services: Services; children?: ReactNode };

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const [value] = useState(() => ({ ...services, database: createDatabase(services.keyValueStorage) }));
  return (
    <ServicesContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}
