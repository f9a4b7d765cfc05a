import { useStore } from 'zustand';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Title } from '../../components/Title';
import { useRuntime } from '../../hooks/useRuntime';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { preferenceStore } = useRuntime();
  const { appearance } = useStore(preferenceStore);
  return (
    <Screen>
      <Title>Settings</Title>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => preferenceStore.setState({ appearance: value })}
      />
    </Screen>
  );
}
