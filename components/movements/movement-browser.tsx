import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipScroller } from '@/components/ui/chip-scroller';
import { EmptyMessage } from '@/components/ui/empty-message';
import { Column } from '@/components/ui/layout';
import { SearchInput } from '@/components/ui/search-input';
import { SearchResultList } from '@/components/ui/search-result-list';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import {
  listBrowserItems,
  MOVEMENT_FILTERS,
  type BrowserItem,
  type MovementFilter,
} from '@/lib/movements/browse';
import type { Movement } from '@/lib/movements/types';

import { MovementCard } from './movement-card';

const getItemKey = (item: BrowserItem) => (typeof item === 'string' ? `heading:${item}` : item.id);
const getItemType = (item: BrowserItem) => (typeof item === 'string' ? 'heading' : 'movement');

type Props = { initialQuery?: string; onSelect: (movement: Movement) => void };

/** The search field, filter chips and list of the dictionary. It fills its parent. */
export function MovementBrowser({ initialQuery = '', onSelect }: Props) {
  const { t } = useTranslation('movements');
  const listRef = useRef<FlashListRef<BrowserItem>>(null);
  const [query, setQuery] = useState(initialQuery);
  const [filter, setFilter] = useState<MovementFilter>('all');

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function changeFilter(nextFilter: MovementFilter) {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectMovement(movement: Movement) {
    Keyboard.dismiss();
    onSelect(movement);
  }

  function renderItem({ item }: { item: BrowserItem }) {
    if (typeof item !== 'string') return <MovementCard movement={item} onSelect={selectMovement} />;
    return (
      <View style={styles.heading}>
        <Section label={t(`groups.${item}`)} />
      </View>
    );
  }

  return (
    <Column gap="xs" isFlexible>
      <View style={styles.gutter}>
        <SearchInput label={t('search')} value={query} onChangeText={changeQuery} />
      </View>
      <ChipScroller
        label={t('category')}
        options={MOVEMENT_FILTERS.map((value) => ({ value, label: t(`groups.${value}`) }))}
        value={filter}
        onChange={changeFilter}
      />
      <SearchResultList
        ref={listRef}
        testID="movement-list"
        data={listBrowserItems(query, filter)}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.gutter}
        ListEmptyComponent={
          filter === 'all' ? (
            <EmptyMessage icon="search-off" title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.showAll')} variant="secondary" onPress={() => changeQuery('')} />
            </EmptyMessage>
          ) : (
            <EmptyMessage
              icon="search-off"
              title={t('empty.inCategory', { category: t(`groups.${filter}`) })}
            >
              <Button label={t('empty.searchAll')} variant="secondary" onPress={() => changeFilter('all')} />
            </EmptyMessage>
          )
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
