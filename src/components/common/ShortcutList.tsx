import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenItem } from '@/hooks/useOpenItem';
import { getShortcuts, useShortcutStore, type Shortcut } from '@/stores/shortcutStore';
import type { TransportMode } from '@/types/models';

import { FavoriteButton } from './FavoriteButton';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';

interface ShortcutListProps {
  mode: TransportMode;
  /** The mode's current stops, poles or stations. A shortcut to any other is marked unavailable. */
  items: readonly { id: string }[];
  /** Opens the item on its tab by default. */
  onSelect?: (shortcut: Shortcut) => void;
}

/** The rider's favourites, then their recent picks. */
export function ShortcutList({ mode, items, onSelect }: ShortcutListProps): ReactElement {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { favorites, recents } = getShortcuts(useShortcutStore(), mode);

  const renderSection = (title: string, shortcuts: Shortcut[], areFavorites: boolean): ReactElement | false =>
    shortcuts.length > 0 && (
      <>
        <SectionLabel>{title}</SectionLabel>
        <ListCard>
          {shortcuts.map((shortcut) => {
            const isAvailable = items.some(({ id }) => id === shortcut.id);
            // The poles on the two sides of a street often share a name.
            const poleNumber = mode === 'bus' ? t('common.poleNumber', { number: shortcut.id }) : undefined;
            return (
              <ListRow
                key={shortcut.id}
                icon={areFavorites ? undefined : 'history'}
                title={shortcut.name}
                subtitle={isAvailable ? poleNumber : t('common.unavailable')}
                hasChevron={isAvailable && !areFavorites}
                action={areFavorites && <FavoriteButton shortcut={shortcut} />}
                onPress={isAvailable ? () => (onSelect ?? openItem)(shortcut) : undefined}
              />
            );
          })}
        </ListCard>
      </>
    );

  return (
    <>
      {renderSection(t('common.favorites'), favorites, true)}
      {renderSection(t('common.recent'), recents, false)}
    </>
  );
}
