import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupRows } from '@/components/backup/backup-rows';
import { TrainingTimeField } from '@/components/profile/training-time-field';
import { CueSettings } from '@/components/timer/cue-settings';
import { Notice } from '@/components/ui/notice';
import { ListRow, RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/hooks/use-profile';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { LANGUAGES } from '@/lib/text/language';

import { DeleteAllRow } from './delete-all-row';
import { ReminderRows } from './reminder-rows';
import { SoundTestButton } from './sound-test-button';
import { SubscriptionRows } from './subscription-rows';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common', 'profile', 'legal']);
  const { profile, updateProfile } = useProfile();
  const { runWrite } = useStorageWrite();
  const profileSummary = [
    t(`profile:sport.${profile.sport}`),
    t(`profile:level.${profile.level}`),
    t(`profile:goal.${profile.goal}`),
    profile.loadUnit,
  ].join(' · ');

  return (
    <Screen title={t('title')}>
      <Section label={t('profile:title')}>
        <RowGroup>
          <ListRow
            icon="person"
            title={t('editProfile')}
            description={profileSummary}
            onPress={() => router.navigate('/settings/profile')}
          />
          <TrainingTimeField />
        </RowGroup>
      </Section>
      <Section label={t('subscription')}>
        <SubscriptionRows />
      </Section>
      <Section label={t('sound.title')}>
        <CueSettings />
        <SoundTestButton />
      </Section>
      <Section label={t('reminders.title')}>
        <ReminderRows />
      </Section>
      <Section label={t('language.title')}>
        <SegmentedControl
          label={t('language.title')}
          options={[undefined, ...LANGUAGES].map((value) => ({
            value,
            label: t(`language.${value ?? 'device'}`),
          }))}
          value={profile.language}
          onChange={(language) => runWrite(() => updateProfile({ language }))}
        />
      </Section>
      <Section label={t('data')}>
        <BackupRows />
        <DeleteAllRow />
      </Section>
      <Section label={t('about')}>
        <RowGroup>
          <ListRow icon="lock" title={t('legal:privacy.title')} onPress={() => router.navigate('/privacy')} />
          <ListRow
            icon="description"
            title={t('legal:terms.title')}
            onPress={() => router.navigate('/terms')}
          />
          <ListRow
            icon="info"
            title={t('version')}
            trailing={<Text color="secondary">{Constants.expoConfig?.version}</Text>}
          />
        </RowGroup>
        <Notice message={t('common:disclaimer')} />
      </Section>
    </Screen>
  );
}
