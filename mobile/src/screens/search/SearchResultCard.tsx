import Calendar from 'lucide-react-native/icons/calendar';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../components/blocks/blockKindIcons';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TripCover } from '../../components/TripCover';
import { formatDayReference } from '../../domain/dayDescriptions';
import { type Formatter, joinMetadata } from '../../domain/formatting';
import { buildSnippet } from '../../domain/searchSnippet';
import { formatTripDates } from '../../domain/tripDescriptions';
import type { SearchEntry } from '../../domain/tripSearch';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../theme';

interface SearchResultCardProps {
  entry: SearchEntry;
  terms: string[];
}

function formatSource({ trip, day, block }: SearchEntry, formatter: Formatter): string {
  if (!day && !block) {
    return formatTripDates(trip, formatter);
  }
  return joinMetadata(trip.title, day ? formatDayReference(day, formatter) : 'Trip Info');
}

export const SearchResultCard = memo(function SearchResultCard({
  entry,
  terms,
}: SearchResultCardProps) {
  const styles = useStyles();
  const { formatter } = useRuntime();
  const navigation = useAppNavigation();
  const { trip, day, block } = entry;

  function openResult(): void {
    const params = { tripId: trip.id, blockId: block?.id };
    Keyboard.dismiss();
    if (day) {
      navigation.navigate('DayDetail', { ...params, dayId: day.id });
    } else {
      navigation.navigate('TripDetail', params);
    }
  }

  return (
    <Touchable onPress={openResult} style={styles.item}>
      <Card style={styles.card}>
        {day || block ? (
          <IconTile icon={block ? BLOCK_KIND_ICONS[block.kind] : Calendar} />
        ) : (
          <TripCover trip={trip} size={36} />
        )}
        <View style={styles.text}>
          <Text numberOfLines={2}>
            {buildSnippet(entry.text, terms).map(({ text, isMatch }, index) =>
              isMatch ? (
                <Text key={index} variant="bodyStrong" color="accentText" style={styles.match}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {formatSource(entry, formatter)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  item: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1, gap: 2 },
  match: { backgroundColor: colors.accentSubtle },
}));
