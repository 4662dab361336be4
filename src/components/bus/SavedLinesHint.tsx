import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useColors } from '@/theme/theme';

interface SavedLinesHintProps {
  onPress?: () => void;
}

/** The only row of "My lines" while it is empty. */
export function SavedLinesHint({ onPress }: SavedLinesHintProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      leading={<Icon name="star-outline" color={colors.star} size={30} />}
      title={t('bus.lines.emptyTitle')}
      subtitle={t('bus.lines.emptyHint')}
      hasChevron={!!onPress}
      onPress={onPress}
    />
  );
}
