import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StarButton } from '@/components/common/StarButton';
import { toggleSavedLine, useSavedLineStore } from '@/stores/savedLineStore';

interface LineStarButtonProps {
  lineId: string;
  /** The direction to remember when the line is saved. */
  dir?: number;
  color?: string;
}

/** Adds a line to "My lines" or removes it. */
export function LineStarButton({ lineId, dir = 0, color }: LineStarButtonProps): ReactElement {
  const { t } = useTranslation();
  const isSaved = useSavedLineStore(({ lines }) => lines.some((line) => line.lineId === lineId));
  return (
    <StarButton
      isStarred={isSaved}
      name={t('bus.lines.name', { code: lineId })}
      color={color}
      onToggle={() => toggleSavedLine(lineId, dir)}
    />
  );
}
