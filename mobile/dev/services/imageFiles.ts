import { createStore, del, entries, get, set } from 'idb-keyval';

import type { ImageFiles } from '../../src/services/imageFiles';
import { getDeviceDatabaseName } from '../previewDevice';

const database = createStore(getDeviceDatabaseName('daystack-images'), 'files');

function createImageUri(bytes: ArrayBuffer): string {
  return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

async function writeBytes(fileName: string, bytes: ArrayBuffer): Promise<string> {
  await set(fileName, bytes, database);
  return createImageUri(bytes);
}

export const imageFiles: ImageFiles = {
  writeBytes,

  async listUris() {
    const files = await entries<string, ArrayBuffer>(database);
    return Object.fromEntries(files.map(([fileName, bytes]) => [fileName, createImageUri(bytes)]));
  },

  async readBytes(fileName) {
    const bytes = await get<ArrayBuffer>(fileName, database);
    if (!bytes) {
      throw new Error(`No image has fileName ${fileName}`);
    }
    return bytes;
  },

  deleteFile: fileName => del(fileName, database),
};
