import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { PickerField } from '../../components/PickerField';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import {
  type CalendarDate,
  countDaysInRange,
  type DateRange,
  shiftDate,
  toCalendarDate,
} from '../../domain/dates';
import { useServices } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { useDateFieldText } from './useDateFieldText';

interface DateRangeFieldProps {
  range: DateRange | null;
  /** Says what saving `range` does. */
  hint: string;
  error?: string;
  onChange: (range: DateRange | null) => void;
}

/** A start and an end date above one picker. Picking the start moves on to the end. */
export function DateRangeField({ range, hint, error, onChange }: DateRangeFieldProps) {
  const { DateTimePicker, getNow } = useServices();
  const [activeField, setActiveField] = useState<keyof DateRange | null>(range && 'startDate');
  // The range as of the user's last choice of an end date.
  const [chosenRange, setChosenRange] = useState(range);
  const startText = useDateFieldText(range?.startDate ?? null);
  const endText = useDateFieldText(range?.endDate ?? null);

  function openPicker(field: keyof DateRange): void {
    if (!range) {
      const today = toCalendarDate(getNow());
      onChange({ startDate: today, endDate: today });
    }
    setActiveField(field);
  }

  /** A start after the chosen end takes the end along, so that the trip keeps its length. */
  function selectStartDate(startDate: CalendarDate, isProvisional = false): void {
    if (!chosenRange) {
      onChange({ startDate, endDate: startDate });
    } else if (startDate > chosenRange.endDate) {
      onChange({ startDate, endDate: shiftDate(startDate, countDaysInRange(chosenRange) - 1) });
    } else {
      onChange({ ...chosenRange, startDate });
    }
    if (!isProvisional) {
      setActiveField('endDate');
    }
  }

  function selectEndDate(endDate: CalendarDate): void {
    const newRange = { startDate: range?.startDate ?? endDate, endDate };
    onChange(newRange);
    setChosenRange(newRange);
  }

  function clearDates(): void {
    onChange(null);
    setActiveField(null);
    setChosenRange(null);
  }

  return (
    <View>
      <View style={styles.dates}>
        <PickerField
          label="Start date"
          text={startText}
          placeholder="Optional"
          icon={Calendar}
          isActive={activeField === 'startDate'}
          onPress={() => openPicker('startDate')}
        />
        <PickerField
          label="End date"
          text={endText}
          placeholder="Optional"
          icon={Calendar}
          isActive={activeField === 'endDate'}
          hasError={error !== undefined}
          onPress={() => openPicker('endDate')}
        />
      </View>
      <View style={styles.footer}>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text variant="secondary" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        )}
        {range && <TextButton label="Clear dates" onPress={clearDates} />}
      </View>
      {range && activeField === 'startDate' && (
        <DateTimePicker
          mode="date"
          accessibilityLabel="Choose start date"
          value={range.startDate}
          onChange={selectStartDate}
          onClose={() => setActiveField(null)}
        />
      )}
      {range && activeField === 'endDate' && (
        <DateTimePicker
          mode="date"
          accessibilityLabel="Choose end date"
          value={range.endDate}
          minimumDate={range.startDate}
          onChange={selectEndDate}
          onClose={() => setActiveField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  hint: { flexShrink: 1, paddingVertical: spacing.sm },
});
