import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useImageTransfer } from '../../hooks/useImageTransfer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { BlockBody } from './BlockBody';
import type { BlockViewProps } from './blockViewProps';
import { ImagePlaceholder, PendingImagePlaceholder } from './ImagePlaceholder';
import { ImagePreview } from './ImagePreview';
import { useImageUri } from './useImageUri';

export function ImageBlockView({ block, onLongPress }: BlockViewProps<'image'>) {
  const { id: blockId, tripId, payload } = block;
  const navigation = useAppNavigation();
  const uri = useImageUri(payload.localUri);
  const transfer = useImageTransfer(block);

  return (
    <View style={styles.container}>
      {uri ? (
        <BlockBody
          aria-label="View image full screen"
          onPress={() => navigation.navigate('ImageViewer', { tripId, blockId })}
          onLongPress={onLongPress}>
          <ImagePreview uri={uri} size={payload}>
            {transfer.status === 'uploading' && (
              <View style={styles.badge}>
                <Badge label="Uploading…" icon={CloudUpload} tone="surface" />
              </View>
            )}
          </ImagePreview>
        </BlockBody>
      ) : (
        <MissingImage {...transfer} />
      )}
      {uri && transfer.status === 'failed' && (
        <Notice
          icon={CloudAlert}
          message="This image couldn't be uploaded, so only you can see it."
          actions={[{ label: 'Try again', onPress: transfer.retry }]}
        />
      )}
      {payload.caption ? (
        <Text variant="secondary" color="textSecondary">
          {payload.caption}
        </Text>
      ) : null}
    </View>
  );
}

function MissingImage({ status, retry }: ReturnType<typeof useImageTransfer>) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <ImagePlaceholder icon={WifiOff} message="This image will download when you're online" />
    );
  }
  if (status === 'downloading') {
    return <ImagePlaceholder message="Downloading image…" />;
  }
  if (status === 'failed') {
    return (
      <ImagePlaceholder icon={ImageOff} message="This image couldn't be downloaded">
        <TextButton label="Try again" icon={RotateCw} onPress={retry} />
      </ImagePlaceholder>
    );
  }
  return <PendingImagePlaceholder />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  badge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm },
});
