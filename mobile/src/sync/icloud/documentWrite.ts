import type { TripDocument } from '../../domain/tripDocument';
import { serializeCloudDocument } from './cloudDocument';
import type { TripStatus } from './cloudStatus';
import { getSkipReason } from './documentReads';
import { getFingerprint } from './fingerprint';
import type { TripContext } from './syncContext';

/** Writes the private trip `document` to this device's file, unless iCloud already holds it. */
export async function writeOwnDocument(
  context: TripContext,
  document: TripDocument,
): Promise<TripStatus> {
  const { cloudStore, directory, checkpoint } = context;
  const { ownDocument, ownDocumentPath } = directory;
  // A file that has not been merged may hold the only copy of an earlier installation's edits.
  if (ownDocument && !ownDocument.isDownloaded) {
    return 'syncing';
  }
  if (ownDocument && getSkipReason(context, ownDocument) === 'newerFormat') {
    return 'failed';
  }
  const fingerprint = getFingerprint(document);
  if (fingerprint === checkpoint.fingerprint && !isDocumentMissing(context)) {
    return 'upToDate';
  }

  await context.assertSameAccount();
  const version = await cloudStore.writeText(ownDocumentPath, serializeCloudDocument(document));
  checkpoint.documents[ownDocumentPath] = { version, skipReason: null };
  checkpoint.fingerprint = fingerprint;
  return 'syncing';
}

/** Whether iCloud may have lost records that it held when the fingerprint was recorded. */
function isDocumentMissing({ directory, checkpoint, markers, tripId }: TripContext): boolean {
  // A purge that the trip outlived may have replaced any other device's document.
  if (checkpoint.documents[directory.ownDocumentPath] || markers.getMarker(tripId)) {
    return !directory.ownDocument;
  }
  return Object.entries(checkpoint.documents).some(
    ([path, { skipReason }]) => skipReason || !directory.documents.some(file => file.path === path),
  );
}
