import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenItem } from '@/hooks/useOpenItem';
import { useShortcutStore } from '@/stores/shortcutStore';
import type { TransportMode } from '@/types/models';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';

interface ShortcutListProps {
  mode: TransportMode;
}

/** The rider's recent picks. */
export function ShortcutList({ mode }: ShortcutListProps): ReactElement | null {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const recents = useShortcutStore((state) => state.recents).filter((recent) => recent.mode === mode);
  if (recents.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('common.recent')}</SectionLabel>
      <ListCard>
        {recents.map((recent) => (
          <ListRow
            key={recent.id}
            icon="history"
            title={recent.name}
            hasChevron
            onPress={() => openItem(recent)}
          />
        ))}
      </ListCard>
    </>
  );
}
