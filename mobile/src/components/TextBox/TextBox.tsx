import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, typography, useTheme } from '../../theme';
import { useInputBoxStyle } from '../Field';
import { useAutoFocus } from '../Sheet';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input in the app's rounded box, without a label. */
export function TextBox({
  ref,
  autoFocus = false,
  hasError = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const shouldFocusOnMount = useAutoFocus(input, autoFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);

  return (
    <View style={[useInputBoxStyle({ isFocused, hasError }), boxStyle]}>
      {leading}
      <TextInput
        ref={input}
        autoFocus={shouldFocusOnMount}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A line height would push single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 120, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
}));
