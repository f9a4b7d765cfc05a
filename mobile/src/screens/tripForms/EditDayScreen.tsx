import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { type CalendarDate, isDateInRange, shiftDate, toCalendarDate } from '../../domain/dates';
import { hasDayContent } from '../../domain/edits/dateEdits';
import { setDayDate, setDayLabel } from '../../domain/edits/dayEdits';
import { MAX_LENGTH } from '../../domain/limits';
import { daySchema, getTripDateRange } from '../../domain/records';
import { findDay, type TripDocument } from '../../domain/tripDocument';
import { useServices } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import { useTripEditor } from '../../hooks/useTripEditor';
import type { ScreenProps } from '../../navigation/routes';
import { DateField } from './DateField';
import { dayLabelSchema } from './formSchemas';

const formSchema = z.object({ label: dayLabelSchema, date: daySchema.shape.date });

/** Finds the first date without a day, from the trip's start or else from `today`. */
function findFreeDate(document: TripDocument | undefined, today: CalendarDate): CalendarDate {
  const usedDates = new Set(document?.days.map(day => day.date));
  let date = document?.trip.startDate ?? today;
  while (usedDates.has(date)) {
    date = shiftDate(date, 1);
  }
  return date;
}

/** Says what else changes when the day `dayId` moves to `date`. */
function describeDateChange(
  document: TripDocument,
  dayId: string,
  date: CalendarDate,
): string | undefined {
  const otherDay = document.days.find(day => day.date === date && day.id !== dayId);
  if (otherDay) {
    return hasDayContent(document, otherDay)
      ? 'Another day has this date. Both will stay in the trip.'
      : 'This day will replace the empty day on that date.';
  }
  const range = getTripDateRange(document.trip);
  return range && !isDateInRange(date, range)
    ? 'The trip will be extended to this date.'
    : undefined;
}

export function EditDayScreen({ route }: ScreenProps<'EditDay'>) {
  const { tripId, dayId, field } = route.params;
  const { getNow } = useServices();
  const document = useTripDocument(tripId);
  const editTrip = useTripEditor(tripId);
  const day = document && findDay(document, dayId);
  const suggestedDate = day?.date ?? findFreeDate(document, toCalendarDate(getNow()));
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      label: day?.label ?? '',
      date: field === 'date' ? suggestedDate : (day?.date ?? null),
    },
  });
  const { field: dateField } = useController({ control: form.control, name: 'date' });
  const { dirtyFields } = form.formState;
  const newDate = dateField.value === day?.date ? null : dateField.value;

  // An untouched field is not written, so that it cannot undo another member's edit.
  const submitForm = useFormSubmit(form, ({ label, date }) => {
    if (!day) {
      showToast('This day has been deleted');
      return false;
    }
    const hasDateInput = field === 'date' || dirtyFields.date;
    if (hasDateInput && !editTrip(setDayDate(dayId, date))) {
      return false;
    }
    return !dirtyFields.label || editTrip(setDayLabel(dayId, label)) !== null;
  });

  return (
    <FormSheet title="Edit day" onSave={submitForm}>
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Old town, beach day…"
        lengthLimit={MAX_LENGTH.dayLabel}
        autoComplete="off"
        enterKeyHint="done"
        autoFocus={field === 'label'}
        onSubmitEditing={submitForm}
      />
      <DateField
        label="Date"
        date={dateField.value}
        suggestedDate={suggestedDate}
        placeholder="No date"
        hint={document && newDate ? describeDateChange(document, dayId, newDate) : undefined}
        isInitiallyOpen={field === 'date'}
        onChange={dateField.onChange}
      />
    </FormSheet>
  );
}
