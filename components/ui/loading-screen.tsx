import { LoadingIndicator } from './loading-indicator';
import { Screen } from './screen';

export function LoadingScreen({ title = '' }: { title?: string }) {
  return (
    <Screen title={title}>
      <LoadingIndicator />
    </Screen>
  );
}
