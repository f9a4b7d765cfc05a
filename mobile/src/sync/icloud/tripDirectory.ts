import type { CloudFile } from '../../services/cloudStore';

const TRIP_FILE_PATH = /^trips\/([\w-]{36})\/[^/]+\.(?:json|jpg)$/;

/** The listed files of one trip. */
export interface TripDirectory {
  /** One document per device that has written the trip, with `ownDocument` first. */
  documents: CloudFile[];
  ownDocument: CloudFile | undefined;
  ownDocumentPath: string;
  images: CloudFile[];
}

export function getCloudPath(tripId: string, fileName: string): string {
  return `trips/${tripId}/${fileName}`;
}

/** Groups `files` by trip ID, leaving out the paths that belong to no trip. */
export function groupFilesByTrip(files: CloudFile[]): Map<string, CloudFile[]> {
  const filesByTrip = new Map<string, CloudFile[]>();
  for (const file of files) {
    const tripId = TRIP_FILE_PATH.exec(file.path)?.[1];
    if (tripId) {
      const tripFiles = filesByTrip.get(tripId) ?? [];
      tripFiles.push(file);
      filesByTrip.set(tripId, tripFiles);
    }
  }
  return filesByTrip;
}

export function buildTripDirectory(
  tripFiles: CloudFile[],
  { tripId, deviceId }: { tripId: string; deviceId: string },
): TripDirectory {
  const ownDocumentPath = getCloudPath(tripId, `${deviceId}.json`);
  const ownDocument = tripFiles.find(file => file.path === ownDocumentPath);
  const otherDocuments = tripFiles.filter(
    file => file !== ownDocument && file.path.endsWith('.json'),
  );
  return {
    documents: ownDocument ? [ownDocument, ...otherDocuments] : otherDocuments,
    ownDocument,
    ownDocumentPath,
    images: tripFiles.filter(file => file.path.endsWith('.jpg')),
  };
}
