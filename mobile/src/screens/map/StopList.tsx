import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useOpenInMapsApp } from '../../hooks/useOpenInMapsApp';
import { spacing } from '../../theme';
import type { Stop } from './stops';
import { StopSummary } from './StopSummary';

/** Takes the map's place in a build that has no tile provider. */
export function StopList({ stops }: { stops: Stop[] }) {
  const insets = useSafeAreaInsets();
  const openInMapsApp = useOpenInMapsApp();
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
          <Button
            label="Open in maps app"
            icon={Navigation}
            tone="accent"
            onPress={() => void openInMapsApp(location)}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
