import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemLinkRedirect } from '@/components/common/ItemLinkRedirect';

export default function BusLinkRoute(): ReactElement {
  const { poleId } = useLocalSearchParams<{ poleId: string }>();
  return <ItemLinkRedirect mode="bus" id={poleId} />;
}
