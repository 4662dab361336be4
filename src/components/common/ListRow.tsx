import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/layout';
import { useColors } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Defaults to the title and the subtitle. */
  spokenLabel?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Figures or text at the end of the row. They move below the title when the row is too narrow. */
  trailing?: ReactNode;
  /** A control of its own, such as a star, which a screen reader reaches separately. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, spokenLabel, icon, leading, trailing, action, hasChevron, onPress } = props;
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Pressable
        role={onPress && 'button'}
        focusable={!!onPress}
        aria-label={spokenLabel ?? [title, subtitle].filter(Boolean).join(', ')}
        onPress={onPress}
        style={({ pressed }) => [
          styles.row,
          !!action && styles.rowBeforeAction,
          pressed && onPress && { backgroundColor: colors.highlight },
        ]}
      >
        {icon && <Icon name={icon} color={colors.secondaryText} />}
        {leading}
        <View style={styles.content}>
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          {trailing}
        </View>
        {hasChevron && <Icon name="chevron-right" color={colors.secondaryText} />}
      </Pressable>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  rowBeforeAction: { paddingRight: 0 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  action: { marginRight: 8 },
});
