import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export type TimerButtonProps = { icon: IconName; label: string; disabled?: boolean; onPress: () => void };

export function TimerIconButton(props: TimerButtonProps) {
  return <IconButton color="inverse" iconSize={28} style={styles.iconButton} {...props} />;
}

export function SecondaryTimerButton({ icon, label, ...props }: TimerButtonProps) {
  return (
    <Touchable style={[styles.button, styles.secondary]} {...props}>
      <Icon name={icon} size={26} color="inverse" />
      <Text variant="chip" color="inverse" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PrimaryTimerButton({ icon, label, ...props }: TimerButtonProps) {
  return (
    <Touchable style={[styles.button, styles.primary]} {...props}>
      <Icon name={icon} size={30} color="title" />
      <Text variant="figure" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconButton: { width: sizes.timerControl, height: sizes.timerControl },
  button: {
    minWidth: sizes.timerControl,
    minHeight: sizes.timerControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  secondary: { flex: 1, backgroundColor: colors.phaseControl },
  primary: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, backgroundColor: colors.screen },
});
