import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Section } from '@/components/ui/section';

import { RecentEntries } from './recent-entries';

/** Mounts its content after the first frame, so that Home neither evaluates nor waits for the history. */
export function RecentWorkoutsSection() {
  const { t } = useTranslation('history');
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return <Section label={t('recent.title')}>{hasPainted ? <RecentEntries /> : <LoadingIndicator />}</Section>;
}
