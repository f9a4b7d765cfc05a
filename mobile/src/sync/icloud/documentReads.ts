import type { UnreadableReason } from '../../domain/documentParsing';
import type { CloudFile } from '../../services/cloudStore';
import { type CloudDocument, parseCloudDocument } from './cloudDocument';
import { getFingerprint } from './fingerprint';
import type { TripContext } from './syncContext';

export interface DocumentRead {
  file: CloudFile;
  /** The readable versions of the file, the current one first. */
  versions: CloudDocument[];
  /** Why the current version is unreadable. */
  skipReason: UnreadableReason | null;
}

/** Reads the `files` that changed since the checkpoint, and requests those that are not local. */
export async function readChangedDocuments(
  { cloudStore, tripId, checkpoint }: TripContext,
  files: CloudFile[],
): Promise<DocumentRead[]> {
  const reads: DocumentRead[] = [];
  for (const file of files) {
    if (!file.isDownloaded) {
      await cloudStore.startDownload(file.path);
    } else if (checkpoint.documents[file.path]?.version !== file.version) {
      const [currentText, ...conflictTexts] = await cloudStore.readTextVersions(file.path);
      const current = parseCloudDocument(currentText, tripId);
      const results = [current, ...conflictTexts.map(text => parseCloudDocument(text, tripId))];
      reads.push({
        file,
        versions: results.flatMap(result => (result.isReadable ? result.document : [])),
        skipReason: current.isReadable ? null : current.reason,
      });
    }
  }
  return reads;
}

/** Advances the checkpoint past `reads`. Call it once their records are in the trip store. */
export function recordReads({ checkpoint, directory }: TripContext, reads: DocumentRead[]): void {
  for (const { file, versions, skipReason } of reads) {
    checkpoint.documents[file.path] = { version: file.version, skipReason };
    if (file === directory.ownDocument) {
      checkpoint.fingerprint = versions[0] && !skipReason ? getFingerprint(versions[0]) : null;
    }
  }
}

/** Makes `readChangedDocuments` read every readable document again. */
export function resetReads({ checkpoint }: TripContext): void {
  checkpoint.documents = Object.fromEntries(
    Object.entries(checkpoint.documents).filter(([, { skipReason }]) => skipReason !== null),
  );
}

export function getSkipReason(
  { checkpoint }: TripContext,
  file: CloudFile,
): UnreadableReason | null {
  const entry = checkpoint.documents[file.path];
  return entry?.version === file.version ? entry.skipReason : null;
}
