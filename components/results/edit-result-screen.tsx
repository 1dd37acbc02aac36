import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/ui/missing-record-screen';
import { goBack } from '@/components/ui/screen-header';
import { useRecord } from '@/hooks/use-storage';
import { showToast } from '@/services/toast';
import { resultDefinition } from '@/storage/definitions/result';

import { LoadingScreen } from './loading-screen';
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
