import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '@/components/ui/loading-screen';
import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { useRecord } from '@/hooks/use-storage';
import { goBack } from '@/services/navigation';
import { showToast } from '@/services/toast';
import { resultDefinition } from '@/storage/definitions/result';

import { ResultFormScreen } from './result-form-screen';

export function EditResultScreen({ id }: { id: string }) {
  const { t } = useTranslation('results');
  const { record: result, isLoaded } = useRecord(resultDefinition, id);

  function handleSaved() {
    showToast('success', t('updated'));
    goBack();
  }

  if (!isLoaded) return <LoadingScreen />;
  if (!result) return <MissingRecordScreen />;
  return <ResultFormScreen title={t('editTitle')} initialResult={result} onSaved={handleSaved} />;
}
