import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colors, radii } from '@/constants/theme';
import type { Picture } from '@/lib/drawings/picture';

type Props = { picture: Picture | undefined; size: number; testID: string };

/** A decorative square on the inset colour that the separation gaps use; without `picture`, a neutral icon. */
export function PictureView({ picture, size, testID }: Props) {
  return (
    <View aria-hidden testID={testID} style={[styles.frame, { width: size, height: size }]}>
      {picture ? (
        <Svg width={size} height={size} viewBox={picture.viewBox} opacity={picture.opacity}>
          {picture.paths.map(({ paint, data }, index) => (
            <Path key={index} d={data} fill={colors[paint]} />
          ))}
        </Svg>
      ) : (
        <Icon name="help-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
