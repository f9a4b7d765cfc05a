/** The directory that holds the images of all trips, as immutable JPEG files. */
export interface ImageFiles {
  /** Returns a displayable URI for each file, by file name. The URIs last until the app exits. */
  listUris(): Promise<Record<string, string>>;
  /** Moves the temporary file at `sourceUri` into the directory, and returns its new URI. */
  importFile(fileName: string, sourceUri: string): Promise<string>;
  /** Creates a file and returns its URI. */
  writeBytes(fileName: string, bytes: ArrayBuffer): Promise<string>;
  readBytes(fileName: string): Promise<ArrayBuffer>;
  deleteFile(fileName: string): Promise<void>;
}
