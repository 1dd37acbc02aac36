import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { ProfileFields } from '@/components/profile/profile-fields';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useStorageWrite } from '@/hooks/use-storage-write';
import type { ProfileValues } from '@/lib/profile/schema';

export function OnboardingScreen() {
  const { t } = useTranslation(['common', 'profile']);
  const { isOnboarded, updateProfile } = useProfile();
  const { control, handleSubmit } = useProfileForm();
  const { runWrite } = useStorageWrite();
  const saveProfile = (values: Partial<ProfileValues>) => runWrite(() => updateProfile(values));

  if (isOnboarded) return <Redirect href="/" />;
  return (
    <Screen
      footer={
        <Row>
          <Button isFlexible variant="secondary" label={t('skip')} onPress={() => saveProfile({})} />
          <Button isFlexible label={t('save')} onPress={handleSubmit(saveProfile)} />
        </Row>
      }
    >
      <Column style={styles.introduction}>
        <Row>
          <Image aria-hidden source={require('@/assets/images/logo.png')} style={styles.logo} />
          <Text role="heading" variant="display">
            {t('appName')}
          </Text>
        </Row>
        <Text variant="header">{t('profile:onboarding.title')}</Text>
        <Text color="secondary">{t('profile:onboarding.subtitle')}</Text>
      </Column>
      <Notice message={t('disclaimer')} />
      <ProfileFields control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: spacing.lg },
  logo: { width: 44, height: 44 },
});
