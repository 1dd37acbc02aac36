import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';

type Props = { onPress?: () => void; icon?: IconName; children: ReactNode };

/** A text block that fills its row. With `onPress` it is a button that opens an editor. */
export function EditTarget({ onPress, icon = 'chevron-right', children }: Props) {
  const { t } = useTranslation();
  const content = (
    <Column isFlexible gap="xxs">
      {children}
    </Column>
  );
  if (!onPress) return content;
  return (
    <Touchable accessibilityHint={t('edit')} onPress={onPress} style={styles.target}>
      {content}
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
