import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

import type { ImageFiles } from '../imageFiles';

const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/images`;

function getImagePath(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

function getImageUri(fileName: string): string {
  return `file://${encodeURI(getImagePath(fileName))}`;
}

export const imageFiles: ImageFiles = {
  async listUris() {
    await mkdir(IMAGE_DIRECTORY);
    const fileNames = await readdir(IMAGE_DIRECTORY);
    return Object.fromEntries(fileNames.map(fileName => [fileName, getImageUri(fileName)]));
  },

  async writeBytes(fileName, bytes) {
    // A move is atomic, so an interrupted write never leaves half an image in the directory.
    const temporaryPath = `${TemporaryDirectoryPath}/${fileName}`;
    await writeFile(temporaryPath, fromByteArray(new Uint8Array(bytes)), 'base64');
    await moveFile(temporaryPath, getImagePath(fileName));
    return getImageUri(fileName);
  },

  async readBytes(fileName) {
    return new Uint8Array(toByteArray(await readFile(getImagePath(fileName), 'base64'))).buffer;
  },

  deleteFile: fileName => unlink(getImagePath(fileName)),
};
