import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import { Image, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { useMenu } from '../../../components/Menu';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';

const LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

/** Mapbox's terms require its unaltered wordmark and `LINKS` on every map. */
export function MapboxAttribution({ bottomInset }: { bottomInset: number }) {
  const { linkOpener } = useServices();
  const showMenu = useMenu();
  const items = LINKS.map(({ label, url }) => ({
    label,
    icon: ExternalLink,
    onPress: () => void linkOpener.openUrl(url),
  }));

  return (
    <View style={[styles.row, { bottom: bottomInset }]}>
      <Image alt="Mapbox" source={require('../../../../assets/mapbox-wordmark.png')} />
      <IconButton
        icon={Info}
        label="About this map"
        tone="plain"
        onPress={() => showMenu({ icon: Info, title: 'About this map', sections: [items] })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    right: 0,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
