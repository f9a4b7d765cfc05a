import { showToast } from '../components/Toast';
import type { ClipboardContent } from '../services/clipboard';
import { useRuntime } from './useRuntime';

/** Returns a function that passes the clipboard's content to `onRead`, or reports a failed read. */
export function usePaste(onRead: (content: ClipboardContent | null) => void): () => Promise<void> {
  const { services, crashLog } = useRuntime();

  return () =>
    services.clipboard.readContent().then(onRead, error => {
      showToast("The clipboard couldn't be read");
      return crashLog.recordError(error);
    });
}
