import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/touchable';

type Props = { movementId: string; name: string; children: ReactNode };

/** Makes a drawing inside a workout open the guide of its movement. */
export function MovementLink({ movementId, name, children }: Props) {
  const { t } = useTranslation('movements');
  return (
    <Touchable
      aria-label={t('showGuide', { name })}
      onPress={() => router.navigate({ pathname: '/movement/[id]', params: { id: movementId } })}
    >
      {children}
    </Touchable>
  );
}
