import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import type { PlanSummary } from '@/lib/plans/progress';

import { SessionCard } from './session-card';
import { WeekPager } from './week-pager';

/** Shows one week at a time, starting with the week of the next session. */
export function PlanSchedule({ summary: { plan, doneAtByIndex, nextSession } }: { summary: PlanSummary }) {
  const { t } = useTranslation('plans');
  const [weekNumber, setWeekNumber] = useState(nextSession?.weekNumber ?? plan.weeks);
  return (
    <Section label={t('sessions')}>
      <WeekPager plan={plan} weekNumber={weekNumber} onChange={setWeekNumber} />
      {plan.sessions
        .filter((session) => session.weekNumber === weekNumber)
        .map((session) => (
          <SessionCard
            key={session.index}
            plan={plan}
            session={session}
            doneAt={doneAtByIndex.get(session.index)}
            isNext={session === nextSession}
          />
        ))}
      {!nextSession && <Notice tone="accent" icon="emoji-events" message={t('completed')} />}
      {nextSession && nextSession.weekNumber !== weekNumber && (
        <Button
          label={t('continueInWeek', { number: nextSession.weekNumber })}
          variant="secondary"
          onPress={() => setWeekNumber(nextSession.weekNumber)}
        />
      )}
    </Section>
  );
}
