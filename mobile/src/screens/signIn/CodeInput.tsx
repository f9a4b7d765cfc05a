import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputBoxStyle } from '../../components/Field';
import { useAutoFocus } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { fonts, radii, spacing, useTheme } from '../../theme';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from './signInCode';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input above a box per digit, so that autofill and paste work as in any field. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const shouldFocusOnMount = useAutoFocus(input, true);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            isGroupStart={index === SIGN_IN_CODE_LENGTH / 2}
            isFocused={isFocused && index === code.length}
            hasError={hasError}
          />
        ))}
      </View>
      <TextInput
        ref={input}
        aria-label="Sign-in code"
        autoComplete="one-time-code"
        autoFocus={shouldFocusOnMount}
        caretHidden
        inputMode="numeric"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={text => onChange(parseSignInCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

interface DigitBoxProps {
  digit: string | undefined;
  isGroupStart: boolean;
  isFocused: boolean;
  hasError: boolean;
}

function DigitBox({ digit, isGroupStart, ...state }: DigitBoxProps) {
  return (
    <View style={[useInputBoxStyle(state), styles.box, isGroupStart && styles.groupStart]}>
      <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 5 },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0, borderRadius: radii.tile },
  groupStart: { marginLeft: spacing.sm },
  digit: { fontFamily: fonts.monoMedium, fontSize: 22, lineHeight: 28 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
});
