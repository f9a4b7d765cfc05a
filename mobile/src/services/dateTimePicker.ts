import type { CalendarDate, ClockTime } from '../domain/dates';

/** A picker that is open while it is mounted: inline on iOS, a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  value: CalendarDate | ClockTime;
  minimumDate?: CalendarDate;
  /**
   * iOS does not call this when the user picks `value` itself, so show `value` as chosen.
   *
   * @param isProvisional - Only the month or the year has changed, so a day may follow.
   */
  onChange: (value: CalendarDate | ClockTime, isProvisional?: boolean) => void;
  /** Android's dialog has closed. Called before `onChange`. */
  onClose: () => void;
}
