import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Outline } from '../../export/outline';
import { createPdf, type PdfProgress } from '../../export/pdf/createPdf';
import { useRuntime } from '../../hooks/useRuntime';
import { PdfTimeoutError, PdfWriteError } from '../../services/pdfRenderer';
import type { SharedFile } from '../../services/shareSheet';
import type { ExportFailure } from './ExportFailureNotice';

/** Creates the PDF of `outline`. Leaving the screen cancels the task. */
export function usePdfTask(outline: Outline) {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<PdfProgress | null>(null);
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const abortController = useRef<AbortController>(null);

  const resetTask = useCallback(() => {
    abortController.current?.abort();
    setProgress(null);
    setFailure(null);
  }, []);

  useFocusEffect(useCallback(() => resetTask, [resetTask]));

  async function startTask(onCreate: (file: SharedFile) => void): Promise<void> {
    resetTask();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      const file = await createPdf(outline, runtime, { signal, onProgress: setProgress });
      if (file) {
        setProgress(null);
        onCreate(file);
      }
    } catch (error) {
      void runtime.crashLog.recordError(error);
      if (!signal.aborted) {
        setProgress(null);
        setFailure({ message: getFailureMessage(error), onRetry: () => startTask(onCreate) });
      }
    }
  }

  return { progress, failure, startTask, resetTask };
}

function getFailureMessage(error: unknown): string {
  if (error instanceof PdfTimeoutError) {
    return 'The PDF took too long to build. One day at a time is quicker.';
  }
  if (error instanceof PdfWriteError) {
    return "The PDF couldn't be saved. Check that this device has free storage.";
  }
  return "The PDF couldn't be built.";
}
