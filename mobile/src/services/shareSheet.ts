export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Each method resolves when the sheet closes, also if the user cancels it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Writes `text` to a temporary UTF-8 file and shares that. */
  shareTextAsFile(text: string, file: Omit<SharedFile, 'uri'>): Promise<void>;
}
