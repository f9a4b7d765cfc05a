import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatCount, joinMetadata } from '../../domain/formatting';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import type { SharedFile } from '../../services/shareSheet';
import { spacing, useTheme } from '../../theme';
import { ExportFailureNotice } from './ExportFailureNotice';
import { useShareSheet } from './useShareSheet';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const { file } = route.params;
  const { colors } = useTheme();
  const { services, crashLog } = useRuntime();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasError, setHasError] = useState(false);

  const handleError = useCallback(
    (error: unknown) => {
      void crashLog.recordError(error);
      setHasError(true);
    },
    [crashLog],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Preview"
        subtitle={joinMetadata(pageCount !== null && formatCount(pageCount, 'page'), file.fileName)}
      />
      {hasError ? (
        <EmptyState
          icon={FileX}
          tone="warning"
          title="No preview"
          message="The pages couldn't be shown here. You can still export the PDF.">
          <Button label="Try again" tone="surface" onPress={() => setHasError(false)} />
        </EmptyState>
      ) : (
        <View style={styles.pages}>
          <services.PdfView uri={file.uri} onLoad={setPageCount} onError={handleError} />
          {pageCount === null && (
            <ActivityIndicator
              aria-label="Loading the preview"
              color={colors.accent}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      <ShareFooter file={file} />
    </Screen>
  );
}

function ShareFooter({ file }: { file: SharedFile }) {
  const insets = useSafeAreaInsets();
  const { isSharing, failure, openShareSheet } = useShareSheet();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      {failure && <ExportFailureNotice {...failure} />}
      <Button
        label="Export"
        icon={Share}
        size="large"
        isBusy={isSharing}
        onPress={() => openShareSheet(shareSheet => shareSheet.shareFile(file))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
