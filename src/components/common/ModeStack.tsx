import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AccentProvider } from '@/providers/AccentProvider';
import type { TransportMode } from '@/types/models';

interface ModeStackProps {
  mode: TransportMode;
}

/** The navigator of one tab, in the tab's accent colour. Screens draw their own headers. */
export function ModeStack({ mode }: ModeStackProps): ReactElement {
  return (
    <AccentProvider accentName={mode}>
      <Stack screenOptions={{ headerShown: false }} />
    </AccentProvider>
  );
}
