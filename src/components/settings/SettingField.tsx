import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_PADDING } from '@/theme/layout';

interface SettingFieldProps extends PropsWithChildren {
  title: string;
  /** What the chosen option means. */
  detail?: string;
}

/** A row of a `ListCard` whose options take its full width. */
export function SettingField({ title, detail, children }: SettingFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View accessible style={styles.heading}>
        <AppText variant="rowTitle">{title}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: CARD_PADDING, paddingVertical: 13, gap: 10 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
