import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/formatting';
import { countCalendarDays } from '../../export/calendar';
import type { Outline } from '../../export/outline';
import { getPaperSize } from '../../export/pdf/pageLayout';
import { findPrintImages } from '../../export/pdf/printImages';
import { useRuntime } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE } from '../../theme';
import { ExportFailureNotice } from './ExportFailureNotice';
import type { ExportFormat } from './exportFormats';
import { PdfProgressRow } from './PdfProgressRow';
import type { Exporter } from './useExport';

interface ExportStatusProps {
  format: ExportFormat;
  outline: Outline;
  exporter: Exporter;
}

/** Shows an export's progress or failure, or else what `format` will produce. */
export function ExportStatus({ format, outline, exporter }: ExportStatusProps) {
  if (exporter.pdfProgress) {
    return <PdfProgressRow progress={exporter.pdfProgress} onCancel={exporter.resetExport} />;
  }
  if (exporter.failure) {
    return <ExportFailureNotice {...exporter.failure} />;
  }
  switch (format) {
    case 'pdf':
      return <PdfDescription outline={outline} />;
    case 'calendar':
      return <CalendarDescription outline={outline} />;
    case 'text':
      return <Hint text="Ready to paste into a chat or an email." />;
  }
}

function PdfDescription({ outline }: { outline: Outline }) {
  const { imageStore, services } = useRuntime();
  const storedUris = useStore(imageStore.state, state => state.uris);
  const { missingCount } = findPrintImages(outline, storedUris);
  if (missingCount > 0) {
    const images = formatCount(missingCount, 'image');
    const message = `A placeholder will print for ${images} that this device hasn't downloaded yet.`;
    return <Notice icon={ImageOff} message={message} />;
  }
  return (
    <Hint
      text={`Ready to send, or to print on ${getPaperSize(services.locale.regionCode)} paper.`}
    />
  );
}

function CalendarDescription({ outline }: { outline: Outline }) {
  const { dated, undated } = countCalendarDays(outline);
  if (dated === 0) {
    const message = outline.day
      ? 'This day has no date. Give it one to add it to a calendar.'
      : 'This trip has no dated days. Set its dates to add it to a calendar.';
    return <Notice icon={CalendarOff} message={message} />;
  }
  if (undated > 0) {
    const message = `${formatCount(undated, 'day')} without a date will be left out.`;
    return <Notice icon={CalendarOff} message={message} />;
  }
  return <Hint text="Days and time blocks become events." />;
}

function Hint({ text }: { text: string }) {
  return (
    <View style={styles.hint}>
      <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
