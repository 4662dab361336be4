import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { FeedErrorState } from '@/components/common/FeedStatus';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CardScrollView } from '@/components/common/StackScreen';
import { SummarySkeleton } from '@/components/common/SummarySkeleton';
import type { SearchFields } from '@/domain/search';
import { useSearch } from '@/hooks/useSearch';
import { useWidgetCatalog } from '@/hooks/useWidgetCatalog';
import { useServices } from '@/providers/ServicesContext';
import { getShortcuts, useShortcutStore } from '@/stores/shortcutStore';
import {
  findConfig,
  getTarget,
  NEAREST_TARGET,
  setWidgetTarget,
  useWidgetStore,
  type WidgetKey,
  type WidgetTarget,
} from '@/stores/widgetStore';
import { CARD_SHADOW } from '@/theme/colors';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { CatalogItem } from '@/widgets/snapshotTypes';

import { formatItemNumber, formatTarget } from './formatTarget';

const NO_ITEMS: CatalogItem[] = [];
/** The rows are not virtualised. A longer query narrows the list. */
const MAX_RESULT_COUNT = 30;
/** No query matches it. */
const NO_NUMBER = -1;

function getSearchFields({ number, name }: CatalogItem): SearchFields {
  return { number: number ?? NO_NUMBER, name };
}

function OptionRow({
  isSelected,
  ...props
}: ComponentProps<typeof ListRow> & { isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const spokenParts = [props.title, props.subtitle, isSelected && t('widgets.picker.selected')];
  return (
    <ListRow
      {...props}
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      trailing={isSelected && <Icon name="check-circle" color={colors.accent} />}
    />
  );
}

interface TargetPickerProps extends WidgetKey {
  /** Called after the choice is stored. */
  onDone: () => void;
}

/** Uses no router, because Android also shows it in the widget's configuration activity. */
export function TargetPicker({ mode, widgetId, onDone }: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const { widgets } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const { data: items, problem, refresh } = useWidgetCatalog(mode);
  const results = useSearch(items ?? NO_ITEMS, getSearchFields, query).slice(0, MAX_RESULT_COUNT);
  const { favorites, recents } = getShortcuts(useShortcutStore(), mode);
  const configs = useWidgetStore((state) => state.configs);

  const isPlacedWidget = widgetId !== mode;
  const defaultTarget = getTarget(configs, { mode, widgetId: mode });
  const currentTarget = isPlacedWidget ? findConfig(configs, widgetId)?.target : defaultTarget.target;
  const pinnedItem = items?.find(({ id }) => id === currentTarget);

  const selectTarget = (target: WidgetTarget | null): void => {
    setWidgetTarget({ mode, widgetId }, target);
    // A placed widget's target can change without a change of the snapshot.
    if (isPlacedWidget) void widgets.reloadWidgets();
    onDone();
  };

  const renderSection = (title: string, sectionItems: readonly CatalogItem[]): ReactElement | false =>
    sectionItems.length > 0 && (
      <>
        <SectionLabel>{title}</SectionLabel>
        <ListCard>
          {sectionItems.map((item) => (
            <OptionRow
              key={item.id}
              title={item.name}
              subtitle={formatItemNumber(t, mode, item)}
              isSelected={item.id === currentTarget}
              onPress={() => selectTarget({ target: item.id, name: item.name })}
            />
          ))}
        </ListCard>
      </>
    );

  const findItems = (shortcuts: readonly { id: string }[]): CatalogItem[] =>
    shortcuts.flatMap((shortcut) => items?.find(({ id }) => id === shortcut.id) ?? []);

  const suggestions = (
    <>
      <ListCard>
        {isPlacedWidget && (
          <OptionRow
            icon="widgets-outline"
            title={t('widgets.picker.useDefault')}
            subtitle={formatTarget(t, mode, defaultTarget, items)}
            isSelected={currentTarget === undefined}
            onPress={() => selectTarget(null)}
          />
        )}
        <OptionRow
          icon="near-me"
          title={t(`location.nearest.${mode}`)}
          subtitle={t('widgets.picker.nearestHint')}
          isSelected={currentTarget === NEAREST_TARGET}
          onPress={() => selectTarget({ target: NEAREST_TARGET, name: '' })}
        />
        {pinnedItem && (
          <OptionRow
            icon="pin"
            title={pinnedItem.name}
            subtitle={formatItemNumber(t, mode, pinnedItem)}
            isSelected
            onPress={onDone}
          />
        )}
      </ListCard>
      {renderSection(t('common.favorites'), findItems(favorites))}
      {renderSection(t('common.recent'), findItems(recents))}
      {mode === 'tram'
        ? renderSection(t('tram.line'), items ?? NO_ITEMS)
        : renderSection(t('search.nearby'), results)}
    </>
  );

  const matches = renderSection(t('search.resultCount', { count: results.length }), results) || (
    <EmptyState
      icon="magnify-close"
      title={t('search.noResults', { query: query.trim() })}
      message={t('widgets.picker.searchHint')}
    />
  );

  return (
    <CardScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
    >
      {items && (
        <Searchbar
          value={query}
          onChangeText={setQuery}
          placeholder={t(`widgets.picker.search.${mode}`)}
          accessibilityLabel={t(`widgets.picker.search.${mode}`)}
          searchAccessibilityLabel={t('search.open')}
          clearAccessibilityLabel={t('search.clear')}
          placeholderTextColor={colors.secondaryText}
          maxLength={80}
          maxFontSizeMultiplier={1.3}
          testID="capped-text"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.search}
        />
      )}
      {query.trim() ? matches : suggestions}
      {!items && !problem && <SummarySkeleton />}
      {problem && (
        <FeedErrorState problem={problem} message={t('widgets.picker.listUnavailable')} onRetry={refresh} />
      )}
    </CardScrollView>
  );
}

const styles = StyleSheet.create({
  search: { borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW },
});
