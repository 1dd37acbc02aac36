import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { colors, radii, sizes } from '@/constants/theme';
import { findMovement } from '@/lib/movements/catalog';

type Props = { movementId: string | undefined; size?: number };

export function MovementThumbnail({ movementId, size = sizes.thumbnail }: Props) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name={findMovement(movementId) ? 'fitness-center' : 'help-outline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
