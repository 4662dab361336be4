import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FeedStatusBanner, type DatedFeed } from '@/components/common/FeedStatus';
import { Icon } from '@/components/common/Icon';
import { SummaryCard } from '@/components/common/SummaryCard';
import { useIsFeedStale } from '@/hooks/useIsFeedStale';
import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import type { BikeStation } from '@/types/models';

import { AlternativeStrip } from './AlternativeStrip';

interface OutOfServiceCardProps {
  station: BikeStation;
  /** The nearest active station: to the rider when `isNearRider`, otherwise to `station`. */
  alternative: BikeStation | undefined;
  isNearRider: boolean;
  feed: DatedFeed;
}

export function OutOfServiceCard(props: OutOfServiceCardProps): ReactElement {
  const { station, alternative, isNearRider, feed } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isStale = useIsFeedStale(feed);
  return (
    <>
      <SummaryCard
        footer={
          alternative && (
            <AlternativeStrip
              shownStation={station}
              alternative={alternative}
              need="active"
              isNearRider={isNearRider}
              isStale={isStale}
            />
          )
        }
      >
        <View accessible style={styles.body}>
          <View style={[styles.iconCircle, { backgroundColor: colors.tones.warning.fill }]}>
            <Icon name="wrench-outline" color={colors.tones.warning.text} size={30} />
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{t('bike.outOfService')}</AppText>
            <AppText color={colors.secondaryText}>{t('bike.outOfServiceHint')}</AppText>
          </View>
        </View>
      </SummaryCard>
      <FeedStatusBanner feed={feed} content="counts" />
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 22,
  },
  iconCircle: { padding: 15, borderRadius: 30 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2 },
});
