import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDiscardConfirmation } from '@/components/ui/confirmation-dialog';
import { Screen } from '@/components/ui/screen';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useProfile } from '@/hooks/use-profile';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useStorageWrite } from '@/hooks/use-storage-write';
import { goBack } from '@/services/navigation';

import { ProfileFields } from './profile-fields';

export function ProfileScreen() {
  const { t } = useTranslation(['common', 'profile']);
  const confirmDiscard = useDiscardConfirmation();
  const { updateProfile } = useProfile();
  const { control, handleSubmit } = useProfileForm();
  const { isDirty } = useFormState({ control });
  const { runWrite } = useStorageWrite();
  const [isSaved, setIsSaved] = useState(false);

  useLeaveGuard(isDirty && !isSaved, () => confirmDiscard());
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const saveProfile = handleSubmit((values) =>
    runWrite(() => updateProfile(values).then(() => setIsSaved(true))),
  );

  return (
    <Screen title={t('profile:title')} footer={<Button label={t('save')} onPress={saveProfile} />}>
      <ProfileFields control={control} />
    </Screen>
  );
}
