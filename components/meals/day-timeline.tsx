import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { DayPlan } from '@/lib/meals/day-plan';
import { formatTimeOfDay, TRAINING_DURATION_MIN } from '@/lib/meals/schedule';
import type { MealSlot } from '@/lib/meals/schema';

import { MealCard } from './meal-card';

type EntryProps = { minute: number; title: string; isAccented?: boolean; tag?: string; children: ReactNode };

function TimelineEntry({ minute, title, isAccented, tag, children }: EntryProps) {
  return (
    <Row style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.marker, isAccented && styles.accentedMarker]} />
        <View style={styles.line} />
      </View>
      <Column isFlexible gap="xs" style={styles.content}>
        <Row isWrapping>
          <Text
            testID="timeline-heading"
            role="heading"
            variant="cardTitle"
            color={isAccented ? 'accent' : 'title'}
          >
            {formatTimeOfDay(minute)} · {title}
          </Text>
          {tag !== undefined && <Tag label={tag} />}
        </Row>
        {children}
      </Column>
    </Row>
  );
}

function TrainingEntry({ minute }: { minute: number }) {
  const { t } = useTranslation('meals', { keyPrefix: 'training' });
  return (
    <TimelineEntry isAccented minute={minute} title={t('title')}>
      <Notice
        tone="accent"
        icon="fitness-center"
        message={t('description', { time: formatTimeOfDay(minute + TRAINING_DURATION_MIN) })}
      />
    </TimelineEntry>
  );
}

type Props = { plan: DayPlan; nextSlot?: MealSlot; onSwap: (slot: MealSlot) => void };

export function DayTimeline({ plan, nextSlot, onSwap }: Props) {
  const { t } = useTranslation('meals');
  return (
    <View>
      {plan.meals.map((meal) => (
        <Fragment key={meal.slot}>
          <TimelineEntry
            minute={meal.minute}
            title={t(`slots.${meal.slot}`)}
            tag={meal.slot === nextSlot ? t('next') : undefined}
          >
            <MealCard meal={meal} onSwap={() => onSwap(meal.slot)} />
          </TimelineEntry>
          {meal.slot === 'preWorkout' && <TrainingEntry minute={plan.trainingMinute} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  marker: {
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingBottom: spacing.lg },
  accentedMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
});
