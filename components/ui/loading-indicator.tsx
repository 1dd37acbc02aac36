import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';

export function LoadingIndicator() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xl },
});
