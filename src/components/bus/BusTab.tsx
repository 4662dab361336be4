import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { ModeHeader } from '@/components/common/ModeHeader';
import { SelectionPrompt } from '@/components/common/SelectionPrompt';
import { TabScreen } from '@/components/common/TabScreen';
import { getBusCandidates, isNightTime, type BusNetwork } from '@/domain/busLines';
import { useClockSelector } from '@/hooks/useClockSelector';
import { useSelection } from '@/hooks/useSelection';

import { AllLinesButton } from './AllLinesButton';
import { BUS_ACTION_COUNT, BusTabActions } from './BusTabActions';
import { BusPoleScreen } from './BusPoleScreen';

interface BusTabProps {
  network: BusNetwork;
}

export function BusTab({ network }: BusTabProps): ReactElement {
  const router = useRouter();
  const isNight = useClockSelector(isNightTime);
  const candidates = useMemo(() => getBusCandidates(network, isNight), [network, isNight]);
  const selection = useSelection('bus', network.poles, candidates);
  const openSearch = (): void => router.navigate('/bus/search');

  if (selection.status === 'selected') {
    return (
      <BusPoleScreen
        network={network}
        pole={selection.item}
        reason={selection.reason}
        onChangePole={openSearch}
      />
    );
  }
  return (
    <TabScreen header={<ModeHeader mode="bus" actionCount={BUS_ACTION_COUNT} />} actions={<BusTabActions />}>
      <SelectionPrompt mode="bus" status={selection.status} items={network.poles} onChoose={openSearch} />
      {selection.status !== 'locating' && <AllLinesButton />}
    </TabScreen>
  );
}
