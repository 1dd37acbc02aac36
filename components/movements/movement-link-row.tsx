import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { findMovement, getMovementName } from '@/lib/movements/catalog';

/** Each stack has its own detail route, so that opening a movement neither shows nor hides the tab bar. */
export type MovementPathname = '/movement/[id]' | '/movements/[id]' | '/plans/movement/[id]';

type Props = { movementId: string; pathname: MovementPathname; description?: string; children?: ReactNode };

/** A row of a `RowGroup` that opens a movement. `children` appear between its name and `description`. */
export function MovementLinkRow({ movementId, pathname, description, children }: Props) {
  const language = useLanguage();
  const movement = findMovement(movementId);
  if (!movement) return null;
  return (
    <Touchable onPress={() => router.navigate({ pathname, params: { id: movementId } })} style={styles.row}>
      <MovementThumbnail movementId={movementId} />
      <View style={styles.text}>
        <Text variant="label">{getMovementName(movement, language)}</Text>
        {children}
        {description ? (
          <Text variant="footnote" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
