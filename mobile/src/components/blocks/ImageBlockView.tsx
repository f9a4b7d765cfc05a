import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { BlockBody } from './BlockBody';
import type { BlockViewProps } from './blockViewProps';
import { ImagePlaceholder } from './ImagePlaceholder';
import { ImagePreview } from './ImagePreview';
import { useImageUri } from './useImageUri';

export function ImageBlockView({ block, onLongPress }: BlockViewProps<'image'>) {
  const navigation = useAppNavigation();
  const { id: blockId, tripId, payload } = block;
  const uri = useImageUri(payload.localUri);
  return (
    <View style={styles.container}>
      {uri ? (
        <BlockBody
          aria-label="View image full screen"
          onPress={() => navigation.navigate('ImageViewer', { tripId, blockId })}
          onLongPress={onLongPress}>
          <ImagePreview uri={uri} size={payload} />
        </BlockBody>
      ) : (
        <ImagePlaceholder icon={CloudDownload} message="This image isn't on this device yet" />
      )}
      {payload.caption ? (
        <Text variant="secondary" color="textSecondary">
          {payload.caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
