import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '@/components/common/AppDialog';
import { PIN_ICONS } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PIN_LABELS, type PinLabel } from '@/domain/pins';

interface PinLabelDialogProps extends ComponentProps<typeof AppDialog> {
  onSelect: (label: PinLabel) => void;
}

export function PinLabelDialog({ onSelect, ...dialogProps }: PinLabelDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog {...dialogProps}>
      {PIN_LABELS.map((label) => (
        <ListRow
          key={label}
          icon={PIN_ICONS[label]}
          title={t(`location.pinLabels.${label}`)}
          hasChevron
          onPress={() => onSelect(label)}
        />
      ))}
    </AppDialog>
  );
}
