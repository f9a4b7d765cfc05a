/** The directory that holds the images of all trips, as immutable JPEG files. */
export interface ImageFiles {
  /** Returns a displayable URI for each file, by file name. The URIs last until the app exits. */
  listUris(): Promise<Record<string, string>>;
  /** Creates a file and returns its URI. */
  writeBytes(fileName: string, bytes: ArrayBuffer): Promise<string>;
  readBytes(fileName: string): Promise<ArrayBuffer>;
  deleteFile(fileName: string): Promise<void>;
}
