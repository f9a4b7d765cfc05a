import type { ImageFiles } from '../../src/services/imageFiles';

/** Each URI is a base64 `data:` URI. */
export function createMemoryImageFiles(): ImageFiles {
  const uris = new Map<string, string>();

  return {
    listUris: async () => Object.fromEntries(uris),
    async writeBytes(fileName, bytes) {
      const uri = `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
      uris.set(fileName, uri);
      return uri;
    },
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
