import { useLocalSearchParams } from 'expo-router';

import { ResultDetailScreen } from '@/components/history/result-detail-screen';

export default function ResultDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultDetailScreen id={id} />;
}
