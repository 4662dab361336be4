import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardScrollView, StackScreen } from '@/components/common/StackScreen';
import { SCREEN_MARGIN } from '@/theme/layout';

interface SettingsPageProps extends PropsWithChildren {
  title: string;
}

/** A column of cards that clears the home bar, since no tab bar lies below it. */
export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <StackScreen title={title}>
      <CardScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}>
        {children}
      </CardScrollView>
    </StackScreen>
  );
}
