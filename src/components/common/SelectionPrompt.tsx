import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useLocationStatus } from '@/hooks/useLocationStatus';
import { setManualId } from '@/stores/selectionStore';
import type { TransportMode } from '@/types/models';

import { EmptyState } from './EmptyState';
import { MODE_ICONS } from './Icon';
import { PillButton } from './PillButton';
import { ShortcutList } from './ShortcutList';
import { SummarySkeleton } from './SummarySkeleton';

interface SelectionPromptProps {
  mode: TransportMode;
  status: 'locating' | 'none' | 'unknown';
  items: readonly { id: string }[];
  /** Opens the mode's list or search. */
  onChoose: () => void;
}

/** The content of a tab that has no selected item. */
export function SelectionPrompt({ mode, status, items, onChoose }: SelectionPromptProps): ReactElement {
  const { t } = useTranslation();
  const locationStatus = useLocationStatus();
  const { requiresSystemSettings, requestPermission, openSystemSettings } = useLocationRequest();
  if (status === 'locating') return <SummarySkeleton />;

  const isUnknown = status === 'unknown';
  const hasPosition = locationStatus === 'precise' || locationStatus === 'approximate';
  return (
    <>
      <EmptyState
        icon={isUnknown ? 'map-marker-question-outline' : MODE_ICONS[mode]}
        title={isUnknown ? t(`location.unknown.${mode}`) : t(`location.prompt.${mode}.title`)}
        message={isUnknown ? t('location.unknownHint') : t(`location.prompt.${mode}.message`)}
      >
        <PillButton variant="filled" label={t(`location.choose.${mode}`)} onPress={onChoose} />
        {isUnknown && hasPosition && (
          <PillButton
            variant="text"
            label={t('location.showNearest')}
            onPress={() => setManualId(mode, null)}
          />
        )}
        {!isUnknown && !hasPosition && (
          <PillButton
            variant="text"
            label={requiresSystemSettings ? t('location.openSettings') : t('location.turnOn')}
            onPress={requiresSystemSettings ? openSystemSettings : requestPermission}
          />
        )}
      </EmptyState>
      <ShortcutList mode={mode} items={items} />
    </>
  );
}
