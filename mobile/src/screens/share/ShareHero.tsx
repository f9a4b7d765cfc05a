import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Title } from '../../components/Title';
import { CoverEmoji } from '../../components/TripCover';
import type { Trip } from '../../domain/records';
import { getCoverColorName, radii, spacing, useTheme } from '../../theme';

export function ShareHero({ trip, title }: { trip: Trip; title: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.hero, { backgroundColor: colors[getCoverColorName(trip.id)] }]}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.leftTile}>
          <IconTile icon={UserRound} tone="surfaceAccent" size={48} />
        </View>
        <CoverEmoji emoji={trip.coverEmoji} size={72} />
        <View style={styles.rightTile}>
          <IconTile icon={UserRoundPlus} tone="primary" size={48} />
        </View>
      </View>
      <Title>{title}</Title>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    maxHeight: 280,
    padding: spacing.xl,
    borderRadius: radii.card,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  leftTile: { transform: [{ translateY: 12 }, { rotate: '-8deg' }] },
  rightTile: { transform: [{ translateY: -8 }, { rotate: '8deg' }] },
});
