import Pdf from 'react-native-pdf';

import { createThemedStyles, spacing } from '../../theme';
import type { PdfViewProps } from '../pdfView';

const FIT_WIDTH = 0;

export function NativePdfView({ uri, onLoad, onError }: PdfViewProps) {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      spacing={spacing.md}
      // The screen has its own loading state; the library's is a percentage of a download.
      renderActivityIndicator={() => <></>}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={onError}
      style={styles.view}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  view: { flex: 1, backgroundColor: colors.background },
}));
