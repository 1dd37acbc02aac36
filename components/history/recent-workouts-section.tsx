import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Section } from '@/components/ui/section';
import { useHasPainted } from '@/hooks/use-has-painted';

import { RecentEntries } from './recent-entries';

/** Mounts its content after the first frame, so that Home neither evaluates nor waits for the history. */
export function RecentWorkoutsSection() {
  const { t } = useTranslation('history');
  const hasPainted = useHasPainted();
  return <Section label={t('recent.title')}>{hasPainted ? <RecentEntries /> : <LoadingIndicator />}</Section>;
}
