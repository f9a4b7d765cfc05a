import type { DialogOptions } from '../../components/Dialog/Dialog';
import type { DateRange } from '../../domain/dates';
import { getRangeShift, listDaysLosingDate } from '../../domain/edits/dateEdits';
import { formatCount, type Formatter } from '../../domain/formatting';
import type { Day } from '../../domain/records';
import type { TripDocument } from '../../domain/tripDocument';

/** Builds the question that changing the dates to `range` raises; `null` if no plan is affected. */
export function buildDateChangeDialog(
  document: TripDocument,
  range: DateRange | null,
  formatter: Formatter,
): DialogOptions<'movePlan' | 'keepDays'> | null {
  const plannedDays = listDaysLosingDate(document, null);
  const outsideDays = listDaysLosingDate(document, range);
  const dayOffset = getRangeShift(document, range);

  if (dayOffset !== null && plannedDays.length > 0) {
    const shift = `${formatCount(Math.abs(dayOffset), 'day')} ${dayOffset > 0 ? 'later' : 'earlier'}`;
    const hasOutsideDays = outsideDays.length > 0;
    const alternative = hasOutsideDays
      ? `keep ${describeDays(outsideDays, formatter)} without a date`
      : 'keep each day on its date';
    return {
      title: 'Move the plan with the dates?',
      message: `You can move the whole plan ${shift}, or ${alternative}. No block is deleted.`,
      choices: [
        { label: 'Move the plan', value: 'movePlan' },
        {
          label: hasOutsideDays ? 'Keep as undated' : 'Keep days in place',
          value: 'keepDays',
          tone: 'accent',
        },
      ],
    };
  }
  if (outsideDays.length === 0) {
    return null;
  }
  if (range === null) {
    return {
      title: 'Remove the dates?',
      message: 'Every day stays in the trip with its blocks, without a date.',
      choices: [{ label: 'Remove dates', value: 'keepDays' }],
    };
  }
  return {
    title: 'Change the dates?',
    message: `The new dates leave out ${describeDays(outsideDays, formatter)}, which will stay at the end of the trip without a date. No block is deleted.`,
    choices: [{ label: 'Change dates', value: 'keepDays' }],
  };
}

/** "Mon 7 Jun" for one day, and "3 planned days" for several. */
function describeDays(days: Day[], formatter: Formatter): string {
  const onlyDate = days.length === 1 && days[0]?.date;
  return onlyDate ? formatter.formatWeekdayDate(onlyDate) : formatCount(days.length, 'planned day');
}
