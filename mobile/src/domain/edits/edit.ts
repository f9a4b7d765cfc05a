import { assertBlockCount, assertDayCount } from '../limits';
import { enqueueRecords } from '../syncState';
import {
  applyChanges,
  listRecordIds,
  type RecordChanges,
  type TripDocument,
} from '../tripDocument';

export interface EditContext {
  now: Date;
  deviceId: string;
  createId: () => string;
}

/**
 * A user's edit. It returns only the records that it changes, so an edit of a record that no
 * longer exists returns nothing.
 */
export type TripEdit = (document: TripDocument, context: EditContext) => RecordChanges;

/**
 * Applies the `changes` of an edit, and queues them for upload if the trip is shared.
 *
 * @throws LimitError if `changes` add days or blocks beyond the trip's limits.
 */
export function commitChanges(document: TripDocument, changes: RecordChanges): TripDocument {
  const recordIds = listRecordIds(changes);
  if (recordIds.length === 0) {
    return document;
  }
  const edited = applyChanges(document, changes);
  if (edited.days.length > document.days.length) {
    assertDayCount(edited.days.length);
  }
  if (edited.blocks.length > document.blocks.length) {
    assertBlockCount(edited.blocks.length);
  }
  return edited.trip.isShared ? enqueueRecords(edited, recordIds) : edited;
}
