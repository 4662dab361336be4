import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { ModeHeader } from '@/components/common/ModeHeader';
import { SelectionPrompt } from '@/components/common/SelectionPrompt';
import { TabScreen } from '@/components/common/TabScreen';
import { getTramCandidates } from '@/domain/tramLine';
import { useSelection } from '@/hooks/useSelection';
import type { TramStop } from '@/types/models';

import { TramStopScreen } from './TramStopScreen';

interface TramTabProps {
  stops: TramStop[];
}

export function TramTab({ stops }: TramTabProps): ReactElement {
  const router = useRouter();
  const candidates = useMemo(() => getTramCandidates(stops), [stops]);
  const selection = useSelection('tram', stops, candidates);
  const openLine = (): void => router.navigate('/tram/line');

  if (selection.status === 'selected') {
    return (
      <TramStopScreen stops={stops} stop={selection.item} reason={selection.reason} onChangeStop={openLine} />
    );
  }
  return (
    <TabScreen header={<ModeHeader mode="tram" />}>
      <SelectionPrompt mode="tram" status={selection.status} items={stops} onChoose={openLine} />
    </TabScreen>
  );
}
