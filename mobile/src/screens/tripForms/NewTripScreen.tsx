import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Field } from '../../components/Field';
import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { countDaysInRange } from '../../domain/dates';
import { createTrip } from '../../domain/edits/tripCreation';
import { formatCount } from '../../domain/formatting';
import { MAX_LENGTH } from '../../domain/limits';
import { tripSchema } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { CoverPicker } from './CoverPicker';
import { DateRangeField } from './DateRangeField';
import { dateRangeSchema, titleSchema } from './formSchemas';

const formSchema = z.object({
  title: titleSchema,
  range: dateRangeSchema,
  coverEmoji: tripSchema.shape.coverEmoji,
});

export function NewTripScreen() {
  const { tripStore } = useRuntime();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: '', range: null, coverEmoji: null },
  });
  const { control } = form;
  const { field: range, fieldState: rangeState } = useController({ control, name: 'range' });
  const { field: coverEmoji } = useController({ control, name: 'coverEmoji' });

  const submitForm = useFormSubmit(form, fields => {
    const tripId = tripStore.addTrip(context => createTrip(fields, context));
    navigation.popTo('Main', { screen: 'TripDetail', params: { tripId } });
    return true;
  });

  return (
    <FormSheet title="New trip" onSave={submitForm}>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Where are you going?"
        lengthLimit={MAX_LENGTH.tripTitle}
        autoComplete="off"
        enterKeyHint="done"
        autoFocus
      />
      <DateRangeField
        range={range.value}
        hint={
          range.value
            ? `${formatCount(countDaysInRange(range.value), 'day')} will be added.`
            : 'You can add dates later.'
        }
        error={rangeState.error?.message}
        onChange={range.onChange}
      />
      <Field label="Cover">
        <CoverPicker selectedEmoji={coverEmoji.value} onSelect={coverEmoji.onChange} />
      </Field>
    </FormSheet>
  );
}
