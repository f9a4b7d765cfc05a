import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { createTrip } from '../../domain/edits/tripCreation';
import { MAX_LENGTH } from '../../domain/limits';
import { tripSchema } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';

const formSchema = z.object({ title: z.string().trim().pipe(tripSchema.shape.title) });

export function NewTripScreen() {
  const { tripStore } = useRuntime();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { title: '' } });
  const submitForm = useFormSubmit(form, ({ title }) => {
    tripStore.addTrip(context => createTrip({ title, coverEmoji: null, range: null }, context));
    return true;
  });

  return (
    <FormSheet title="New trip" onSave={submitForm}>
      <TextField
        control={form.control}
        name="title"
        label="Title"
        lengthLimit={MAX_LENGTH.tripTitle}
        autoFocus
      />
    </FormSheet>
  );
}
