import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';
import {
  CROP_CORNERS,
  getCropRectangle,
  moveCrop,
  resizeCrop,
  type Crop,
  type Size,
} from '@/lib/reading/crop';

/** The frame extends this far beyond the photo, so that a handle on the photo's edge is fully touchable. */
export const CROP_MARGIN = sizes.touchTarget / 2;

const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { crop: Crop; photoSize: Size; onChange: (crop: Crop) => void };
type DragAreaProps = Props & ViewProps & { applyDrag: (crop: Crop, deltaX: number, deltaY: number) => Crop };

function DragArea({ crop, photoSize, onChange, applyDrag, ...viewProps }: DragAreaProps) {
  const startRef = useRef({ crop, pageX: 0, pageY: 0 });
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        startRef.current = { crop, pageX, pageY };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const start = startRef.current;
        onChange(
          applyDrag(
            start.crop,
            (pageX - start.pageX) / photoSize.width,
            (pageY - start.pageY) / photoSize.height,
          ),
        );
      }}
      {...viewProps}
    />
  );
}

/** Dims the photo outside `crop`. Dragging a corner resizes the crop, and dragging its interior moves it. */
export function CropFrame(props: Props) {
  const { t } = useTranslation('reading');
  const { crop, photoSize, onChange } = props;
  const { originX, originY, width, height } = getCropRectangle(crop, photoSize);
  const maskBorders = {
    borderLeftWidth: originX,
    borderTopWidth: originY,
    borderRightWidth: photoSize.width - originX - width,
    borderBottomWidth: photoSize.height - originY - height,
  };

  return (
    <View style={styles.container}>
      <View style={[photoSize, styles.mask, maskBorders]}>
        <DragArea {...props} applyDrag={moveCrop} style={styles.selection} />
      </View>
      {CROP_CORNERS.map((corner) => (
        <DragArea
          key={corner.name}
          {...props}
          applyDrag={(startCrop, deltaX, deltaY) => resizeCrop(startCrop, corner, deltaX, deltaY)}
          accessible
          role="slider"
          aria-label={t(`photo.corners.${corner.name}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(crop[corner.xEdge] * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            // A screen reader moves the corner along the photo's diagonal.
            const deltaX = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
            const isMainDiagonal = corner.name === 'topLeft' || corner.name === 'bottomRight';
            onChange(resizeCrop(crop, corner, deltaX, isMainDiagonal ? deltaX : -deltaX));
          }}
          style={[
            styles.handle,
            { left: crop[corner.xEdge] * photoSize.width, top: crop[corner.yEdge] * photoSize.height },
          ]}
        >
          <View style={styles.knob} />
        </DragArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: CROP_MARGIN },
  mask: { borderColor: colors.backdrop },
  selection: { flex: 1, borderWidth: 2, borderColor: colors.accent },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  knob: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderColor: colors.inverse,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
