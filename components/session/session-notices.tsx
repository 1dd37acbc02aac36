import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useSessionStep } from '@/hooks/use-session';
import { useCollection } from '@/hooks/use-storage';
import { sortByFinishTime } from '@/lib/reminders/plan-reminders';
import { pendingResultDefinition } from '@/storage/definitions/pending-result';

import { PendingBanner } from './pending-banner';
import { ResumeCard } from './resume-card';

const COLLAPSED_BANNER_COUNT = 2;

/** The resume card and the latest pending results, for the top of Home. */
export function SessionNotices() {
  const { t } = useTranslation('session');
  const { step } = useSessionStep();
  const { records } = useCollection(pendingResultDefinition);
  const [isExpanded, setIsExpanded] = useState(false);
  const pendingResults = sortByFinishTime(records.values())
    .reverse()
    .slice(0, isExpanded ? undefined : COLLAPSED_BANNER_COUNT);
  const hiddenCount = records.size - pendingResults.length;
  return (
    <>
      {step && <ResumeCard step={step} />}
      {pendingResults.map((pendingResult) => (
        <PendingBanner key={pendingResult.id} pendingResult={pendingResult} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('pending.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
