import type { LucideIcon } from 'lucide-react-native';

import { type ColorName, useTheme } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
