import { useRouter } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import { LocationBanner } from '@/components/common/LocationBanner';
import { PillButton, PillButtonRow } from '@/components/common/PillButton';
import { SelectionHeader } from '@/components/common/SelectionHeader';
import { SummarySkeleton } from '@/components/common/SummarySkeleton';
import { TabScreen } from '@/components/common/TabScreen';
import type { BusNetwork } from '@/domain/busLines';
import type { SelectionReason } from '@/domain/selection';
import { useBusBoard } from '@/hooks/useBusBoard';
import { usePoleWalk } from '@/hooks/usePoleWalk';
import { useShownBusEntry } from '@/hooks/useShownBusEntry';
import { useSelectionStore } from '@/stores/selectionStore';
import type { BusPole } from '@/types/models';

import { AllLinesButton } from './AllLinesButton';
import { BusDepartureCard } from './BusDepartureCard';
import { BUS_ACTION_COUNT, BusTabActions } from './BusTabActions';
import { NearbyLines } from './NearbyLines';
import { NoDeparturesState } from './NoDeparturesState';
import { OtherLines } from './OtherLines';

interface BusPoleScreenProps {
  network: BusNetwork;
  pole: BusPole;
  reason: SelectionReason;
  onChangePole: () => void;
}

export function BusPoleScreen({ network, pole, reason, onChangePole }: BusPoleScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { board, feed, isLoading } = useBusBoard(network, pole);
  const { shownEntry, otherEntries } = useShownBusEntry(pole.id, board);
  const walk = usePoleWalk(pole);
  const manualRoute = useSelectionStore((state) => state.manualBusRoute);
  const manualId = useSelectionStore((state) => state.manualIds.bus);
  const scrollView = useRef<ScrollViewInstance>(null);

  // The rider's pick shows on the main card, which may have scrolled out of view.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [manualRoute, manualId]);

  const renderMainCard = (): ReactElement => {
    if (isLoading) return <SummarySkeleton />;
    if (!shownEntry) return <NoDeparturesState />;
    return <BusDepartureCard network={network} entry={shownEntry} walk={walk} feed={feed} />;
  };

  return (
    <TabScreen
      header={
        <SelectionHeader
          mode="bus"
          reason={reason}
          title={pole.street}
          number={pole.number}
          destination={pole}
          walk={walk}
          actionCount={BUS_ACTION_COUNT}
        />
      }
      actions={<BusTabActions poleId={pole.id} />}
      onRefresh={feed.refresh}
      scrollViewRef={scrollView}
    >
      {renderMainCard()}
      <LocationBanner mode="bus" reason={reason} destination={pole} onChoose={onChangePole} />
      <OtherLines key={pole.id} entries={otherEntries} isLoading={isLoading} />
      <PillButtonRow>
        <PillButton
          variant="filled"
          icon="view-list"
          label={t('bus.fullBoard')}
          onPress={() => router.navigate(`/bus/board/${pole.id}`)}
        />
        <AllLinesButton />
      </PillButtonRow>
      <NearbyLines network={network} shownPole={pole} />
    </TabScreen>
  );
}
