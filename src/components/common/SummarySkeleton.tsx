import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/layout';

import { Skeleton } from './Skeleton';
import { SummaryCard } from './SummaryCard';

/** A `SummaryCard` of the final height while its data loads. */
export function SummarySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <SummaryCard
      footer={
        <View style={styles.footer}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="30%" height={12} />
        </View>
      }
    >
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.body}>
        <Skeleton width="55%" height={26} />
        <View style={styles.figures}>
          <Skeleton width={110} height={84} />
          <Skeleton width={90} height={44} />
        </View>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  body: { height: 168, padding: CARD_PADDING, justifyContent: 'space-between' },
  figures: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  footer: { height: 64, paddingHorizontal: CARD_PADDING, justifyContent: 'center', gap: 7 },
});
