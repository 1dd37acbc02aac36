import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { ChipGroup, type ChoiceProps } from './chip';

/** A single choice on one line that scrolls from edge to edge of the screen. */
export function ChipScroller<Value>(props: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg },
});
