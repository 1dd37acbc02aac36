import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Column } from '@/components/ui/layout';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { colors } from '@/constants/theme';
import { useBackup } from '@/hooks/use-backup';

import { BackupOutcomeNotice } from './backup-outcome-notice';

export function BackupRows() {
  const { t } = useTranslation(['backup', 'common']);
  const { outcome, isExporting, isImporting, startExport, startImport } = useBackup();
  const spinner = <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />;
  return (
    <Column>
      <RowGroup>
        <ListRow
          icon="file-upload"
          title={t('export.title')}
          description={t('export.description')}
          trailing={isExporting ? spinner : undefined}
          onPress={isImporting ? undefined : startExport}
        />
        <ListRow
          icon="file-download"
          title={t('import.title')}
          description={t('import.description')}
          trailing={isImporting ? spinner : undefined}
          onPress={startImport}
        />
      </RowGroup>
      {outcome && <BackupOutcomeNotice outcome={outcome} />}
    </Column>
  );
}
