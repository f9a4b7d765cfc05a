import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { SharedFile, ShareSheet } from '../shareSheet';

async function shareFile({ uri, mimeType }: SharedFile): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareFile,

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareTextAsFile(text, file) {
    // Android shares files from the cache directory only.
    await writeFile(`${CachesDirectoryPath}/${file.fileName}`, text, 'utf8');
    const uri = `file://${encodeURI(CachesDirectoryPath)}/${encodeURIComponent(file.fileName)}`;
    await shareFile({ ...file, uri });
  },
};
