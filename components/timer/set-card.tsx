import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MovementThumbnail } from '@/components/drawings/movement-thumbnail';
import { Column, Row } from '@/components/ui/layout';
import { MeasuredArea } from '@/components/ui/measured-area';
import { RevealViewContext } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { StrengthSet } from '@/lib/timer/strength-sets';
import { clampValue } from '@/lib/utils/clamp-value';
import { getMaxLoad } from '@/lib/workout/max-load';

import { ActiveSetRow, InactiveSetRow, SetColumnLabels, type SetForm } from './set-rows';

const THUMBNAIL_SIZE = 32;
/** A row of this scale fits the largest text of its inputs. */
const MAX_ROW_SCALE = 1.4;

type SetListProps = SetForm & { sets: StrengthSet[]; rowHeight: number; maxHeight: number };

/** Shows the whole rows that fit in `maxHeight`, with the active set in the middle. */
function SetList({ sets, rowHeight, maxHeight, ...form }: SetListProps) {
  const scrollRef = useRef<ScrollView>(null);
  const rowCount = clampValue(Math.floor(maxHeight / rowHeight), 1, sets.length);
  const activeIndex = sets.findIndex(({ status }) => status === 'active');
  const firstIndex = clampValue(activeIndex - Math.floor(rowCount / 2), 0, sets.length - rowCount);
  const scrollToActiveSet = useStableCallback(() =>
    scrollRef.current?.scrollTo({ y: firstIndex * rowHeight, animated: false }),
  );
  useEffect(scrollToActiveSet, [scrollToActiveSet, firstIndex, activeIndex]);
  return (
    <View style={styles.list}>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        tabIndex={0}
        snapToInterval={rowHeight}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToActiveSet}
        style={{ height: rowCount * rowHeight }}
      >
        {/* The screen's scroll view cannot locate an input in this nested one. */}
        <RevealViewContext value={undefined}>
          {sets.map((set) => (
            <View key={set.index} style={{ height: rowHeight }}>
              {set.status === 'active' ? (
                <ActiveSetRow set={set} {...form} />
              ) : (
                <InactiveSetRow set={set} unit={form.unit} />
              )}
            </View>
          ))}
        </RevealViewContext>
      </ScrollView>
    </View>
  );
}

type Props = SetForm & {
  name: string;
  /** The movement that follows this one. */
  nextName?: string;
  sets: StrengthSet[];
};

/** The sets of one movement, which scroll below its name. The active set is editable. */
export function SetCard({ name, nextName, sets, ...form }: Props) {
  const { t } = useTranslation('session');
  const { errors } = useFormState({ control: form.control });
  const errorKey = (errors.load ?? errors.reps)?.message;
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(sizes.button * clampValue(fontScale, 1, MAX_ROW_SCALE));
  const { unit } = form;
  const line = sets[0]?.line;
  const details = [line?.note, nextName && `${t('lines.next')}: ${nextName}`].filter(Boolean).join(' · ');
  return (
    <View testID="set-card" style={styles.card}>
      <Column gap="xs" style={styles.header}>
        {line && (
          <Row>
            <MovementThumbnail movementId={line.movementId} size={THUMBNAIL_SIZE} />
            <Column isFlexible gap="xxs">
              <Text variant="header" numberOfLines={2}>
                {name}
              </Text>
              {details ? <Text variant="footnote">{details}</Text> : null}
            </Column>
          </Row>
        )}
        {errorKey ? (
          <Text role="alert" variant="footnote" color="dangerOnTint">
            {t(errorKey, { max: getMaxLoad(unit), unit, defaultValue: errorKey })}
          </Text>
        ) : null}
        <SetColumnLabels unit={unit} />
      </Column>
      <MeasuredArea style={{ minHeight: rowHeight + spacing.xs }}>
        {({ height }) => <SetList {...form} {...{ sets, rowHeight }} maxHeight={height - spacing.xs} />}
      </MeasuredArea>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, width: '100%', maxWidth: sizes.columnWidth, alignSelf: 'center' },
  header: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  list: {
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
});
