import type { ImageFiles } from '../../src/services/imageFiles';

/** Each URI, also the `sourceUri` of `importFile`, is a base64 `data:` URI. */
export function createMemoryImageFiles(): ImageFiles {
  const uris = new Map<string, string>();

  async function importFile(fileName: string, uri: string) {
    uris.set(fileName, uri);
    return uri;
  }

  return {
    importFile,
    listUris: async () => Object.fromEntries(uris),
    writeBytes: (fileName, bytes) =>
      importFile(fileName, `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`),
    async readBytes(fileName) {
      const base64 = uris.get(fileName)?.split(',')[1];
      if (base64 === undefined) {
        throw new Error(`No image has fileName ${fileName}`);
      }
      return new Uint8Array(Buffer.from(base64, 'base64')).buffer;
    },
    deleteFile: async fileName => void uris.delete(fileName),
  };
}
