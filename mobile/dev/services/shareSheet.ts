import { showToast } from '../../src/components/Toast';
import type { SharedFile, ShareSheet } from '../../src/services/shareSheet';

async function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Downloads a shared file and copies shared text. */
export const shareSheet: ShareSheet = {
  shareFile: downloadFile,

  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied. On a phone, this opens the share sheet.');
  },

  shareTextAsFile: (text, file) =>
    downloadFile({ ...file, uri: URL.createObjectURL(new Blob([text], { type: file.mimeType })) }),
};
