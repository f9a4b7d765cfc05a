import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows } from '../../theme';

interface CardProps extends ViewProps {
  /** For a card on a sheet, which has the surface colour itself. */
  isMuted?: boolean;
}

export function Card({ isMuted = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[isMuted ? styles.muted : styles.raised, style]} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  raised: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  muted: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));
