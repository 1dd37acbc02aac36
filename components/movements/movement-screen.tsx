import { useLocalSearchParams } from 'expo-router';

import { RelatedPlansSection } from '@/components/plans/related-plans-section';
import { Column } from '@/components/ui/layout';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-language';
import { findMovement, getMovementName } from '@/lib/movements/catalog';

import { GuideSections } from './guide-sections';
import type { MovementPathname } from './movement-link-row';
import { MovementOverview } from './movement-overview';

/** `pathname` is the route that mounts the screen; linked movements open on the same route. */
export function MovementScreen({ pathname }: { pathname: MovementPathname }) {
  const language = useLanguage();
  const movement = findMovement(useLocalSearchParams<{ id: string }>().id);
  if (!movement) return <MissingRecordScreen />;
  return (
    <Screen title={getMovementName(movement, language)}>
      <Column gap="xl">
        <MovementOverview movement={movement} />
        <GuideSections movement={movement} pathname={pathname} />
        {pathname === '/movements/[id]' && <RelatedPlansSection movementId={movement.id} />}
      </Column>
    </Screen>
  );
}
