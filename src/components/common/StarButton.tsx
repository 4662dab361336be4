import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { playLightHaptic } from '@/services/haptics';
import { useColors } from '@/theme/theme';

import { IconButton } from './IconButton';

interface StarButtonProps {
  isStarred: boolean;
  /** The line, pole or station, for the spoken label. */
  name: string;
  onToggle: () => void;
  /** For a gradient. On a card the star is gold when set and grey otherwise. */
  color?: string;
}

export function StarButton({ isStarred, name, onToggle, color }: StarButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      label={isStarred ? t('common.unstar', { name }) : t('common.star', { name })}
      color={color ?? (isStarred ? colors.star : colors.secondaryText)}
      onPress={() => {
        playLightHaptic();
        onToggle();
      }}
    />
  );
}
