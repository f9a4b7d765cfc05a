import { randomUUID } from 'node:crypto';

import { commitChanges, type EditContext, type TripEdit } from '../src/domain/edits/edit';
import type { BlockKind, ChecklistItem, Payload } from '../src/domain/payloads';
import type { BlockOfKind, Day, Trip } from '../src/domain/records';
import { createTripDocument, type TripDocument } from '../src/domain/tripDocument';

export const TRIP_ID = '00000000-0000-4000-8000-000000000001';
export const DEVICE_ID = 'this-device';
/** Every timestamp of a built record. */
export const CREATED_AT = '2027-05-01T09:00:00.000Z';
/** The time of an edit, and of the fake services' clock. */
export const NOW = '2027-05-02T09:00:00.000Z';

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: TRIP_ID,
    title: 'Lisbon',
    coverEmoji: null,
    startDate: null,
    endDate: null,
    ownerId: null,
    isShared: false,
    deletedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    datesUpdatedAt: CREATED_AT,
    deletionUpdatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildDay(fields: Partial<Day> = {}): Day {
  return {
    id: randomUUID(),
    tripId: TRIP_ID,
    label: '',
    date: null,
    sortIndex: 1000,
    updatedAt: CREATED_AT,
    positionUpdatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildChecklistItem(fields: Partial<ChecklistItem> = {}): ChecklistItem {
  return { id: randomUUID(), text: 'Tickets', done: false, doneUpdatedAt: CREATED_AT, ...fields };
}

const DEFAULT_PAYLOADS: { [Kind in BlockKind]: Payload<Kind> } = {
  text: { body: 'Skip the queue' },
  checklist: { title: 'Day bag', items: [] },
  location: { name: 'Belém Tower', lat: 38.6916, lng: -9.216, address: null, note: null },
  link: { url: 'https://example.com', title: null },
  time: { start: '09:00', end: null, text: 'Tram to the castle' },
  phone: { number: '+351 210 000 000', label: null },
  image: { localUri: 'photo.jpg', remotePath: null, width: 600, height: 400, caption: null },
};

type BlockFields<Kind extends BlockKind> = Partial<Omit<BlockOfKind<Kind>, 'payload'>> & {
  payload?: Partial<Payload<Kind>>;
};

export function buildBlock<Kind extends BlockKind>(kind: Kind, fields: BlockFields<Kind> = {}) {
  return {
    id: randomUUID(),
    tripId: TRIP_ID,
    dayId: null,
    kind,
    sortIndex: 1000,
    pinned: false,
    updatedBy: null,
    deviceId: DEVICE_ID,
    versionVector: { [DEVICE_ID]: CREATED_AT },
    updatedAt: CREATED_AT,
    positionUpdatedAt: CREATED_AT,
    dayIdUpdatedAt: CREATED_AT,
    pinUpdatedAt: CREATED_AT,
    ...fields,
    payload: { ...DEFAULT_PAYLOADS[kind], ...fields.payload },
  } as BlockOfKind<Kind>;
}

interface DocumentFields extends Partial<Omit<TripDocument, 'trip' | 'sync'>> {
  trip?: Partial<Trip>;
  sync?: Partial<TripDocument['sync']>;
}

export function buildDocument({ trip, sync, ...records }: DocumentFields = {}): TripDocument {
  const document = createTripDocument(buildTrip(trip));
  return { ...document, ...records, sync: { ...document.sync, ...sync } };
}

export function buildEditContext(fields: Partial<EditContext> = {}): EditContext {
  return { now: new Date(NOW), deviceId: DEVICE_ID, createId: randomUUID, ...fields };
}

export function applyEdit(document: TripDocument, edit: TripEdit, context?: Partial<EditContext>) {
  return commitChanges(document, edit(document, buildEditContext(context)));
}
