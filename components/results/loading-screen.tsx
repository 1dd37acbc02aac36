import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';

export function LoadingScreen({ title = '' }: { title?: string }) {
  return (
    <Screen title={title}>
      <LoadingIndicator />
    </Screen>
  );
}
