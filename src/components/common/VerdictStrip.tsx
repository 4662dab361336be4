import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Verdict } from '@/domain/verdict';
import { formatVerdict, formatVerdictHint } from '@/i18n/formatDepartures';
import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';
import { StatusStrip } from './StatusStrip';

export const VERDICT_STYLES: Record<Verdict['kind'], { tone: Tone; icon: IconName }> = {
  atStop: { tone: 'success', icon: 'map-marker-check' },
  onTime: { tone: 'success', icon: 'walk' },
  later: { tone: 'warning', icon: 'clock-outline' },
  unreachable: { tone: 'error', icon: 'close-circle-outline' },
  unlisted: { tone: 'error', icon: 'close-circle-outline' },
};

interface VerdictStripProps {
  verdict: Verdict;
}

/** Hidden from screen readers, because the card's own sentence includes the verdict. */
export function VerdictStrip({ verdict }: VerdictStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <StatusStrip
        {...VERDICT_STYLES[verdict.kind]}
        title={formatVerdict(t, verdict)}
        subtitle={formatVerdictHint(t, verdict)}
      />
    </View>
  );
}
