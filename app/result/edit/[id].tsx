import { useLocalSearchParams } from 'expo-router';

import { EditResultScreen } from '@/components/results/edit-result-screen';

export default function EditResultRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditResultScreen id={id} />;
}
