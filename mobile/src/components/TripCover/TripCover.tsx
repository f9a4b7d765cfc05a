import { StyleSheet, Text, View } from 'react-native';

import { DEFAULT_COVER_EMOJI } from '../../domain/coverEmoji';
import type { Trip } from '../../domain/records';
import { getCoverColorName, type TextVariant, useTheme } from '../../theme';

const MAX_LARGE_TITLE_LENGTH = 18;

/** A long title is set smaller, so that it fits beside the cover's emoji. */
export function getCoverTitleVariant(title: string): TextVariant {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
}

/** A trip's emoji as a picture, which screen readers skip and the text size does not scale. */
export function CoverEmoji({ emoji, size }: { emoji: string | null; size: number }) {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        maxWidth: size * 1.4,
        fontSize: size,
        lineHeight: size * 1.25,
        color: colors.textPrimary,
      }}>
      {emoji ?? DEFAULT_COVER_EMOJI}
    </Text>
  );
}

interface TripCoverProps {
  trip: Pick<Trip, 'id' | 'coverEmoji'>;
  size?: number;
}

/** A trip's emoji on a tile of its cover colour. */
export function TripCover({ trip, size = 56 }: TripCoverProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[getCoverColorName(trip.id)] }]}>
      <CoverEmoji emoji={trip.coverEmoji} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
