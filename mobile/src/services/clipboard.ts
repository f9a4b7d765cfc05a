export type ClipboardContent = { type: 'text'; text: string } | { type: 'image'; uri: string };

export interface Clipboard {
  /** Resolves to `null` if the clipboard is empty or the user refuses the paste. */
  readContent(): Promise<ClipboardContent | null>;
  writeText(text: string): Promise<void>;
}
