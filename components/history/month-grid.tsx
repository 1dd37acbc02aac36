import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatDate } from '@/lib/dates/local-date';
import { addMonths, getMonth, listMonthWeeks } from '@/lib/history/calendar';

const MAX_WEEK_COUNT = 6;

type Props = {
  /** `YYYY-MM`. */
  month: string;
  selectedDate: string | undefined;
  /** The dates to fill and count. The selected date is then filled in another colour. */
  trainingDates?: ReadonlySet<string>;
  /** Reserves six weeks, so that the month buttons of a bottom sheet do not move. */
  hasFixedHeight?: boolean;
  onChangeMonth: (month: string) => void;
  onSelectDate: (localDate: string) => void;
};

/** A month calendar. Future dates and months are disabled. */
export function MonthGrid({
  month,
  selectedDate,
  trainingDates,
  hasFixedHeight,
  onChangeMonth,
  onSelectDate,
}: Props) {
  const { t } = useTranslation('history');
  const language = useLanguage();
  const today = useToday();
  const weeks = listMonthWeeks(month);

  function renderDay(localDate: string | undefined, weekdayIndex: number) {
    if (!localDate) return <View key={weekdayIndex} style={styles.cell} />;
    const date = formatDate(localDate, 'long', language);
    const isSelected = localDate === selectedDate;
    const isTrainingDay = trainingDates?.has(localDate);
    const isFilled = isSelected || isTrainingDay;
    const isToday = localDate === today;
    return (
      <Touchable
        key={weekdayIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={isTrainingDay ? t('calendar.trainingDay', { date }) : date}
        disabled={localDate > today}
        onPress={() => onSelectDate(localDate)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            isToday && styles.today,
            isFilled && styles.filledDay,
            isSelected && trainingDates && styles.contrastingDay,
          ]}
        >
          <Text
            variant="label"
            color={isFilled ? 'inverse' : isToday ? 'accent' : 'body'}
            style={isToday && styles.todayText}
          >
            {Number(localDate.slice(-2))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <View aria-live="polite" style={styles.column}>
          <Text role="heading" variant="cardTitle" align="center">
            {formatDate(month, 'month', language)}
          </Text>
          {trainingDates && (
            <Text variant="caption" color="secondary" align="center">
              {t('calendar.trainingDayCount', {
                count: weeks.flat().filter((localDate) => localDate && trainingDates.has(localDate)).length,
              })}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          disabled={month >= getMonth(today)}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {[...t('calendar.weekdayInitials')].map((initial, weekdayIndex) => (
          <Text key={weekdayIndex} variant="tag" color="muted" align="center" style={styles.column}>
            {initial}
          </Text>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={formatDate(month, 'month', language)}
        style={hasFixedHeight && styles.fixedHeight}
      >
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fixedHeight: { minHeight: MAX_WEEK_COUNT * sizes.touchTarget },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xxs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  filledDay: { backgroundColor: colors.accent },
  contrastingDay: { backgroundColor: colors.title },
  today: { backgroundColor: colors.accentTint },
  todayText: { textDecorationLine: 'underline' },
});
