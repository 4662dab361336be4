import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemLinkRedirect } from '@/components/common/ItemLinkRedirect';

export default function TramLinkRoute(): ReactElement {
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return <ItemLinkRedirect mode="tram" id={stopId} />;
}
