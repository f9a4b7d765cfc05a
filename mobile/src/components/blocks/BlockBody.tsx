import { Pressable, type PressableProps, StyleSheet, type ViewStyle } from 'react-native';

interface BlockBodyProps extends Omit<PressableProps, 'style'> {
  style?: ViewStyle;
}

/** The pressable content of a card. It only dims when pressed: scaling would shift long text. */
export function BlockBody({ style, ...props }: BlockBodyProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
