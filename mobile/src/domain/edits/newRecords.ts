import type { DateRange } from '../dates';
import type { BlockDraft } from '../payloads';
import type { Block, Day, Tombstone, Trip } from '../records';
import { resolveDraft } from './blockDrafts';
import type { EditContext } from './edit';

export interface TripFields {
  title: string;
  coverEmoji: string | null;
  range: DateRange | null;
}

export function createTripRecord(
  { title, coverEmoji, range }: TripFields,
  { now, createId }: EditContext,
): Trip {
  const timestamp = now.toISOString();
  return {
    id: createId(),
    title,
    coverEmoji,
    updatedAt: timestamp,
    startDate: range?.startDate ?? null,
    endDate: range?.endDate ?? null,
    datesUpdatedAt: timestamp,
    deletedAt: null,
    deletionUpdatedAt: timestamp,
    ownerId: null,
    isShared: false,
    createdAt: timestamp,
  };
}

export function createDayRecord(
  { tripId, label, date, sortIndex }: Pick<Day, 'tripId' | 'label' | 'date' | 'sortIndex'>,
  { now, createId }: EditContext,
): Day {
  const timestamp = now.toISOString();
  return {
    id: createId(),
    tripId,
    label,
    updatedAt: timestamp,
    date,
    sortIndex,
    positionUpdatedAt: timestamp,
  };
}

/** Creates a block with the content of `draft`. Checklist items get new IDs. */
export function createBlockRecord(
  draft: BlockDraft,
  { tripId, dayId, sortIndex, pinned }: Pick<Block, 'tripId' | 'dayId' | 'sortIndex' | 'pinned'>,
  context: EditContext,
): Block {
  const timestamp = context.now.toISOString();
  return {
    id: context.createId(),
    tripId,
    ...resolveDraft(draft, {}, context),
    updatedBy: null,
    deviceId: context.deviceId,
    versionVector: { [context.deviceId]: timestamp },
    updatedAt: timestamp,
    dayId,
    dayIdUpdatedAt: timestamp,
    sortIndex,
    positionUpdatedAt: timestamp,
    pinned: pinned && dayId !== null,
    pinUpdatedAt: timestamp,
  };
}

export function createTombstone(record: Day | Block, now: Date): Tombstone {
  const versionVector = 'versionVector' in record ? record.versionVector : {};
  return { id: record.id, deletedAt: now.toISOString(), versionVector };
}
