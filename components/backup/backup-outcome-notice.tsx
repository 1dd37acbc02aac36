import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { RevealViewContext } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import type { BackupOutcome } from '@/hooks/use-backup';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/backup-file';
import type { ImportReport } from '@/storage/backup-import';

function ImportReportNotice({
  report: { addedCounts, existingCount, blockedCount },
}: {
  report: ImportReport;
}) {
  const { t } = useTranslation('backup');
  const addedLines = Object.entries(addedCounts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`added.${name}`, { count, defaultValue: name }));
  const lines = [
    ...addedLines,
    existingCount > 0 && t('import.existing', { count: existingCount }),
    blockedCount > 0 && t('import.blocked', { count: blockedCount }),
  ];
  return (
    <Notice
      tone="accent"
      icon="check-circle"
      message={t(addedLines.length > 0 ? 'import.done' : 'import.nothingNew')}
    >
      <Text role="alert" variant="footnote">
        {lines.filter(Boolean).join('\n')}
      </Text>
    </Notice>
  );
}

/** Reports a failure, the counts of an import, or the records that an export omitted, and scrolls into view. */
export function BackupOutcomeNotice({ outcome }: { outcome: BackupOutcome }) {
  const { t } = useTranslation('backup');
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && revealView?.(viewRef.current)}>
      {outcome.type === 'imported' && <ImportReportNotice report={outcome.report} />}
      {outcome.type === 'exportedPartially' && (
        <Notice tone="amber" message={t('export.omitted', { count: outcome.unreadableCount })} />
      )}
      {outcome.type === 'failed' && (
        <Notice tone="danger" message={t(`errors.${outcome.errorCode}`, { max: MAX_BACKUP_MEGABYTES })} />
      )}
    </View>
  );
}
