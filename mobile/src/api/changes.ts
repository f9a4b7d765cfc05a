import { z } from 'zod';

import {
  blockSchema,
  daySchema,
  memberSchema,
  tombstoneSchema,
  tripSchema,
} from '../domain/records';
import type { ApiClient, Schemas } from './apiClient';
import { ApiError } from './apiError';

export type Change = Schemas['ChangeRequest'];
export type ChangeResult = Schemas['ChangeResult'];

const pulledChangesSchema = z.object({
  revision: z.int(),
  trip: tripSchema.nullable(),
  members: z.array(memberSchema).nullable(),
  days: z.array(daySchema),
  blocks: z.array(blockSchema),
  tombstones: z.array(tombstoneSchema),
});

export type PulledChanges = z.infer<typeof pulledChangesSchema>;

/** Fetches the records that changed after revision `since`, validated because they get stored. */
export async function pullChanges(
  client: ApiClient,
  tripId: string,
  since: number,
): Promise<PulledChanges> {
  const body = await client.sendRequest<Schemas['PullResponse']>({
    url: `/trips/${tripId}/changes`,
    params: { since },
  });
  const result = pulledChangesSchema.safeDecode(body);
  if (!result.success) {
    throw new ApiError('foreign', `Invalid changes of tripId ${tripId}: ${result.error.message}`);
  }
  return result.data;
}

/** Resolves to one result for each of `changes`. Repeating the call is harmless. */
export async function pushChanges(
  client: ApiClient,
  tripId: string,
  changes: Change[],
): Promise<ChangeResult[]> {
  const data: Schemas['PushRequest'] = { changes };
  const { results } = await client.sendRequest<Schemas['PushResponse']>({
    method: 'POST',
    url: `/trips/${tripId}/changes`,
    data,
  });
  return results;
}
