import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { ShortcutList } from '@/components/common/ShortcutList';
import { CardScrollView } from '@/components/common/StackScreen';
import type { SearchFields } from '@/domain/search';
import type { Candidate } from '@/domain/selection';
import { useSearch } from '@/hooks/useSearch';
import { CARD_GAP, CARD_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { SearchBox, type SearchMode } from './SearchBox';

const NO_ITEMS: never[] = [];

interface SearchScreenProps<Item> {
  mode: SearchMode;
  /** Undefined until the items have loaded. */
  items: readonly Item[] | undefined;
  /** Must keep its identity between renders, because the index depends on it. */
  getFields: (item: Item) => SearchFields;
  /** One row, usually a `ListRow`. Rows are recycled, so it must keep no state. */
  renderItem: (item: Item) => ReactNode;
  /** The loading or error state, shown while `items` is undefined. */
  placeholder: ReactNode;
}

/** Search by number or name. A blank query shows the rider's favourites and recents, then what is nearby. */
export function SearchScreen<Item extends Candidate>(props: SearchScreenProps<Item>): ReactElement {
  const { mode, items, getFields, renderItem, placeholder } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');
  const results = useSearch(items ?? NO_ITEMS, getFields, query);
  const isBlank = query.trim() === '';

  const changeQuery = (newQuery: string): void => {
    setQuery(newQuery);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  const renderRow = ({ item, index }: ListRenderItemInfo<Item>): ReactElement => (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card },
        index === 0 && styles.firstRow,
        index === results.length - 1 && styles.lastRow,
      ]}
    >
      {index > 0 && <Divider bold />}
      {renderItem(item)}
    </View>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <LinearGradient colors={colors.gradient} style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <SearchBox mode={mode} query={query} onChangeQuery={changeQuery} />
      </LinearGradient>
      {items ? (
        <FlashList
          ref={list}
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          ListHeaderComponent={
            <View aria-live="polite" style={styles.listHeader}>
              {isBlank && <ShortcutList mode={mode} items={items} />}
              {results.length > 0 && (
                <SectionLabel>
                  {isBlank ? t('search.nearby') : t('search.resultCount', { count: results.length })}
                </SectionLabel>
              )}
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon={isBlank ? 'map-search-outline' : 'magnify-close'}
              title={isBlank ? t(`search.intro.${mode}`) : t('search.noResults', { query: query.trim() })}
              message={t(`search.hint.${mode}`)}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.listContent}
        />
      ) : (
        <CardScrollView keyboardShouldPersistTaps="handled">{placeholder}</CardScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
  listContent: { padding: SCREEN_MARGIN, paddingTop: CARD_GAP },
  listHeader: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastRow: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
