import { useProfile } from '@/hooks/use-profile';
import { createDefaultResult } from '@/lib/results/create-result';
import type { PendingResult } from '@/lib/results/schema';

import { ResultEntry, type ResultEntryProps } from './result-entry';

type Props = Omit<ResultEntryProps, 'initialResult'> & { pendingResult: PendingResult };

/** Result entry for a finished part, filled with the values that the timer recorded. */
export function PendingResultEntry({ pendingResult, ...props }: Props) {
  const { profile } = useProfile();
  return (
    <ResultEntry
      initialResult={createDefaultResult(pendingResult, pendingResult.finishedAt, profile)}
      {...props}
    />
  );
}
