import { z } from 'zod';

import { countDaysInRange } from '../../domain/dates';
import { MAX_DAY_COUNT } from '../../domain/limits';
import { daySchema, tripSchema } from '../../domain/records';
import { INVISIBLE_CHARACTERS } from '../../domain/text';

/** Pasted text can hold line breaks and invisible marks. */
const singleLineSchema = z
  .string()
  .overwrite(text => text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim());

export const titleSchema = singleLineSchema.pipe(tripSchema.shape.title);

export const dayLabelSchema = singleLineSchema.pipe(daySchema.shape.label);

export const dateRangeSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .refine(range => range.endDate >= range.startDate, 'End date must be on or after start date')
  .refine(
    range => countDaysInRange(range) <= MAX_DAY_COUNT,
    `A trip can have up to ${MAX_DAY_COUNT} days`,
  )
  .nullable();
