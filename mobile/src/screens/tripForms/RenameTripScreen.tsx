import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { setTripDetails } from '../../domain/edits/tripEdits';
import { MAX_LENGTH } from '../../domain/limits';
import { useTripDocument } from '../../hooks/useTripDocument';
import { useTripEditor } from '../../hooks/useTripEditor';
import type { ScreenProps } from '../../navigation/routes';
import { titleSchema } from './formSchemas';

const formSchema = z.object({ title: titleSchema });

export function RenameTripScreen({ route }: ScreenProps<'RenameTrip'>) {
  const { tripId } = route.params;
  const title = useTripDocument(tripId)?.trip.title ?? '';
  const editTrip = useTripEditor(tripId);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { title } });

  // An untouched title is not written, so that it cannot undo another member's edit.
  const submitForm = useFormSubmit(
    form,
    details => !form.formState.isDirty || editTrip(setTripDetails(details)) !== null,
  );

  return (
    <FormSheet title="Rename trip" onSave={submitForm}>
      <TextField
        control={form.control}
        name="title"
        label="Title"
        lengthLimit={MAX_LENGTH.tripTitle}
        autoComplete="off"
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
