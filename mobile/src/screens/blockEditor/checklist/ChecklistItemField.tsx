import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';

import { ItemCheckbox } from '../../../components/blocks/ItemCheckbox';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { TextBox } from '../../../components/TextBox';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme';
import type { ChecklistForm } from './checklistForm';

interface ChecklistItemFieldProps {
  control: ChecklistForm['control'];
  index: number;
  onReturn: () => void;
  /** Receives the input's whole text, which contains a line break. */
  onPasteLines: (text: string) => void;
  onBackspaceWhenBlank: () => void;
  onRemove: () => void;
}

export function ChecklistItemField({
  control,
  index,
  onReturn,
  onPasteLines,
  onBackspaceWhenBlank,
  onRemove,
}: ChecklistItemFieldProps) {
  const { field: textField, fieldState } = useController({
    control,
    name: `items.${index}.text`,
    rules: { deps: 'title' },
  });
  const { field: doneField } = useController({ control, name: `items.${index}.done` });
  const itemNumber = index + 1;

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Backspace' && textField.value === '') {
      event.preventDefault();
      onBackspaceWhenBlank();
    }
  }

  return (
    <>
      <TextBox
        ref={textField.ref}
        aria-label={`Item ${itemNumber}`}
        placeholder="New item"
        value={textField.value}
        hasError={fieldState.invalid}
        // A single-line input would turn pasted line breaks into spaces.
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onReturn}
        onChangeText={text => (/[\r\n]/.test(text) ? onPasteLines(text) : textField.onChange(text))}
        onKeyPress={handleKeyPress}
        onBlur={textField.onBlur}
        leading={
          <Touchable
            role="checkbox"
            aria-label={`Item ${itemNumber} done`}
            aria-checked={doneField.value}
            onPress={() => doneField.onChange(!doneField.value)}
            style={styles.checkbox}>
            <ItemCheckbox isChecked={doneField.value} />
          </Touchable>
        }
        trailing={
          <IconButton
            icon={X}
            label={`Remove item ${itemNumber}`}
            tone="plain"
            onPress={onRemove}
          />
        }
        boxStyle={styles.box}
        style={styles.input}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 2 },
  input: { minHeight: 0, maxHeight: 160 },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
