import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { showToast } from '@/services/toast';

export function SoundTestButton() {
  const { t } = useTranslation('settings', { keyPrefix: 'sound' });
  const { cueAudio } = useServices();
  const { settings } = useSettings();
  const { runTask } = useExclusiveTask(() => showToast('error', t('error')));

  async function playSoundTest() {
    const { hasSpanishVoice } = await cueAudio.playSoundTest(settings);
    if (settings.isVoiceEnabled && !hasSpanishVoice) showToast('error', t('noVoice'));
  }

  return (
    <Button
      variant="secondary"
      icon="play-arrow"
      label={t('test')}
      disabled={settings.isMuted}
      onPress={() => runTask(playSoundTest)}
    />
  );
}
