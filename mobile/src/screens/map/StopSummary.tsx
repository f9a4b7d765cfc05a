import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

interface StopSummaryProps {
  /** Without it, the tile shows a pin. */
  number?: number;
  /** A line above `name`. */
  caption?: string;
  name: string;
  address?: string | null;
  detail: string;
}

export function StopSummary({ number, caption, name, address, detail }: StopSummaryProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {number === undefined ? (
        <IconTile icon={MapPinIcon} />
      ) : (
        <View style={styles.numberTile}>
          <Text variant="secondaryStrong" color="accentText" maxFontSizeMultiplier={1.4}>
            {number}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        {caption ? (
          <Text variant="label" color="accentText">
            {caption}
          </Text>
        ) : null}
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {address ? (
          <Text variant="secondary" numberOfLines={2} color="textSecondary">
            {address}
          </Text>
        ) : null}
        <Text variant="metadata" numberOfLines={2} color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  numberTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    height: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.accentSubtle,
  },
}));
