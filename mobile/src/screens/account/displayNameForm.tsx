import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFormSubmit } from '../../components/FormSheet';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { TextField } from '../../components/TextField';
import { MAX_LENGTH } from '../../domain/limits';
import { buildTextSchema, INVISIBLE_CHARACTERS } from '../../domain/text';
import { useRuntime } from '../../hooks/useRuntime';

const formSchema = z.object({
  displayName: z
    .string()
    .overwrite(text => text.replace(INVISIBLE_CHARACTERS, '').trim())
    .pipe(buildTextSchema(MAX_LENGTH.displayName).min(1, 'Enter the name that others will see')),
});

interface DisplayNameForm {
  control: Control<z.infer<typeof formSchema>>;
  requestError: unknown;
  isSaving: boolean;
  /** Closes the sheet once the name is saved. */
  submitForm: () => void;
}

export function useDisplayNameForm(): DisplayNameForm {
  const { session } = useRuntime();
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: session.state.getState().user?.displayName ?? '' },
  });

  const submitForm = useFormSubmit(form, async ({ displayName }) => {
    setRequestError(null);
    try {
      await session.setDisplayName(displayName);
      return true;
    } catch (error) {
      setRequestError(error);
      return false;
    }
  });

  return { control: form.control, requestError, isSaving: form.formState.isSubmitting, submitForm };
}

export function DisplayNameField({ nameForm }: { nameForm: DisplayNameForm }) {
  return (
    <>
      <TextField
        control={nameForm.control}
        name="displayName"
        label="Display name"
        lengthLimit={MAX_LENGTH.displayName}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={nameForm.submitForm}
      />
      <RequestErrorNotice error={nameForm.requestError} />
    </>
  );
}
