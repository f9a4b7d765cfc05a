import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface ImagePlaceholderProps {
  /** Without an icon, a spinner is shown. */
  icon?: LucideIcon;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function ImagePlaceholder({ icon, message, children }: ImagePlaceholderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      {icon ? (
        <Icon icon={icon} color="iconMuted" size={28} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
      {children}
    </View>
  );
}

/** Stands in for an image whose file another device has yet to deliver. */
export function PendingImagePlaceholder() {
  return <ImagePlaceholder icon={CloudDownload} message="This image isn't on this device yet" />;
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 170,
    padding: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
