import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { useSessionActions } from '@/hooks/use-session';
import { createSetFormSchema, getSetFormInput } from '@/lib/timer/set-form';
import { listStrengthSets, type StrengthSet } from '@/lib/timer/strength-sets';
import { formatLine } from '@/lib/workout/format-line';

import { SetCard } from './set-card';
import { TimerLayout } from './timer-layout';
import type { TimerProps } from './timer-props';

export function StrengthTimer(props: TimerProps & { onClose: () => void }) {
  const { step, state } = props;
  const language = useLanguage();
  const { profile } = useProfile();
  const { sendEvent } = useSessionActions(step.session);
  const sets = listStrengthSets(step.timeline, state, step.part, profile);
  const activeSet = sets.find(({ status }) => status === 'active');
  const { load, reps } = getSetFormInput(activeSet ?? {}, profile.loadUnit);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createSetFormSchema(profile.loadUnit)),
    defaultValues: { load, reps },
  });
  useEffect(() => reset({ load, reps }), [reset, load, reps, activeSet?.index]);

  const completeSet = handleSubmit((values) => {
    Keyboard.dismiss();
    return sendEvent('completeSet', values);
  });
  const getSetName = ({ line }: StrengthSet) =>
    line ? formatLine({ ...line, reps: undefined }, language) : '';
  const shownSet = activeSet ?? sets.at(state.segment.section === 'buyIn' ? 0 : -1);
  const name = shownSet && getSetName(shownSet);
  const nextSet = sets.find((set) => set.status === 'upcoming' && getSetName(set) !== name);

  return (
    <TimerLayout {...props} hasLines={state.segment.section !== undefined} onCompleteSet={completeSet}>
      {name !== undefined && (
        <SetCard
          name={name}
          nextName={nextSet && getSetName(nextSet)}
          sets={sets.filter((set) => getSetName(set) === name)}
          control={control}
          unit={profile.loadUnit}
          onCompleteSet={completeSet}
        />
      )}
    </TimerLayout>
  );
}
