import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationStatus } from '@/hooks/useLocationStatus';
import type { TransportMode } from '@/types/models';

import { LOCATION_STATUS_ICONS } from './SelectionHeader';
import { TabHeader } from './TabHeader';

interface ModeHeaderProps {
  mode: TransportMode;
  actionCount?: number;
}

/** The header of a tab that has no selected item. */
export function ModeHeader({ mode, actionCount = 1 }: ModeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const status = useLocationStatus();
  return (
    <TabHeader
      chip={
        status === 'precise'
          ? null
          : { icon: LOCATION_STATUS_ICONS[status], label: t(`location.status.${status}`) }
      }
      title={t(`common.modes.${mode}`)}
      subtitle={{ text: t(`common.modeSubtitles.${mode}`) }}
      actionCount={actionCount}
    />
  );
}
