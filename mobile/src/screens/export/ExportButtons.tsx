import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { countCalendarDays } from '../../export/calendar';
import type { Outline } from '../../export/outline';
import { spacing } from '../../theme';
import type { ExportFormat } from './exportFormats';
import type { Exporter } from './useExport';

interface ExportButtonsProps {
  format: ExportFormat;
  outline: Outline;
  exporter: Exporter;
}

export function ExportButtons({ format, outline, exporter }: ExportButtonsProps) {
  const { previewPdf, sharePdf, shareCalendar, copyText, shareText } = exporter;
  const { secondaryAction, onExport } = {
    pdf: {
      secondaryAction: { label: 'Preview', icon: Eye, onPress: previewPdf },
      onExport: sharePdf,
    },
    calendar: { secondaryAction: null, onExport: shareCalendar },
    text: {
      secondaryAction: { label: 'Copy', icon: Copy, onPress: copyText },
      onExport: shareText,
    },
  }[format];
  const isCreatingPdf = exporter.pdfProgress !== null;
  const isCalendarEmpty = format === 'calendar' && countCalendarDays(outline).dated === 0;

  return (
    <View style={styles.buttons}>
      {secondaryAction && (
        <Button
          {...secondaryAction}
          tone="accent"
          size="large"
          isDisabled={isCreatingPdf}
          style={styles.secondaryButton}
        />
      )}
      <Button
        label="Export"
        icon={Share}
        size="large"
        isBusy={isCreatingPdf || exporter.isSharing}
        isDisabled={isCalendarEmpty}
        onPress={onExport}
        style={styles.primaryButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 10 },
});
