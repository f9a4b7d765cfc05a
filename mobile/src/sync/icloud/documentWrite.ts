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

/** Whether the document that the checkpoint's fingerprint relies on is gone or unreadable. */
function isDocumentMissing(context: TripContext): boolean {
  const { directory, checkpoint } = context;
  return checkpoint.documents[directory.ownDocumentPath]
    ? !directory.ownDocument
    : directory.documents.every(file => getSkipReason(context, file) !== null);
}
