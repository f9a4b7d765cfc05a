import { z } from 'zod';

import { FORMAT_VERSION } from './tripDocument';

export type UnreadableReason = 'damaged' | 'newerFormat';

export type DocumentParseResult<Document> =
  { isReadable: true; document: Document } | { isReadable: false; reason: UnreadableReason };

const newerFormatSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

/** Parses the JSON `text` of a trip document from the device or from iCloud against `schema`. */
export function parseDocument<Document>(
  text: string,
  schema: z.ZodType<Document>,
): DocumentParseResult<Document> {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return { isReadable: false, reason: 'damaged' };
  }
  const result = schema.safeParse(value);
  if (result.success) {
    return { isReadable: true, document: result.data };
  }
  const isNewerFormat = newerFormatSchema.safeParse(value).success;
  return { isReadable: false, reason: isNewerFormat ? 'newerFormat' : 'damaged' };
}
