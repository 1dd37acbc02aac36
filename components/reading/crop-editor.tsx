import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { fitSize, rotateSize, type PhotoEdit, type Size } from '@/lib/reading/crop';
import type { Photo } from '@/services/photo-editor';

import { CROP_MARGIN, CropFrame } from './crop-frame';

type Props = { photo: Photo; edit: PhotoEdit; isDisabled: boolean; onChange: (edit: PhotoEdit) => void };

/** Fills its parent with the rotated photo under a crop frame. */
export function CropEditor({ photo, edit, isDisabled, onChange }: Props) {
  const { t } = useTranslation('reading');
  const [bounds, setBounds] = useState<Size>();
  const { rotationDegrees } = edit;
  const displaySize = bounds && fitSize(rotateSize(photo, rotationDegrees), bounds);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width - 2 * CROP_MARGIN, height: layout.height - 2 * CROP_MARGIN })
      }
      style={[styles.surface, isDisabled && styles.disabled]}
    >
      {displaySize && (
        <>
          <Image
            aria-label={t('photo.preview')}
            source={{ uri: photo.previewUri }}
            style={[
              styles.photo,
              rotateSize(displaySize, rotationDegrees),
              { transform: [{ rotate: `${rotationDegrees}deg` }] },
            ]}
          />
          <CropFrame
            crop={edit.crop}
            photoSize={displaySize}
            onChange={(crop) => onChange({ ...edit, crop })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: colors.cameraSurface,
  },
  disabled: { pointerEvents: 'none' },
  photo: { position: 'absolute' },
});
