import { z } from 'zod';

import type { DateRange } from './dates';
import { MAX_LENGTH } from './limits';
import { type BlockKind, payloadSchemas } from './payloads';
import { buildTextSchema } from './text';
import { timestampSchema } from './timestamps';

export const tripSchema = z.object({
  id: z.guid(),
  title: buildTextSchema(MAX_LENGTH.tripTitle).min(1, 'Give your trip a title'),
  coverEmoji: buildTextSchema(MAX_LENGTH.coverEmoji).nullable(),
  updatedAt: timestampSchema,
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  datesUpdatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  deletionUpdatedAt: timestampSchema,
  ownerId: z.string().nullable(),
  isShared: z.boolean(),
  createdAt: timestampSchema,
});

export const daySchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  label: buildTextSchema(MAX_LENGTH.dayLabel),
  updatedAt: timestampSchema,
  date: z.iso.date().nullable(),
  sortIndex: z.int(),
  positionUpdatedAt: timestampSchema,
});

/** Maps a device ID to the `updatedAt` of its latest edit that a block's content descends from. */
const versionVectorSchema = z.record(z.string(), timestampSchema);

const blockFieldsSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  updatedBy: z.string().nullable(),
  deviceId: z.string(),
  versionVector: versionVectorSchema,
  updatedAt: timestampSchema,
  /** `null` for a Trip Info block. */
  dayId: z.guid().nullable(),
  dayIdUpdatedAt: timestampSchema,
  sortIndex: z.int(),
  positionUpdatedAt: timestampSchema,
  pinned: z.boolean(),
  pinUpdatedAt: timestampSchema,
});

export const blockSchema = z.discriminatedUnion('kind', [
  blockFieldsSchema.extend({ kind: z.literal('text'), payload: payloadSchemas.text }),
  blockFieldsSchema.extend({ kind: z.literal('checklist'), payload: payloadSchemas.checklist }),
  blockFieldsSchema.extend({ kind: z.literal('location'), payload: payloadSchemas.location }),
  blockFieldsSchema.extend({ kind: z.literal('link'), payload: payloadSchemas.link }),
  blockFieldsSchema.extend({ kind: z.literal('time'), payload: payloadSchemas.time }),
  blockFieldsSchema.extend({ kind: z.literal('phone'), payload: payloadSchemas.phone }),
  blockFieldsSchema.extend({ kind: z.literal('image'), payload: payloadSchemas.image }),
]);

/** What remains of a deleted day or block. It is final: restoring makes a copy with a new ID. */
export const tombstoneSchema = z.object({
  id: z.guid(),
  deletedAt: timestampSchema,
  versionVector: versionVectorSchema,
});

export const memberSchema = z.object({
  tripId: z.guid(),
  userId: z.string(),
  role: z.enum(['owner', 'editor']),
  displayName: z.string(),
  joinedAt: timestampSchema,
});

export type Trip = z.infer<typeof tripSchema>;
export type Day = z.infer<typeof daySchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockOfKind<Kind extends BlockKind> = Extract<Block, { kind: Kind }>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Member = z.infer<typeof memberSchema>;

export function getTripDateRange({
  startDate,
  endDate,
}: Pick<Trip, 'startDate' | 'endDate'>): DateRange | null {
  return startDate === null ? null : { startDate, endDate: endDate ?? startDate };
}
