import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { CoverEmoji } from '../../components/TripCover';
import { DEFAULT_COVER_EMOJI } from '../../domain/coverEmoji';
import { createThemedStyles, radii, spacing } from '../../theme';

const COVERS = [
  { emoji: DEFAULT_COVER_EMOJI, name: 'Luggage' },
  { emoji: '🚋', name: 'Tram' },
  { emoji: '🏝️', name: 'Island' },
  { emoji: '🗻', name: 'Mountain' },
  { emoji: '🥾', name: 'Hiking boot' },
  { emoji: '🥐', name: 'Croissant' },
  { emoji: '🏛️', name: 'Museum' },
  { emoji: '🚐', name: 'Camper van' },
  { emoji: '⛷️', name: 'Skier' },
  { emoji: '🍜', name: 'Noodles' },
  { emoji: '🎡', name: 'Ferris wheel' },
  { emoji: '⛵', name: 'Sailing boat' },
  { emoji: '✈️', name: 'Plane' },
  { emoji: '🏕️', name: 'Tent' },
  { emoji: '🏰', name: 'Castle' },
  { emoji: '🚲', name: 'Bicycle' },
  { emoji: '🍷', name: 'Wine' },
  { emoji: '🌵', name: 'Cactus' },
];

interface CoverPickerProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
}

export function CoverPicker({ selectedEmoji, onSelect }: CoverPickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Cover" style={styles.grid}>
      {COVERS.map(({ emoji, name }) => {
        const isSelected = emoji === (selectedEmoji ?? DEFAULT_COVER_EMOJI);
        return (
          <Touchable
            key={emoji}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(emoji)}
            style={styles.cell}>
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <CoverEmoji emoji={emoji} size={25} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '16.6%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
}));
