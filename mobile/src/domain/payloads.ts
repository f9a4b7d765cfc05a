import { z } from 'zod';

import { MAX_CHECKLIST_ITEM_COUNT, MAX_LENGTH } from './limits';
import { isPhoneNumber } from './phoneNumbers';
import { buildTextSchema } from './text';
import { timestampSchema } from './timestamps';

export const BLOCK_KINDS = [
  'text',
  'checklist',
  'location',
  'link',
  'time',
  'phone',
  'image',
] as const;

export type BlockKind = (typeof BLOCK_KINDS)[number];

export const ITEM_COUNT_MESSAGE = `A checklist holds up to ${MAX_CHECKLIST_ITEM_COUNT} items`;

const clockTimeSchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

function buildDegreesSchema(fieldName: string, limit: number): z.ZodNumber {
  const message = `${fieldName} must be between -${limit} and ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const checklistItemSchema = z.object({
  id: z.guid(),
  text: buildTextSchema(MAX_LENGTH.checklistItem),
  done: z.boolean(),
  doneUpdatedAt: timestampSchema,
});

/** The rules of each kind's payload, with messages that are written for the user. */
export const payloadSchemas = {
  text: z.object({ body: buildTextSchema(MAX_LENGTH.textBody) }),
  checklist: z.object({
    title: buildTextSchema(MAX_LENGTH.checklistTitle).nullable(),
    items: z.array(checklistItemSchema).max(MAX_CHECKLIST_ITEM_COUNT, ITEM_COUNT_MESSAGE),
  }),
  location: z.object({
    name: buildTextSchema(MAX_LENGTH.locationName).min(1, 'Give this place a name'),
    lat: buildDegreesSchema('Latitude', 90),
    lng: buildDegreesSchema('Longitude', 180),
    address: buildTextSchema(MAX_LENGTH.locationAddress).nullable(),
    note: buildTextSchema(MAX_LENGTH.locationNote).nullable(),
  }),
  link: z.object({
    url: buildTextSchema(MAX_LENGTH.linkUrl).regex(
      /^https?:\/\/[^ \t\r\n]+$/i,
      'Use an http or https address',
    ),
    title: buildTextSchema(MAX_LENGTH.linkTitle).nullable(),
  }),
  time: z
    .object({
      start: clockTimeSchema,
      end: clockTimeSchema.nullable(),
      text: buildTextSchema(MAX_LENGTH.timeText),
    })
    .refine(({ start, end }) => end === null || end > start, {
      path: ['end'],
      error: 'End must be after start',
    }),
  phone: z.object({
    number: z.string().refine(isPhoneNumber, 'Use 4 to 20 digits, with only spaces, +, -, ( and )'),
    label: buildTextSchema(MAX_LENGTH.phoneLabel).nullable(),
  }),
  image: z.object({
    /** A file name in the image directory, whose absolute path changes with app updates. */
    localUri: z
      .string()
      .regex(/^[\w-]+\.jpg$/)
      .nullable()
      .default(null),
    remotePath: z.string().nullable(),
    width: z.int().positive(),
    height: z.int().positive(),
    caption: buildTextSchema(MAX_LENGTH.imageCaption).nullable(),
  }),
} satisfies Record<BlockKind, z.ZodType>;

export type Payload<Kind extends BlockKind> = z.infer<(typeof payloadSchemas)[Kind]>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

/** A kind with its payload. */
export type BlockContent = {
  [Kind in BlockKind]: { kind: Kind; payload: Payload<Kind> };
}[BlockKind];

/** A checklist item as an editor submits it. A new item has no `id`. */
export interface ChecklistItemDraft {
  id?: string;
  text: string;
  done: boolean;
}

/** Content as an editor submits it, before checklist items get their IDs and timestamps. */
export type BlockDraft =
  | Exclude<BlockContent, { kind: 'checklist' }>
  | { kind: 'checklist'; payload: { title: string | null; items: ChecklistItemDraft[] } };
