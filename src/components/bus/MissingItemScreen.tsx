import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { NetworkPlaceholder } from '@/components/common/NetworkPlaceholder';
import { PillButton } from '@/components/common/PillButton';
import { CardScrollView, StackScreen } from '@/components/common/StackScreen';

interface MissingItemScreenProps {
  kind: 'pole' | 'line';
  id: string;
  hasNetwork: boolean;
}

/** A pole or a line that cannot be shown: the network has not loaded, or does not have `id`. */
export function MissingItemScreen({ kind, id, hasNetwork }: MissingItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { screenTitle, title, message, actionLabel, path } = {
    pole: {
      screenTitle: t('common.poleNumber', { number: id }),
      title: t('location.unknown.bus'),
      message: t('location.unknownHint'),
      actionLabel: t('location.choose.bus'),
      path: '/bus/search',
    },
    line: {
      screenTitle: t('bus.lines.name', { code: id }),
      title: t('bus.line.unknown'),
      message: t('bus.line.unknownHint'),
      actionLabel: t('bus.allLines'),
      path: '/bus/lines',
    },
  }[kind];

  return (
    <StackScreen title={screenTitle}>
      <CardScrollView>
        {hasNetwork ? (
          <EmptyState icon="map-marker-question-outline" title={title} message={message}>
            <PillButton variant="filled" label={actionLabel} onPress={() => router.replace(path)} />
          </EmptyState>
        ) : (
          <NetworkPlaceholder />
        )}
      </CardScrollView>
    </StackScreen>
  );
}
