import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RecentWorkoutsSection } from '@/components/history/recent-workouts-section';
import { DailyWorkoutSection } from '@/components/library/daily-workout-section';
import { MealSummarySection } from '@/components/meals/meal-summary-section';
import { UnsavedWorkoutsNotice } from '@/components/review/unsaved-workouts-notice';
import { SessionNotices } from '@/components/session/session-notices';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useNoticeScroll } from '@/hooks/use-notice-scroll';

import { UnreadableRecordsNotice } from './unreadable-records-notice';
import { WorkoutActions } from './workout-actions';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  const scrollRef = useNoticeScroll();
  return (
    <Screen
      scrollRef={scrollRef}
      title={t('common:appName')}
      hasBackButton={false}
      headerActions={
        <IconButton icon="settings" label={t('settings')} onPress={() => router.navigate('/settings')} />
      }
    >
      <SessionNotices />
      <UnsavedWorkoutsNotice />
      <UnreadableRecordsNotice />
      <DailyWorkoutSection />
      <WorkoutActions />
      <RecentWorkoutsSection />
      <MealSummarySection />
    </Screen>
  );
}
