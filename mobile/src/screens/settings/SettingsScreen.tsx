import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Title } from '../../components/Title';
import { formatCount } from '../../domain/formatting';
import { useRuntime } from '../../hooks/useRuntime';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { AccountCard } from '../account/AccountCard';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { CloudSyncRow } from '../cloudSync/CloudSyncRow';
import { SettingsSection } from './SettingsSection';
import { useDeletedTrips } from './useDeletedTrips';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { preferenceStore } = useRuntime();
  const navigation = useAppNavigation();
  const paddingBottom = useTabBarInset();
  const { appearance } = useStore(preferenceStore);
  const deletedTripCount = useDeletedTrips().length;

  return (
    <Screen>
      <View style={styles.header}>
        <Title>Settings</Title>
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AccountCard />
        <SettingsSection title="Your data">
          <RowGroup>
            <CloudSyncRow />
            <Row
              title="Recently deleted"
              subtitle={deletedTripCount === 0 ? 'No trips' : formatCount(deletedTripCount, 'trip')}
              leading={<IconTile icon={ArchiveRestore} />}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
            <Row
              title="Privacy"
              subtitle="No tracking, no analytics"
              leading={<IconTile icon={ShieldCheck} />}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </SettingsSection>
        <SettingsSection title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => preferenceStore.setState({ appearance: value })}
          />
        </SettingsSection>
        <SettingsSection>
          <RowGroup>
            <Row
              title="About Daystack"
              leading={<IconTile icon={Info} />}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
          <DeleteAccountRow />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { gap: 18, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
