import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import {
  type ChecklistItemDraft,
  checklistItemSchema,
  payloadSchemas,
} from '../../../domain/payloads';
import { buildOptionalTextSchema } from '../formSchemas';

const itemSchema = z.object({
  id: z.string().optional(),
  text: z.string().trim().pipe(checklistItemSchema.shape.text),
  done: z.boolean(),
});

/** Blank items are left out of the saved checklist. */
export const checklistFormSchema = z
  .object({
    title: buildOptionalTextSchema(payloadSchemas.checklist.shape.title),
    items: z.array(itemSchema).overwrite(items => items.filter(item => item.text !== '')),
  })
  .refine(({ title, items }) => title !== null || items.length > 0, {
    path: ['title'],
    error: 'Add a title or an item',
  });

export type ChecklistForm = UseFormReturn<
  z.input<typeof checklistFormSchema>,
  unknown,
  z.output<typeof checklistFormSchema>
>;

export const BLANK_ITEM: ChecklistItemDraft = { text: '', done: false };
