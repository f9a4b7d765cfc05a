import type { CloudFile } from '../../services/cloudStore';
import { getSkipReason } from './documentReads';
import type { TripContext } from './syncContext';

/**
 * Deletes `documents`, except those in a newer format, whose content is unknown. The trip's last
 * document takes the images with it.
 */
export async function deleteDocuments(context: TripContext, documents: CloudFile[]): Promise<void> {
  const { cloudStore, directory } = context;
  const obsoleteDocuments = documents.filter(
    file => getSkipReason(context, file) !== 'newerFormat',
  );
  const hasOtherDocuments = obsoleteDocuments.length < directory.documents.length;
  for (const file of [...obsoleteDocuments, ...(hasOtherDocuments ? [] : directory.images)]) {
    await cloudStore.deleteFile(file.path);
  }
}
