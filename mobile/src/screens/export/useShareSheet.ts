import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { ShareSheet } from '../../services/shareSheet';
import type { ExportFailure } from './ExportFailureNotice';

/** Tracks whether the share sheet is open, and whether it failed to open. */
export function useShareSheet() {
  const { services, crashLog } = useRuntime();
  const [isSharing, setIsSharing] = useState(false);
  const [failure, setFailure] = useState<ExportFailure | null>(null);

  async function openShareSheet(shareContent: (shareSheet: ShareSheet) => Promise<void>) {
    setFailure(null);
    setIsSharing(true);
    try {
      await shareContent(services.shareSheet);
    } catch (error) {
      void crashLog.recordError(error);
      setFailure({
        message: "The share sheet couldn't be opened.",
        onRetry: () => openShareSheet(shareContent),
      });
    }
    setIsSharing(false);
  }

  return { isSharing, failure, openShareSheet, clearFailure: () => setFailure(null) };
}
