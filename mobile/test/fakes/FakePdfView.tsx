import { View } from 'react-native';

import type { PdfViewProps } from '../../src/services/pdfView';

/** Stays in its loading state until a test fires `load` or `error` on it. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
