import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';

/** A test picks a value with `fireEvent.changeText`. */
export function FakeDateTimePicker({ accessibilityLabel, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
