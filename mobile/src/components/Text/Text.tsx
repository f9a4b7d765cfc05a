import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '../../theme';

/** Titles are large and monospaced text is wide, so they grow less with the system's text size. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  time: 1.5,
  metadata: 1.6,
  label: 1.6,
};

function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALE[variant] ?? 2;
}

/** Returns the height of one line of `variant` at the system's text size. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return typography[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant));
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
