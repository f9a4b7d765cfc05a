import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { PdfProgress } from '../../export/pdf/createPdf';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

const PROGRESS_LABEL = 'Building the PDF';

interface PdfProgressRowProps {
  progress: PdfProgress;
  onCancel: () => void;
}

export function PdfProgressRow({ progress, onCancel }: PdfProgressRowProps) {
  const { encodedImageCount, imageCount } = progress;
  useAnnouncement(PROGRESS_LABEL);
  // Rendering is one step after the images, and the current step counts as half done.
  const fraction = (encodedImageCount + 0.5) / (imageCount + 1);
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="secondary" color="textSecondary">
          {encodedImageCount < imageCount
            ? `Preparing image ${encodedImageCount + 1} of ${imageCount}…`
            : 'Laying out the pages…'}
        </Text>
        <ProgressBar label={PROGRESS_LABEL} progress={fraction} />
      </View>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  progress: { flex: 1, gap: 6 },
});
