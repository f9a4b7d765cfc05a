import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';

/** Only draws the box. The larger pressable around it is the accessible checkbox. */
export function ItemCheckbox({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Checkbox
        value={isChecked}
        color={isChecked ? colors.accent : colors.iconMuted}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  checkbox: { width: 22, height: 22, borderRadius: 7 },
});
