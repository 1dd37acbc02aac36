import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, tabularFigures } from '@/constants/theme';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, step = 1, formatValue = String, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label} gap="xxs" style={styles.stepper}>
      <IconButton
        icon="remove"
        color="accent"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="cardTitle" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        color="accent"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    // With `flexGrow` on the value instead, Yoga would widen the stepper over the title of its row.
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.screen,
  },
  value: { ...tabularFigures, minWidth: 48 },
});
