import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { LoadingIndicator } from '@/components/ui/loading-indicator';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import type { Workout } from '@/lib/workout/schema';
import type { ImageFiles } from '@/services/image-files';

const ZOOM_FACTOR = 2.5;

type Photo = { uri: string; aspectRatio: number };

async function loadPhoto(imageFiles: ImageFiles, imagePath: string): Promise<Photo | 'missing'> {
  const uri = await imageFiles.getImageUri(imagePath);
  if (!uri) return 'missing';
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject),
  );
}

function OriginalPhoto({ imagePath }: { imagePath: string }) {
  const { t } = useTranslation('review');
  const { imageFiles } = useServices();
  const [photo, setPhoto] = useState<Photo | 'missing'>();
  const [frameWidth, setFrameWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const width = frameWidth * (isZoomed ? ZOOM_FACTOR : 1);
  useEffect(
    () => void loadPhoto(imageFiles, imagePath).then(setPhoto, () => setPhoto('missing')),
    [imageFiles, imagePath],
  );
  if (!photo) return <LoadingIndicator />;
  if (photo === 'missing') return <Notice icon="hide-image" message={t('original.missingPhoto')} />;
  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      <ScrollView horizontal style={styles.frame}>
        <Touchable
          aria-label={t('original.photo')}
          aria-expanded={isZoomed}
          onPress={() => setIsZoomed(!isZoomed)}
        >
          <Image source={{ uri: photo.uri }} style={{ width, height: width / photo.aspectRatio }} />
        </Touchable>
      </ScrollView>
      <Text variant="caption" color="muted">
        {t('original.zoomHint')}
      </Text>
    </Column>
  );
}

/** Shows the photo or the text from which `workout` was read. */
export function OriginalSource({ workout: { imagePath, rawText } }: { workout: Workout }) {
  if (imagePath) return <OriginalPhoto imagePath={imagePath} />;
  return (
    <Card style={styles.text}>
      <Text selectable>{rawText}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card },
  text: { backgroundColor: colors.inset },
});
