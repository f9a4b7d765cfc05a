import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
