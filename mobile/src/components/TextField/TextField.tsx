import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { countCodePoints } from '../../domain/text';
import { spacing } from '../../theme';
import { Field } from '../Field';
import { FieldError } from '../FieldError';
import { Text } from '../Text';
import { TextBox, type TextBoxProps } from '../TextBox';

/** A single-line field shows its counter from this share of `lengthLimit`. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown in a counter. Longer text is not cut off: the form's schema refuses it. */
  lengthLimit?: number;
}

/** A labelled text input of a react-hook-form form, with its error below it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  lengthLimit,
  ...props
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const length = countCodePoints(field.value);
  const hasCounter =
    lengthLimit !== undefined && (props.multiline || length >= lengthLimit * COUNTER_THRESHOLD);

  return (
    <Field label={label}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...props}
      />
      {(fieldState.invalid || hasCounter) && (
        <View style={styles.footer}>
          <FieldError message={fieldState.error?.message} />
          {hasCounter && (
            <Text
              variant="metadata"
              color={length > lengthLimit ? 'danger' : 'textSecondary'}
              style={styles.counter}>
              {length} / {lengthLimit}
            </Text>
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  counter: { marginLeft: 'auto' },
});
