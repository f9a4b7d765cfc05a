import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
