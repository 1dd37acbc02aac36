import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthGrid } from '@/components/history/month-grid';
import { LabeledField } from '@/components/ui/fields';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { formatDate } from '@/lib/dates/local-date';
import { getMonth } from '@/lib/history/calendar';

import type { ResultFormControl } from './time-field';

export function DateField({ control }: { control: ResultFormControl }) {
  const { t } = useTranslation('results');
  const { field, fieldState } = useController({ control, name: 'localDate' });
  const dateText = formatDate(field.value, 'long', useLanguage());
  /** Undefined while the picker is closed. */
  const [visibleMonth, setVisibleMonth] = useState<string>();
  const closePicker = () => setVisibleMonth(undefined);
  const openPicker = () => setVisibleMonth(getMonth(field.value));

  function selectDate(localDate: string) {
    field.onChange(localDate);
    closePicker();
  }

  return (
    <LabeledField label={t('fields.date')} errorKey={fieldState.error?.message}>
      <Touchable aria-label={`${t('fields.date')}: ${dateText}`} onPress={openPicker} style={styles.button}>
        <Text color="title" style={styles.date}>
          {dateText}
        </Text>
        <Icon name="calendar-month" color="accent" />
      </Touchable>
      {visibleMonth !== undefined && (
        <Sheet title={t('fields.date')} onClose={closePicker}>
          <MonthGrid
            hasFixedHeight
            month={visibleMonth}
            selectedDate={field.value}
            onChangeMonth={setVisibleMonth}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
  },
  date: { flex: 1 },
});
