import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

/** Explains why there is nothing to show, whether the cause is no content or an error. */
export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={64} /> : illustration}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  actions: { gap: spacing.sm },
});
