import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { parseCalendarDate, parseClockTime, toCalendarDate, toClockTime } from '../../domain/dates';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const MODES = {
  date: { parseValue: parseCalendarDate, formatValue: toCalendarDate, iosDisplay: 'inline' },
  time: { parseValue: parseClockTime, formatValue: toClockTime, iosDisplay: 'spinner' },
} as const;

export function NativeDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const { parseValue, formatValue, iosDisplay } = MODES[mode];

  function handleValueChange(_event: unknown, instant: Date): void {
    if (Platform.OS === 'android') {
      onClose();
    }
    onChange(formatValue(instant));
  }

  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={parseValue(value)}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      accentColor={colors.accent}
      themeVariant={scheme}
      onValueChange={handleValueChange}
      onDismiss={onClose}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
