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
