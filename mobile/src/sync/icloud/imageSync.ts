import { listImageFileNames } from '../../domain/images';
import type { TripDocument } from '../../domain/tripDocument';
import type { CloudFile } from '../../services/cloudStore';
import { combineStatuses, type TripStatus } from './cloudStatus';
import type { TripContext } from './syncContext';
import { getCloudPath } from './tripDirectory';

/** Makes the device and iCloud each hold the images of the private trip `document`. */
export async function syncImages(
  context: TripContext,
  document: TripDocument,
): Promise<TripStatus> {
  const fileNames = new Set(listImageFileNames(document));
  await deleteUnreferencedImages(context, fileNames);
  return combineStatuses([
    await uploadImages(context, fileNames),
    await downloadImages(context, document),
  ]);
}

/** Copies to the device the listed images that `document` refers to and the device lacks. */
export async function downloadImages(
  context: TripContext,
  document: TripDocument,
): Promise<TripStatus> {
  const { cloudStore, imageStore } = context;
  let status: TripStatus = 'upToDate';
  for (const fileName of listImageFileNames(document)) {
    const file = imageStore.getUri(fileName) ? undefined : findImage(context, fileName);
    if (file?.isDownloaded) {
      await imageStore.writeBytes(fileName, await cloudStore.readBytes(file.path));
    } else if (file) {
      await cloudStore.startDownload(file.path);
      status = 'syncing';
    }
  }
  return status;
}

async function uploadImages(context: TripContext, fileNames: Set<string>): Promise<TripStatus> {
  const { cloudStore, imageStore, tripId } = context;
  let status: TripStatus = 'upToDate';
  for (const fileName of fileNames) {
    if (imageStore.getUri(fileName) && !findImage(context, fileName)) {
      const bytes = await imageStore.readBytes(fileName);
      await context.assertSameAccount();
      await cloudStore.writeBytes(getCloudPath(tripId, fileName), bytes);
      status = 'syncing';
    }
  }
  return status;
}

/**
 * Deletes only the images that the trip used to refer to: an unknown image may have arrived ahead
 * of its document. A device that still needs a deleted image uploads it again.
 */
async function deleteUnreferencedImages(
  context: TripContext,
  referencedNames: Set<string>,
): Promise<void> {
  const { cloudStore, checkpoint, tripId } = context;
  for (const fileName of checkpoint.imageFileNames) {
    if (!referencedNames.has(fileName)) {
      await cloudStore.deleteFile(getCloudPath(tripId, fileName));
    }
  }
  checkpoint.imageFileNames = [...referencedNames];
}

function findImage({ directory, tripId }: TripContext, fileName: string): CloudFile | undefined {
  const path = getCloudPath(tripId, fileName);
  return directory.images.find(file => file.path === path);
}
