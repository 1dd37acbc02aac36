import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** FlashList otherwise follows the first visible row when results are reordered, which hides the best match. */
const SCROLL_ANCHORING = { disabled: true };

/** Mounting rows dominates opening and typing, so off-screen rows are rendered only once the list scrolls. */
const DRAW_DISTANCE = { atTop: 40, scrolled: 250 };

/** FlashList otherwise fills the first screen two rows at a time, with a layout pass for each pair. */
const INITIAL_BATCH = { initialDrawBatchSize: 8 };

/**
 * react-native-web repeats the last scroll event after 100 ms. If the screen is covered by then, its offset reads
 * as 0 and FlashList renders rows outside the viewport.
 */
function WebScrollView({ onScroll, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

/** A virtualised list below a search field. */
export function SearchResultList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      renderScrollComponent={Platform.select({ web: WebScrollView })}
      overrideProps={INITIAL_BATCH}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
