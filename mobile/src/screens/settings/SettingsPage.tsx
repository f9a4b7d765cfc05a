import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme';

interface SettingsPageProps {
  title: string;
  /** Controls at the header's trailing edge. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that opens from Settings. */
export function SettingsPage({ title, actions, children }: SettingsPageProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <Screen>
      <ScreenHeader title={title}>{actions}</ScreenHeader>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
