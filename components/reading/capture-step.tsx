import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyMessage } from '@/components/ui/empty-message';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Screen } from '@/components/ui/screen';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useIsOffline } from '@/hooks/use-is-offline';
import { loadPhoto, type Photo } from '@/services/photo-editor';
import { showToast } from '@/services/toast';

import { CameraViewfinder } from './camera-viewfinder';
import { OfflineNotice } from './offline-notice';

/** The system photo picker needs no permission. Resolves to undefined when the athlete cancels. */
async function pickImageUri(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}

export function CaptureStep({ onPhoto }: { onPhoto: (photo: Photo) => void }) {
  const { t } = useTranslation('reading');
  const isOffline = useIsOffline();
  const { status, requestPermission } = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);
  const { runTask, isRunning: isBusy } = useExclusiveTask(() =>
    showToast('error', t('failure.unreadablePhoto')),
  );
  const cameraState = hasMountError ? 'unavailable' : status && (`${status}` as const);
  const recoveryActions = {
    undetermined: requestPermission,
    denied: () => openSettings().catch(() => showToast('error', t('photo.settingsUnavailable'))),
    unavailable: () => setHasMountError(false),
  };

  const acquirePhoto = (getUri: () => Promise<string | undefined>) =>
    runTask(async () => {
      const uri = await getUri();
      if (uri) onPhoto(await loadPhoto(uri));
    });
  const openGallery = () => acquirePhoto(pickImageUri);

  return (
    <Screen title={t('photo.title')}>
      {isOffline && <OfflineNotice />}
      {cameraState === undefined ? (
        <LoadingIndicator />
      ) : cameraState === 'granted' ? (
        <CameraViewfinder
          isBusy={isBusy}
          onCapture={acquirePhoto}
          onOpenGallery={openGallery}
          onMountError={() => setHasMountError(true)}
        />
      ) : (
        <EmptyMessage
          icon={cameraState === 'undetermined' ? 'photo-camera' : 'no-photography'}
          title={t(`photo.camera.${cameraState}.title`)}
          message={t(`photo.camera.${cameraState}.message`)}
        >
          <Button label={t(`photo.camera.${cameraState}.action`)} onPress={recoveryActions[cameraState]} />
          <Button
            variant="secondary"
            icon="content-paste"
            label={t('photo.pasteInstead')}
            onPress={() => router.replace('/paste')}
          />
          <Button
            variant="secondary"
            icon="photo-library"
            label={t('photo.gallery')}
            isLoading={isBusy}
            onPress={openGallery}
          />
        </EmptyMessage>
      )}
    </Screen>
  );
}
