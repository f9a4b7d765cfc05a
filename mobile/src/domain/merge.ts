import stringify from 'fast-json-stable-stringify';

import type { ChecklistItem } from './payloads';
import type { Block, Day, Tombstone, Trip } from './records';
import { compareTimestamps, type Timestamp } from './timestamps';
import { indexById } from './tripDocument';

/** Where a remote version comes from, which decides ties. */
export type MergeSource = 'server' | 'icloud';

const BLOCK_CONTENT_KEYS: (keyof Block)[] = [
  'kind',
  'payload',
  'updatedBy',
  'deviceId',
  'versionVector',
];

export interface Versions<Item> {
  local: Item;
  remote: Item;
  source: MergeSource;
}

/**
 * Returns one field group, `timestampKey` and `valueKeys`, from the version with the later
 * timestamp. On a tie the server wins; between iCloud documents, the greater serialized value.
 */
function pickLaterGroup<
  Item extends Record<TimestampKey, Timestamp>,
  TimestampKey extends keyof Item,
>(
  { local, remote, source }: Versions<Item>,
  timestampKey: TimestampKey,
  valueKeys: (keyof Item)[],
): Partial<Item> {
  const localGroup = pickFields(local, [timestampKey, ...valueKeys]);
  const remoteGroup = pickFields(remote, [timestampKey, ...valueKeys]);
  const order = compareTimestamps(local[timestampKey], remote[timestampKey]);
  if (order === 0 && source === 'icloud') {
    return stringify(localGroup) > stringify(remoteGroup) ? localGroup : remoteGroup;
  }
  return order > 0 ? localGroup : remoteGroup;
}

function pickFields<Item>(item: Item, keys: (keyof Item)[]): Partial<Item> {
  const fields: Partial<Item> = {};
  for (const key of keys) {
    fields[key] = item[key];
  }
  return fields;
}

export function mergeTrip(versions: Versions<Trip>): Trip {
  return {
    ...versions.local,
    ...pickLaterGroup(versions, 'updatedAt', ['title', 'coverEmoji']),
    ...pickLaterGroup(versions, 'datesUpdatedAt', ['startDate', 'endDate']),
    ...pickLaterGroup(versions, 'deletionUpdatedAt', ['deletedAt']),
  };
}

export function mergeDay(versions: Versions<Day>): Day {
  return {
    ...versions.local,
    ...pickLaterGroup(versions, 'updatedAt', ['label']),
    ...pickLaterGroup(versions, 'positionUpdatedAt', ['date', 'sortIndex']),
  };
}

export function mergeTombstone(versions: Versions<Tombstone>): Tombstone {
  // The server keeps the first tombstone that it receives.
  if (versions.source === 'server') {
    return versions.remote;
  }
  return { ...versions.local, ...pickLaterGroup(versions, 'deletedAt', ['versionVector']) };
}

export function mergeBlock(versions: Versions<Block>): Block {
  // The assertion holds because `kind` and `payload` come from the same version.
  const block = {
    ...versions.local,
    ...pickLaterGroup(versions, 'updatedAt', BLOCK_CONTENT_KEYS),
    ...pickLaterGroup(versions, 'positionUpdatedAt', ['sortIndex']),
    ...pickLaterGroup(versions, 'dayIdUpdatedAt', ['dayId']),
    ...pickLaterGroup(versions, 'pinUpdatedAt', ['pinned']),
  } as Block;
  if (block.kind !== 'checklist') {
    return block;
  }
  return {
    ...block,
    payload: { ...block.payload, items: mergeChecks(block.payload.items, versions) },
  };
}

/** Gives each of the winning payload's `items` the later `done` value of the two versions. */
function mergeChecks(items: ChecklistItem[], versions: Versions<Block>): ChecklistItem[] {
  const localItems = indexChecklistItems(versions.local);
  const remoteItems = indexChecklistItems(versions.remote);
  return items.map(item => {
    const local = localItems.get(item.id) ?? item;
    const remote = remoteItems.get(item.id) ?? item;
    const itemVersions = { local, remote, source: versions.source };
    return { ...item, ...pickLaterGroup(itemVersions, 'doneUpdatedAt', ['done']) };
  });
}

export function indexChecklistItems(block: Block | undefined): Map<string, ChecklistItem> {
  return indexById(block?.kind === 'checklist' ? block.payload.items : []);
}
