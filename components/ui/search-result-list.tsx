import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type Ref } from 'react';

/** FlashList otherwise follows the first visible row when results are reordered, which hides the best match. */
const SCROLL_ANCHORING = { disabled: true };

/** Mounting rows dominates opening and typing, so off-screen rows are rendered only once the list scrolls. */
const DRAW_DISTANCE = { atTop: 40, scrolled: 250 };

/** FlashList otherwise fills the first screen two rows at a time, with a layout pass for each pair. */
const INITIAL_BATCH = { initialDrawBatchSize: 8 };

/** A virtualised list below a search field. */
export function SearchResultList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <FlashList
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      overrideProps={INITIAL_BATCH}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
