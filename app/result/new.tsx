import { useLocalSearchParams } from 'expo-router';

import { NewResultScreen } from '@/components/results/new-result-screen';

export default function NewResultRoute() {
  const { workoutId = '', partIndex } = useLocalSearchParams<{ workoutId?: string; partIndex?: string }>();
  return <NewResultScreen workoutId={workoutId} partIndex={partIndex ? Number(partIndex) : undefined} />;
}
