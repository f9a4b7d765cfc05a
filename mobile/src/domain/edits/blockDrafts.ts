import { indexChecklistItems } from '../merge';
import type { BlockContent, BlockDraft } from '../payloads';
import type { Block } from '../records';
import type { EditContext } from './edit';
import { stampItemDone } from './stamping';

/** Both are absent for a new block. */
interface EditedVersions {
  /** The version that the editor opened. */
  opened?: Block;
  /** The version in the trip now. */
  current?: Block;
}

/** Turns `draft` into content, keeping the checks that were made since the editor opened. */
export function resolveDraft(
  draft: BlockDraft,
  { opened, current }: EditedVersions,
  { now, createId }: EditContext,
): BlockContent {
  if (draft.kind !== 'checklist') {
    // A whole block is a valid draft, so its other fields have to be left behind.
    return { kind: draft.kind, payload: draft.payload } as BlockContent;
  }
  const openedItems = indexChecklistItems(opened);
  const currentItems = indexChecklistItems(current);
  const items = draft.payload.items.map(({ id = '', text, done }) => {
    const openedItem = openedItems.get(id);
    if (!openedItem) {
      return { id: createId(), text, done, doneUpdatedAt: now.toISOString() };
    }
    const item = { ...(currentItems.get(id) ?? openedItem), text };
    return done === openedItem.done ? item : stampItemDone(item, done, now);
  });
  return { kind: 'checklist', payload: { title: draft.payload.title, items } };
}
