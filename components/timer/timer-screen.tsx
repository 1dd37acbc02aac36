import { useImmersiveScreen } from '@/hooks/use-immersive-screen';

import { HyroxSplits, RoundSplits } from './split-list';
import { StrengthTimer } from './strength-timer';
import { TimerLayout } from './timer-layout';
import type { TimerProps } from './timer-props';

export function TimerScreen({ onClose, ...timerProps }: TimerProps & { onClose: () => void }) {
  useImmersiveScreen();
  const { format } = timerProps.step.part;
  if (format === 'strength') return <StrengthTimer {...timerProps} onClose={onClose} />;
  return (
    <TimerLayout {...timerProps} onClose={onClose}>
      {format === 'hyrox' ? <HyroxSplits {...timerProps} /> : <RoundSplits {...timerProps} />}
    </TimerLayout>
  );
}
