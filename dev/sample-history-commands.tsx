import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { importBackup } from '@/storage/backup-import';

import { registerDevCommands } from './commands';
import { generateSampleBackup } from './sample-history';

/** About three months of training. */
const DEFAULT_RESULT_COUNT = 70;

/** Registers `loadSampleHistory`, which imports generated training as a backup. Repeating it adds nothing. */
export function SampleHistoryCommands() {
  const { database } = useServices();
  useEffect(() => {
    registerDevCommands({
      loadSampleHistory: (resultCount = DEFAULT_RESULT_COUNT) =>
        importBackup(database, generateSampleBackup(resultCount, Date.now())),
    });
  }, [database]);
  return null;
}
