import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { goBack } from '@/services/navigation';

import { IconButton } from './icon-button';
import { Text } from './text';

export type ScreenHeaderProps = {
  title: string;
  /** Set to false on the first screen of a tab. */
  hasBackButton?: boolean;
  onBack?: () => void;
  headerActions?: ReactNode;
};

export function ScreenHeader({
  title,
  hasBackButton = true,
  onBack = goBack,
  headerActions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {hasBackButton && <IconButton icon="chevron-left" iconSize={32} label={t('back')} onPress={onBack} />}
      </View>
      <Text role="heading" variant="header" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, minWidth: 0 },
});
