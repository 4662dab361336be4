import type { ReactElement } from 'react';

import { isSameItem, toggleFavorite, useShortcutStore, type Shortcut } from '@/stores/shortcutStore';

import { StarButton } from './StarButton';

interface FavoriteButtonProps {
  shortcut: Shortcut;
  color?: string;
}

/** Stars a pole or a station. */
export function FavoriteButton({ shortcut, color }: FavoriteButtonProps): ReactElement {
  const isFavorite = useShortcutStore(({ favorites }) =>
    favorites.some((favorite) => isSameItem(favorite, shortcut)),
  );
  return (
    <StarButton
      isStarred={isFavorite}
      name={shortcut.name}
      color={color}
      onToggle={() => toggleFavorite(shortcut)}
    />
  );
}
