import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useDialog } from '../../components/Dialog';
import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { countDaysInRange, type DateRange } from '../../domain/dates';
import { getRangeShift, setTripDates, shiftTripDates } from '../../domain/edits/dateEdits';
import type { TripEdit } from '../../domain/edits/edit';
import { formatCount } from '../../domain/formatting';
import { getTripDateRange } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripDocument } from '../../hooks/useTripDocument';
import { useTripEditor } from '../../hooks/useTripEditor';
import type { ScreenProps } from '../../navigation/routes';
import { buildDateChangeDialog } from './dateChangeDialog';
import { DateRangeField } from './DateRangeField';
import { dateRangeSchema } from './formSchemas';

const formSchema = z.object({ range: dateRangeSchema });

/** Computes the offset when it is applied: a sync can change the dates while the dialog is open. */
function movePlanTo(range: DateRange | null): TripEdit {
  return (document, context) => {
    const dayOffset = getRangeShift(document, range);
    const edit = dayOffset === null ? setTripDates(range) : shiftTripDates(dayOffset);
    return edit(document, context);
  };
}

export function EditDatesScreen({ route }: ScreenProps<'EditDates'>) {
  const { tripId } = route.params;
  const { formatter } = useRuntime();
  const showDialog = useDialog();
  const document = useTripDocument(tripId);
  const editTrip = useTripEditor(tripId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { range: document ? getTripDateRange(document.trip) : null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'range' });

  const submitForm = useFormSubmit(form, async ({ range }) => {
    if (!form.formState.isDirty) {
      return true;
    }
    const dialog = document && buildDateChangeDialog(document, range, formatter);
    const choice = dialog ? await showDialog(dialog) : 'keepDays';
    if (choice === null) {
      return false;
    }
    return editTrip(choice === 'movePlan' ? movePlanTo(range) : setTripDates(range)) !== null;
  });

  return (
    <FormSheet title="Edit dates" onSave={submitForm}>
      <DateRangeField
        range={field.value}
        hint={
          field.value
            ? `The trip lasts ${formatCount(countDaysInRange(field.value), 'day')}.`
            : 'Choose dates to get a day for each one.'
        }
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
