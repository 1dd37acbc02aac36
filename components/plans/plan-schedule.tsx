import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RevealViewContext } from '@/components/ui/screen-scroll-view';
import { Section } from '@/components/ui/section';
import type { PlanSummary } from '@/lib/plans/progress';

import { SessionCard } from './session-card';
import { WeekPager } from './week-pager';

/** Shows one week at a time, starting with the week of the next session. */
export function PlanSchedule({ summary }: { summary: PlanSummary }) {
  const { t } = useTranslation('plans');
  const { plan, nextSession } = summary;
  const containerRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  const [weekNumber, setWeekNumber] = useState(nextSession?.weekNumber ?? plan.weeks);

  function revealWeek(nextWeekNumber: number) {
    setWeekNumber(nextWeekNumber);
    if (containerRef.current) revealView?.(containerRef.current);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Section label={t('sessions')}>
        <WeekPager plan={plan} weekNumber={weekNumber} onChange={setWeekNumber} />
        {plan.sessions
          .filter((session) => session.weekNumber === weekNumber)
          .map((session) => (
            <SessionCard key={session.index} summary={summary} session={session} />
          ))}
        {!nextSession && <Notice tone="accent" icon="emoji-events" message={t('completed')} />}
        {nextSession && nextSession.weekNumber !== weekNumber && (
          <Button
            label={t('continueInWeek', { number: nextSession.weekNumber })}
            variant="secondary"
            onPress={() => revealWeek(nextSession.weekNumber)}
          />
        )}
      </Section>
    </View>
  );
}
