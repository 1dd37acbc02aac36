import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useSettings } from '@/hooks/use-settings';

import { CueSettings } from './cue-settings';
import { TimerIconButton } from './timer-button';

export function SoundButton() {
  const { t } = useTranslation('session');
  const { isMuted } = useSettings().settings;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TimerIconButton
        icon={isMuted ? 'volume-off' : 'volume-up'}
        label={t('sound.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sound.title')} onClose={() => setIsOpen(false)}>
          <CueSettings />
        </Sheet>
      )}
    </>
  );
}
