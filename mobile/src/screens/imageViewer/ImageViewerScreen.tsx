import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useImageUri } from '../../components/blocks/useImageUri';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ThemeProvider } from '../../components/ThemeProvider';
import { findBlock } from '../../domain/tripDocument';
import { useTripDocument } from '../../hooks/useTripDocument';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import { palettes, spacing } from '../../theme';
import { ZoomableImage } from './ZoomableImage';

/** Shows an image on a dark background, whatever the app's appearance. */
export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>) {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const document = useTripDocument(route.params.tripId);
  const block = document && findBlock(document, route.params.blockId);
  const image = block?.kind === 'image' ? block.payload : undefined;
  const uri = useImageUri(image?.localUri ?? null);

  return (
    <ThemeProvider appearance="dark">
      <View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
        {image && uri ? (
          <ZoomableImage uri={uri} image={image} onSwipeDown={navigation.goBack} />
        ) : (
          <EmptyState
            icon={ImageOff}
            tone="neutral"
            title="No image to show"
            message={image ? "It isn't on this device yet." : 'Its block was deleted.'}
          />
        )}
        {image?.caption ? (
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.caption}
            contentContainerStyle={{
              padding: spacing.lg,
              paddingBottom: insets.bottom + spacing.lg,
            }}>
            <Text align="center">{image.caption}</Text>
          </ScrollView>
        ) : null}
        <IconButton
          icon={X}
          label="Close"
          tone="muted"
          onPress={navigation.goBack}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palettes.dark.background },
  closeButton: { position: 'absolute', left: spacing.lg },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    maxHeight: '30%',
    backgroundColor: palettes.dark.backdrop,
  },
});
