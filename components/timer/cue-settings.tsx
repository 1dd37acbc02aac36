import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { SwitchRow } from '@/components/ui/switch-row';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { Settings } from '@/lib/settings/schema';

export function CueSettings() {
  const { t } = useTranslation('session');
  const { cueAudio } = useServices();
  const { settings, updateSettings } = useSettings();
  const { runWrite } = useStorageWrite();
  const saveSettings = (changes: Partial<Settings>) => runWrite(() => updateSettings(changes));

  async function saveVolume(percent: number) {
    const cueVolume = percent / 100;
    if (await saveSettings({ cueVolume }))
      cueAudio.playCue({ tone: 'count', text: '' }, { ...settings, cueVolume });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="record-voice-over"
        title={t('sound.voice')}
        description={t('sound.voiceDescription')}
        value={settings.isVoiceEnabled}
        onChange={(isVoiceEnabled) => saveSettings({ isVoiceEnabled })}
      />
      <ListRow
        icon="volume-up"
        title={t('sound.volume')}
        trailing={
          <Stepper
            label={t('sound.volume')}
            value={Math.round(settings.cueVolume * 100)}
            min={10}
            max={100}
            step={10}
            formatValue={(percent) => `${percent}%`}
            onChange={saveVolume}
          />
        }
      />
      <SwitchRow
        icon="volume-off"
        title={t('sound.mute')}
        value={settings.isMuted}
        onChange={(isMuted) => saveSettings({ isMuted })}
      />
    </RowGroup>
  );
}
