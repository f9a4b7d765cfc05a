import type { z } from 'zod';

import { type DocumentParseResult, parseDocument } from '../../domain/documentParsing';
import { type TripDocument, tripDocumentSchema } from '../../domain/tripDocument';

const cloudDocumentSchema = tripDocumentSchema.omit({ sync: true });

/** A private trip as it is stored in iCloud. */
export type CloudDocument = z.infer<typeof cloudDocumentSchema>;

export function serializeCloudDocument({ sync, ...cloudDocument }: TripDocument): string {
  return JSON.stringify(cloudDocument);
}

/** A document of a shared trip, or with records of a trip other than `tripId`, is damaged. */
export function parseCloudDocument(
  text: string,
  tripId: string,
): DocumentParseResult<CloudDocument> {
  return parseDocument(
    text,
    cloudDocumentSchema.refine(
      ({ trip, days, blocks }) =>
        trip.id === tripId &&
        !trip.isShared &&
        [...days, ...blocks].every(record => record.tripId === tripId),
    ),
  );
}
