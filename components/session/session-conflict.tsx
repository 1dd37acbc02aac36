import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyMessage } from '@/components/ui/empty-message';
import { Screen } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { useSessionActions } from '@/hooks/use-session';
import { useRecord } from '@/hooks/use-storage';
import type { Session } from '@/lib/session/schema';
import { createSession } from '@/lib/session/session';
import type { Workout } from '@/lib/workout/schema';
import { createId } from '@/services/create-id';
import { workoutDefinition } from '@/storage/definitions/workout';

const showStoredSession = () => router.setParams({ nextWorkoutId: undefined });

/** Asks whether to continue `session` or to replace it with a session of another workout. */
export function SessionConflict({ session, nextWorkoutId }: { session: Session; nextWorkoutId: string }) {
  const { t } = useTranslation('session');
  const { record: nextWorkout } = useRecord(workoutDefinition, nextWorkoutId);
  const { profile } = useProfile();
  const language = useLanguage();
  const { replaceSession } = useSessionActions(session);

  async function startWorkout(workout: Workout) {
    if (await replaceSession(createSession(workout, { ...profile, language }, createId))) showStoredSession();
  }

  return (
    <Screen title={nextWorkout?.title ?? session.workout.title}>
      <EmptyMessage
        icon="timer"
        title={t('conflict.title')}
        message={t('conflict.message', { title: session.workout.title })}
      >
        <Button label={t('conflict.keep')} onPress={showStoredSession} />
        {nextWorkout && (
          <Button variant="danger" label={t('conflict.replace')} onPress={() => startWorkout(nextWorkout)} />
        )}
      </EmptyMessage>
    </Screen>
  );
}
