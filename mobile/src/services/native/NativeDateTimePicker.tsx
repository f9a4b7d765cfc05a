import DateTimePicker from '@react-native-community/datetimepicker';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { Platform, StyleSheet } from 'react-native';

import { type ClockTime, parseCalendarDate, toCalendarDate } from '../../domain/dates';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const MODES = {
  date: {
    parseValue: parseCalendarDate,
    formatValue: toCalendarDate,
    iosDisplay: 'inline',
    timeZoneName: undefined,
  },
  // Hermes caches one UTC offset, so it can disagree with the picker about a local time.
  time: {
    parseValue: (time: ClockTime) => new Date(`2001-01-10T${time}:00Z`),
    formatValue: (instant: Date) => instant.toISOString().slice(11, 16),
    iosDisplay: 'spinner',
    timeZoneName: 'UTC',
  },
} as const;

/** The month and year wheels of iOS's calendar move the selection, keeping its day of the month. */
function isMonthShift(previous: Date, next: Date): boolean {
  return isSameDay(addMonths(previous, differenceInCalendarMonths(next, previous)), next);
}

export function NativeDateTimePicker({
  mode,
  accessibilityLabel,
  value,
  minimumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const { parseValue, formatValue, iosDisplay, timeZoneName } = MODES[mode];

  function handleValueChange(_event: unknown, instant: Date): void {
    if (Platform.OS === 'android') {
      onClose();
    }
    const isProvisional =
      Platform.OS === 'ios' && mode === 'date' && isMonthShift(parseValue(value), instant);
    onChange(formatValue(instant), isProvisional);
  }

  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={parseValue(value)}
      minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
      timeZoneName={timeZoneName}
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
