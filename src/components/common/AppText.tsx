import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

const MUTED_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'section', 'mainUnit'];

/** The largest figures are already several times the body size; scaled fully they would not fit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  mainFigure: 1.15,
  countFigure: 1.15,
  mainUnit: 1.3,
};

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  const maxFontScale = props.maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant];
  return (
    <Text
      testID={maxFontScale ? `capped-text:${maxFontScale}` : undefined}
      {...props}
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: color ?? defaultColor }, style]}
    />
  );
}
