import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { GeoPoint } from '../../../domain/geo';
import { type Payload, payloadSchemas } from '../../../domain/payloads';
import { buildOptionalTextSchema } from '../formSchemas';

const fields = payloadSchemas.location.shape;

/** Accepts a decimal comma, a typographic minus and a degree sign. Blank text gives `NaN`. */
function parseDegrees(text: string): number {
  const digits = text.replace(',', '.').replace(/[−–]/, '-').replace('°', '').trim();
  return digits === '' ? NaN : Number(digits);
}

const pointSchema = z.object({
  lat: z.string().transform(parseDegrees).pipe(fields.lat),
  lng: z.string().transform(parseDegrees).pipe(fields.lng),
});

export const locationFormSchema = pointSchema.extend({
  name: buildOptionalTextSchema(fields.name.nullable()),
  address: buildOptionalTextSchema(fields.address),
  note: buildOptionalTextSchema(fields.note),
});

type LocationInput = z.input<typeof locationFormSchema>;
export type LocationValues = z.output<typeof locationFormSchema>;
export type LocationForm = UseFormReturn<LocationInput, unknown, LocationValues>;

export function toLocationInput(payload?: Payload<'location'>): LocationInput {
  return {
    lat: String(payload?.lat ?? ''),
    lng: String(payload?.lng ?? ''),
    name: payload?.name ?? '',
    address: payload?.address ?? '',
    note: payload?.note ?? '',
  };
}

/** Returns `undefined` unless both coordinates are valid. */
export function parsePoint(input: { lat: string; lng: string }): GeoPoint | undefined {
  return pointSchema.safeParse(input).data;
}
