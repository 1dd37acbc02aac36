import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { WarmupList } from '@/components/warmup/warmup-list';
import { PartCard } from '@/components/workout/part-card';
import { useSessionActions } from '@/hooks/use-session';
import type { SessionStep } from '@/lib/session/session';

type Props = { step: SessionStep; onClose: () => void };

function StepIntroduction({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xxs">
      <Text variant="header">{title}</Text>
      <Text color="secondary">{message}</Text>
    </Column>
  );
}

export function WarmupPreview({ step: { session }, onClose }: Props) {
  const { t } = useTranslation(['session', 'common']);
  const { sendEvent, startNextPart } = useSessionActions(session);
  const { workout, warmupDrills } = session;
  const minutes = Math.round(warmupDrills.reduce((totalSec, drill) => totalSec + drill.durationSec, 0) / 60);
  return (
    <Screen
      title={t('warmup.title')}
      headerActions={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
      footer={
        <>
          <Button icon="play-arrow" label={t('warmup.start')} onPress={() => sendEvent('start')} />
          <Button variant="secondary" icon="skip-next" label={t('warmup.skip')} onPress={startNextPart} />
        </>
      }
    >
      <StepIntroduction title={workout.title} message={t('warmup.summary', { minutes })} />
      <WarmupList drills={warmupDrills} coachWarmup={workout.coachWarmup} />
    </Screen>
  );
}

export function PartPreview({ step: { session, part, title }, onClose }: Props) {
  const { t } = useTranslation(['session', 'common']);
  const { sendEvent, leaveStep } = useSessionActions(session);
  const { workout, partIndex } = session;
  const total = workout.parts.length;
  return (
    <Screen
      title={total > 1 ? t('part.ordinal', { number: partIndex + 1, total }) : t('part.title')}
      headerActions={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
      footer={
        <Row>
          <Button isFlexible variant="secondary" label={t('part.skip')} onPress={leaveStep} />
          <Button isFlexible icon="play-arrow" label={t('part.start')} onPress={() => sendEvent('start')} />
        </Row>
      }
    >
      <StepIntroduction title={title} message={t('part.hint')} />
      <PartCard part={part} />
    </Screen>
  );
}
