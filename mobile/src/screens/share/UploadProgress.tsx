import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import type { TripDocument } from '../../domain/tripDocument';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getUploadProgress } from '../../sync/server/sharedTrips';
import { spacing } from '../../theme';

/** Renders nothing once every record of `document` is on the server. */
export function UploadProgress({ document }: { document: TripDocument }) {
  const isOnline = useIsOnline();
  const progress = getUploadProgress(document);
  if (!progress) {
    return null;
  }
  const { uploadedCount, totalCount } = progress;
  return (
    <Card>
      <Row
        title={isOnline ? 'Uploading your trip' : "Upload continues when you're online"}
        subtitle={`${uploadedCount} of ${totalCount} uploaded`}
        leading={
          <IconTile
            icon={isOnline ? CloudUpload : CloudOff}
            tone={isOnline ? 'accent' : 'warning'}
          />
        }
      />
      <View style={styles.progress}>
        <ProgressBar label="Upload progress" progress={uploadedCount / totalCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
