import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { type ColorName, useTheme } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Memoized, because each of an icon's SVG shapes is a component. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 20,
}: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
});
