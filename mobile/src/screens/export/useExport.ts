import { showToast } from '../../components/Toast';
import { buildCalendar } from '../../export/calendar';
import { buildFileName } from '../../export/fileNames';
import type { Outline } from '../../export/outline';
import { buildPlainText } from '../../export/plainText';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import type { ShareSheet } from '../../services/shareSheet';
import { usePdfTask } from './usePdfTask';
import { useShareSheet } from './useShareSheet';

export type Exporter = ReturnType<typeof useExport>;

/** Returns the actions that export `outline`, and their state. */
export function useExport(outline: Outline) {
  const { formatter, services } = useRuntime();
  const navigation = useAppNavigation();
  const pdfTask = usePdfTask(outline);
  const { isSharing, failure, openShareSheet, clearFailure } = useShareSheet();

  function shareCalendarFile(shareSheet: ShareSheet): Promise<void> {
    const calendar = buildCalendar(outline, formatter, services.getNow());
    const fileName = buildFileName(outline, 'ics');
    return shareSheet.shareTextAsFile(calendar, { fileName, mimeType: 'text/calendar' });
  }

  return {
    pdfProgress: pdfTask.progress,
    isSharing,
    failure: pdfTask.failure ?? failure,

    previewPdf() {
      clearFailure();
      void pdfTask.startTask(file => navigation.navigate('PdfPreview', { file }));
    },
    sharePdf: () => void pdfTask.startTask(file => openShareSheet(sheet => sheet.shareFile(file))),
    shareCalendar: () => openShareSheet(shareCalendarFile),
    shareText: () => openShareSheet(sheet => sheet.shareText(buildPlainText(outline, formatter))),

    async copyText() {
      await services.clipboard.writeText(buildPlainText(outline, formatter));
      showToast('Plan copied');
    },

    /** Cancels the PDF in progress, and clears the last failure. */
    resetExport() {
      pdfTask.resetTask();
      clearFailure();
    },
  };
}
