import { type CalendarDate, toCalendarDate } from '../../domain/dates';
import { isSameYear } from '../../domain/today';
import { useRuntime } from '../../hooks/useRuntime';

/** "Thu 3 Jun" in the current year, and "3 Jun 2028" in another. */
export function useDateFieldText(date: CalendarDate | null): string | null {
  const { formatter, services } = useRuntime();
  if (date === null) {
    return null;
  }
  return isSameYear(date, toCalendarDate(services.getNow()))
    ? formatter.formatWeekdayDate(date)
    : formatter.formatFullDate(date);
}
