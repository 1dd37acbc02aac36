import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { Screen } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-language';
import { findMovement, getMovementName } from '@/lib/movements/catalog';

import { MovementOverview } from './movement-overview';

export function MovementScreen() {
  const language = useLanguage();
  const movement = findMovement(useLocalSearchParams<{ id: string }>().id);
  if (!movement) return <MissingRecordScreen />;
  return (
    <Screen title={getMovementName(movement, language)}>
      <MovementOverview movement={movement} />
    </Screen>
  );
}
