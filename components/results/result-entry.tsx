import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/ui/loading-screen';
import { useRecord } from '@/hooks/use-storage';
import { resultDefinition } from '@/storage/definitions/result';

import { ResultFormScreen, type ResultFormScreenProps } from './result-form-screen';
import { ResultSavedScreen } from './result-saved-screen';

export type ResultEntryProps = Omit<ResultFormScreenProps, 'title' | 'onSaved'> & { onDone: () => void };

/** Shows the form until a result with the id of `initialResult` is stored, then its summary. */
export function ResultEntry({ onDone, ...formProps }: ResultEntryProps) {
  const { t } = useTranslation('results');
  const { id } = formProps.initialResult;
  const { record: savedResult, isLoaded } = useRecord(resultDefinition, id);
  if (!isLoaded) return <LoadingScreen title={t('entryTitle')} />;
  if (savedResult) return <ResultSavedScreen result={savedResult} onDone={onDone} />;
  return <ResultFormScreen key={id} title={t('entryTitle')} {...formProps} />;
}
