import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Text } from '../Text';

interface FieldProps {
  label: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A lower-case label above a control. */
export function Field({ label, children, style }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Returns the style of the rounded box around an input. */
export function useInputBoxStyle(state: {
  isFocused: boolean;
  hasError: boolean;
}): StyleProp<ViewStyle> {
  const { box, focused, invalid } = useBoxStyles();
  return [box, state.isFocused && focused, state.hasError && invalid];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { textTransform: 'lowercase' },
});

const useBoxStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
