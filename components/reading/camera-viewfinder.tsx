import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';

type Props = {
  isBusy: boolean;
  /** Receives a function that takes the picture and resolves to its URI. */
  onCapture: (takePicture: () => Promise<string | undefined>) => void;
  onOpenGallery: () => void;
  onMountError: () => void;
};

export function CameraViewfinder({ isBusy, onCapture, onOpenGallery, onMountError }: Props) {
  const { t } = useTranslation('reading');
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="footnote" color="secondary" align="center">
        {t('photo.cameraHint')}
      </Text>
      <Row style={styles.controls}>
        <IconButton
          icon="photo-library"
          color="accent"
          label={t('photo.gallery')}
          disabled={isBusy}
          onPress={onOpenGallery}
          style={styles.sideButton}
        />
        <Touchable
          aria-label={t('photo.capture')}
          disabled={!isReady || isBusy}
          onPress={() => onCapture(async () => (await cameraRef.current?.takePictureAsync())?.uri)}
          style={styles.shutter}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.inverse} />
          ) : (
            <Icon name="photo-camera" size={32} color="inverse" />
          )}
        </Touchable>
        <IconButton
          icon={isTorchOn ? 'flash-on' : 'flash-off'}
          color="accent"
          label={t(isTorchOn ? 'photo.torchOff' : 'photo.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.sideButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cameraSurface,
  },
  controls: { justifyContent: 'space-evenly' },
  sideButton: { width: 52, height: 52, borderRadius: radii.pill, backgroundColor: colors.accentTint },
  shutter: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
