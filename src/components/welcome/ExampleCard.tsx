import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DepartureFigures } from '@/components/common/DepartureFigures';
import { DepartureHeading } from '@/components/common/DepartureHeading';
import { SummaryCard } from '@/components/common/SummaryCard';
import { VerdictStrip } from '@/components/common/VerdictStrip';
import type { Countdown } from '@/domain/departures';
import { TRAM_LINE_CODE } from '@/domain/tramLine';
import { TRAM_LINE_COLOR } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

const EXAMPLE_TRAM: Countdown = {
  minutes: 6,
  etaMs: Date.parse('2027-01-15T08:36:00+01:00'),
  destination: 'Mago de Oz',
  isProjected: false,
  isDoubleUnit: false,
};

/** An illustration of the Tram tab's card. */
export function ExampleCard(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.tilted}>
      <SummaryCard
        notchColor={colors.gradient[1]}
        footer={<VerdictStrip verdict={{ kind: 'onTime', leaveInMinutes: 2 }} />}
      >
        <View style={styles.body}>
          <DepartureHeading
            lineCode={TRAM_LINE_CODE}
            lineColor={TRAM_LINE_COLOR}
            destination={EXAMPLE_TRAM.destination}
          />
          <DepartureFigures next={EXAMPLE_TRAM} caption={t('welcome.example')} isStale={false} />
        </View>
      </SummaryCard>
    </View>
  );
}

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-2deg' }] },
  body: { paddingHorizontal: CARD_PADDING, paddingTop: 10 },
});
