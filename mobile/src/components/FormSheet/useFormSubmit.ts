import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useConfirm } from '../Dialog';

/**
 * Returns the submit function of a sheet's `form`, and asks before a changed form is left.
 *
 * @param saveValues - Stores the valid values and returns whether it succeeded. The sheet then
 *   closes, unless `saveValues` has navigated elsewhere.
 * @param hasUnsavedInput - Whether to ask before leaving.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => boolean | Promise<boolean>,
  hasUnsavedInput = form.formState.isDirty,
): () => void {
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();
  // Stays true after a successful save, so that a second tap cannot save twice.
  const isSaving = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isSaving.current ||
      (await confirm({
        title: 'Discard changes?',
        message: "What you entered hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    } else if (!navigation.isFocused()) {
      // An invite link has opened Join above the form.
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  const submitForm = form.handleSubmit(async values => {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    let isSaved = false;
    try {
      isSaved = await saveValues(values);
    } finally {
      isSaving.current = isSaved;
    }
    if (isSaved && navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.goBack();
    }
  });

  return () => void submitForm();
}
