import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TextVariant } from '../../theme';
import { Field, useInputBoxStyle } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Fits a date at the default text size. */
const MIN_WIDTH = 130;

interface PickerFieldProps {
  label: string;
  /** The formatted value. */
  text: string | null;
  textVariant?: TextVariant;
  placeholder: string;
  icon?: LucideIcon;
  /** Whether this field's picker is showing. */
  isActive: boolean;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that opens a picker. Two of them share a wrapping row. */
export function PickerField({
  label,
  text,
  textVariant = 'body',
  placeholder,
  icon,
  isActive,
  hasError = false,
  onPress,
  onClear,
}: PickerFieldProps) {
  const boxStyle = useInputBoxStyle({ isFocused: isActive, hasError });
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} style={[styles.field, { flexBasis }]}>
      <View style={boxStyle}>
        <Touchable
          aria-label={`${label}, ${text ?? 'not set'}`}
          aria-expanded={isActive}
          onPress={openPicker}
          style={styles.value}>
          {icon && <Icon icon={icon} color="textSecondary" size={18} />}
          {text === null ? (
            <Text color="textSecondary">{placeholder}</Text>
          ) : (
            <Text variant={textVariant} style={styles.text}>
              {text}
            </Text>
          )}
        </Touchable>
        {onClear && text !== null && (
          <IconButton
            icon={CircleX}
            label={`Clear ${label.toLowerCase()}`}
            tone="plain"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingVertical: 14,
  },
  text: { flexShrink: 1 },
  clearButton: { marginLeft: -10, marginRight: -12 },
});
