import type { ReactElement } from 'react';

import { PillButton } from '@/components/common/PillButton';
import { useColors } from '@/theme/theme';

interface DestructiveButtonProps {
  label: string;
  onPress: () => void;
}

/** Confirms an action that cannot be undone. */
export function DestructiveButton(props: DestructiveButtonProps): ReactElement {
  const colors = useColors();
  return <PillButton {...props} variant="filled" style={{ backgroundColor: colors.tones.error.text }} />;
}
