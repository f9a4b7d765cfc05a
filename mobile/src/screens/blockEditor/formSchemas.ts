import { z } from 'zod';

/** Builds the schema of an optional input: its text is trimmed, and blank text becomes `null`. */
export function buildOptionalTextSchema(
  payloadFieldSchema: z.ZodNullable<z.ZodString>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(payloadFieldSchema);
}

/** Text that `normalizeText` rejects becomes empty, which `payloadFieldSchema` then refuses. */
export function buildNormalizedTextSchema(
  normalizeText: (text: string) => string | null,
  payloadFieldSchema: z.ZodString,
): z.ZodType<string, string> {
  return z
    .string()
    .transform(text => normalizeText(text) ?? '')
    .pipe(payloadFieldSchema);
}
