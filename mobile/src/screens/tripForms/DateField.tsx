import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/dates';
import { useServices } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { useDateFieldText } from './useDateFieldText';

interface DateFieldProps {
  label: string;
  date: CalendarDate | null;
  /** Is chosen when the picker opens without a `date`. */
  suggestedDate: CalendarDate;
  placeholder: string;
  hint?: string;
  isInitiallyOpen?: boolean;
  onChange: (date: CalendarDate | null) => void;
}

/** One optional date above its picker. */
export function DateField({
  label,
  date,
  suggestedDate,
  placeholder,
  hint,
  isInitiallyOpen = false,
  onChange,
}: DateFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const text = useDateFieldText(date);
  const isPickerVisible = isOpen && date !== null;

  function openPicker(): void {
    onChange(date ?? suggestedDate);
    setIsOpen(true);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <PickerField
          label={label}
          text={text}
          placeholder={placeholder}
          icon={Calendar}
          isActive={isPickerVisible}
          onPress={openPicker}
          onClear={() => onChange(null)}
        />
      </View>
      {hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      {isPickerVisible && (
        <DateTimePicker
          mode="date"
          accessibilityLabel={`Choose ${label.toLowerCase()}`}
          value={date}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  row: { flexDirection: 'row' },
});
