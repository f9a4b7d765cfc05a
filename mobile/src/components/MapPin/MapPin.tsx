import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapMarker } from '../../services/mapView';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { Text } from '../Text';

const PIN_SIZE = { width: 36, height: 44 };
const PIN_PATH = 'M18 42.5C12 35.5 2 27.5 2 17.5a16 16 0 0 1 32 0c0 10-10 18-16 25z';

/** A pin whose tip is at the middle of its bottom edge. Selecting it leaves its frame unchanged. */
export function MapPin({ marker }: { marker: MapMarker }) {
  const { colors } = useTheme();
  const { label, number, isSelected } = marker;
  return (
    <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
      <View style={[PIN_SIZE, isSelected && styles.selected]}>
        <Svg {...PIN_SIZE}>
          <Path
            d={PIN_PATH}
            fill={isSelected ? colors.textPrimary : colors.accent}
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {number === undefined && <Circle cx={18} cy={17.5} r={5.5} fill={colors.onAccent} />}
        </Svg>
        {number !== undefined && (
          <Text
            variant={number < 100 ? 'bodyStrong' : 'caption'}
            color="onAccent"
            align="center"
            allowFontScaling={false}
            style={styles.number}>
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end', width: MIN_TOUCH_SIZE, height: 52 },
  selected: { transform: [{ scale: 1.15 }], transformOrigin: 'bottom' },
  number: { position: 'absolute', top: 7, right: 0, left: 0, lineHeight: 22 },
});
