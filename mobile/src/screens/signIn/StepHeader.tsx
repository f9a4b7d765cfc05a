import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

interface StepHeaderProps {
  icon: LucideIcon;
  title: string;
  /** The text below the title. */
  children: ReactNode;
}

export function StepHeader({ icon, title, children }: StepHeaderProps) {
  useAnnouncement(title);
  return (
    <>
      <IconTile icon={icon} size={56} />
      <View style={styles.text}>
        <Title>{title}</Title>
        <Text color="textSecondary">{children}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
