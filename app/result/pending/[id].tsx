import { useLocalSearchParams } from 'expo-router';

import { PendingResultScreen } from '@/components/results/pending-result-screen';

export default function PendingResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PendingResultScreen id={id} />;
}
