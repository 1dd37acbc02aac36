import { LoadingScreen } from '@/components/ui/loading-screen';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { useRecord } from '@/hooks/use-storage';
import { goBack } from '@/services/navigation';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';
import { resultDefinition } from '@/storage/definitions/result';

import { PendingResultEntry } from './pending-result-entry';
import { ResultSavedScreen } from './result-saved-screen';

export function PendingResultScreen({ id }: { id: string }) {
  const saved = useRecord(resultDefinition, id);
  const pending = useRecord(pendingResultDefinition, id);
  if (saved.record) return <ResultSavedScreen result={saved.record} onDone={goBack} />;
  if (!saved.isLoaded || !pending.isLoaded) return <LoadingScreen />;
  if (!pending.record) return <MissingRecordScreen />;
  return <PendingResultEntry pendingResult={pending.record} onDone={goBack} onSkip={goBack} />;
}
