import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { MapsAppButton } from '../../components/MapsAppButton';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';
import type { Stop } from './stops';
import { StopSummary } from './StopSummary';

/** Takes the map's place in a build that has no tile provider. */
export function StopList({ stops }: { stops: Stop[] }) {
  const insets = useSafeAreaInsets();
  return (
    <FlatList
      data={stops}
      keyExtractor={stop => stop.blockId}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponent={
        <Notice
          icon={MapPinOff}
          message="The map isn't available. You can open each place in your maps app."
        />
      }
      renderItem={({ item: { number, dayReference, location, detail } }) => (
        <Card style={styles.content}>
          <StopSummary
            number={number}
            caption={dayReference}
            name={location.name}
            address={location.address}
            detail={detail}
          />
          <MapsAppButton location={location} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
