import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationBanner } from '@/components/common/LocationBanner';
import { PillButton, PillButtonRow } from '@/components/common/PillButton';
import { SelectionHeader } from '@/components/common/SelectionHeader';
import { TabScreen } from '@/components/common/TabScreen';
import type { SelectionReason } from '@/domain/selection';
import { useTramArrivals } from '@/hooks/useTramArrivals';
import { useTramRoutes } from '@/hooks/useTramRoutes';
import { useWalks } from '@/hooks/useWalks';
import type { TramStop } from '@/types/models';

import { PinButton } from './PinButton';
import { TramArrivalCards } from './TramArrivalCards';

interface TramStopScreenProps {
  stops: TramStop[];
  stop: TramStop;
  reason: SelectionReason;
  onChangeStop: () => void;
}

export function TramStopScreen({ stops, stop, reason, onChangeStop }: TramStopScreenProps): ReactElement {
  const { t } = useTranslation();
  const feed = useTramArrivals(stop.id);
  const { routes, pickDirection } = useTramRoutes(stops, stop);
  const walks = useWalks(routes.map(({ platform: { id, lat, lon } }) => ({ mode: 'tram', id, lat, lon })));
  const platform = routes[0]?.platform ?? stop;

  return (
    <TabScreen
      header={
        <SelectionHeader
          mode="tram"
          reason={reason}
          title={platform.name}
          destination={platform}
          walk={walks[0] ?? null}
        />
      }
      onRefresh={feed.refresh}
    >
      <TramArrivalCards
        stopId={stop.id}
        routes={routes}
        walks={walks}
        feed={feed}
        onPickDirection={pickDirection}
      >
        <LocationBanner mode="tram" reason={reason} destination={platform} onChoose={onChangeStop} />
      </TramArrivalCards>
      <PillButtonRow>
        <PinButton stop={stop} name={platform.name} />
        <PillButton icon="format-list-bulleted" label={t('tram.changeStop')} onPress={onChangeStop} />
      </PillButtonRow>
    </TabScreen>
  );
}
