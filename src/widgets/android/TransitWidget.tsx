// react-native-android-widget calls these components as plain functions, which the React Compiler's output forbids.
'use no memo';

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { FlexWidget, IconWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { MODE_ICONS, type IconName } from '@/components/common/Icon';
import { ACCENT_COLORS, WHITE, type ColorScheme } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/layout';
import { FONTS } from '@/theme/typography';
import type { TransportMode } from '@/types/models';

import type { FigureColumn, WidgetText } from './widgetText';

const REFRESH_ACTION = 'REFRESH';

const ICON_FONT = 'MaterialCommunityIcons';
const PADDING = 14;
const MIN_TWO_COLUMN_WIDTH = 280;
const MIN_LATER_TIME_COLUMN_WIDTH = 170;
const MIN_TALL_HEIGHT = 160;

function Glyph({ name, size }: { name: IconName; size: number }): ReactElement {
  const icon = String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
  return <IconWidget font={ICON_FONT} icon={icon} size={size} style={{ color: WHITE }} />;
}

interface LineProps {
  text: string;
  fontSize: number;
  fontFamily?: string;
  maxLines?: number;
  marginLeft?: number;
  marginRight?: number;
}

function Line({ text, fontFamily = FONTS.semiBold, maxLines = 1, ...style }: LineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The bitmap has a fixed size, so scaled text would push the figures out of it.
      allowFontScaling={false}
      style={{ ...style, fontFamily, color: WHITE }}
    />
  );
}

interface ColumnProps {
  column: FigureColumn;
  figureSize: number;
  width: number;
}

function Column({ column, figureSize, width }: ColumnProps): ReactElement {
  const { caption, figure, unit, laterTime, footer } = column;
  const suffix = unit ?? (width >= MIN_LATER_TIME_COLUMN_WIDTH && laterTime);
  return (
    <FlexWidget style={{ flex: 1, width: 0, paddingRight: 8 }}>
      {caption && <Line text={caption} fontSize={13} />}
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
        <Line text={figure} fontSize={figureSize} fontFamily={FONTS.figure} />
        {suffix && <Line text={suffix} fontSize={14} marginLeft={5} />}
      </FlexWidget>
      {footer && <Line text={footer} fontSize={13} fontFamily={FONTS.medium} />}
    </FlexWidget>
  );
}

interface FooterProps {
  asOf?: string;
  refreshLabel: string;
  height: number;
}

function Footer({ asOf, refreshLabel, height }: FooterProps): ReactElement {
  return (
    <FlexWidget
      clickAction={REFRESH_ACTION}
      accessibilityLabel={refreshLabel}
      style={{
        width: 'match_parent',
        height,
        paddingRight: PADDING,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <Glyph name="refresh" size={16} />
      <Line text={asOf ?? refreshLabel} fontSize={12} fontFamily={FONTS.medium} marginLeft={4} />
    </FlexWidget>
  );
}

interface TransitWidgetProps {
  mode: TransportMode;
  title: string;
  link: string;
  text: WidgetText;
  scheme: ColorScheme;
  /** In dp. */
  width: number;
  height: number;
}

export function TransitWidget(props: TransitWidgetProps): ReactElement {
  const { mode, title, link, text, scheme, width, height } = props;
  const [from, to] = ACCENT_COLORS[mode][scheme].gradient as [HexColor, HexColor];
  const isWide = width >= MIN_TWO_COLUMN_WIDTH;
  const [first, second] = text.columns;
  // A narrow bike widget lists the docks under the bikes.
  const narrowColumns = first ? [{ ...first, footer: first.footer ?? second?.spokenText }] : [];
  const columns = isWide ? text.columns : narrowColumns;
  const isTall = height >= MIN_TALL_HEIGHT;
  const figureSize = (mode === 'bike' ? 1.5 : 1) * (isTall ? 36 : 28);
  const sentences = [title, text.message, ...text.columns.map(({ spokenText }) => spokenText), text.asOf];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={sentences.filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingLeft: PADDING,
        paddingTop: 12,
        paddingBottom: text.refreshLabel ? 0 : PADDING,
        borderRadius: 22,
        backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', paddingRight: PADDING }}>
        <Glyph name={MODE_ICONS[mode]} size={17} />
        <Line text={title} fontSize={14} marginLeft={6} />
      </FlexWidget>
      <FlexWidget
        style={{ flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', alignItems: 'flex-end' }}
      >
        {text.message && <Line text={text.message} fontSize={16} marginRight={PADDING} maxLines={3} />}
        {columns.map((column, index) => (
          <Column key={index} column={column} figureSize={figureSize} width={width / columns.length} />
        ))}
      </FlexWidget>
      {text.refreshLabel && (
        <Footer asOf={text.asOf} refreshLabel={text.refreshLabel} height={isTall ? TOUCH_TARGET : 30} />
      )}
    </FlexWidget>
  );
}
