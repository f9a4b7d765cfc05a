import { createStore, type StoreApi } from 'zustand/vanilla';

import { listImageFileNames } from '../domain/images';
import type { ImageFiles } from '../services/imageFiles';
import type { TripStore } from './tripStore';

interface ImageState {
  /** A displayable URI for each image on this device, by file name (a block's `localUri`). */
  uris: Record<string, string>;
}

/** The image files on this device. */
export class ImageStore {
  readonly state: StoreApi<ImageState> = createStore<ImageState>(() => ({ uris: {} }));

  private readonly retentions = new Set<{ fileName: string }>();

  constructor(
    private readonly files: ImageFiles,
    private readonly tripStore: TripStore,
  ) {}

  async loadImages(): Promise<void> {
    this.state.setState({ uris: await this.files.listUris() });
  }

  getUri(fileName: string): string | undefined {
    return this.state.getState().uris[fileName];
  }

  readBytes(fileName: string): Promise<ArrayBuffer> {
    return this.files.readBytes(fileName);
  }

  async writeBytes(fileName: string, bytes: ArrayBuffer): Promise<void> {
    this.addUri(fileName, await this.files.writeBytes(fileName, bytes));
  }

  /**
   * Keeps a file that no block refers to, as an editor, an Undo or a download needs.
   *
   * @returns A function that releases the file.
   */
  retainFile(fileName: string): () => void {
    const retention = { fileName };
    this.retentions.add(retention);
    return () => void this.retentions.delete(retention);
  }

  /** Deletes the files that nothing refers to, unless a stored trip may still refer to them. */
  async deleteUnreferencedFiles(): Promise<void> {
    const isStored = await this.tripStore.flushWrites();
    const { unreadableTrips } = this.tripStore.state.getState();
    if (!isStored || Object.keys(unreadableTrips).length > 0) {
      return;
    }
    const referencedNames = new Set([
      ...this.tripStore.listDocuments().flatMap(listImageFileNames),
      ...[...this.retentions].map(retention => retention.fileName),
    ]);
    const entries = Object.entries(this.state.getState().uris);
    const unreferencedEntries = entries.filter(([fileName]) => !referencedNames.has(fileName));
    const referencedEntries = entries.filter(([fileName]) => referencedNames.has(fileName));
    this.state.setState({ uris: Object.fromEntries(referencedEntries) });
    await Promise.all(unreferencedEntries.map(([fileName]) => this.files.deleteFile(fileName)));
  }

  private addUri(fileName: string, uri: string): void {
    this.state.setState(({ uris }) => ({ uris: { ...uris, [fileName]: uri } }));
  }
}
