import {
  applyEdit,
  buildBlock,
  buildChecklistItem,
  buildDay,
  buildDocument,
  DEVICE_ID,
  NOW,
} from '../../../test/builders';
import { listBlocks, listPinnedBlocks } from '../ordering';
import {
  addBlock,
  deleteBlock,
  duplicateBlock,
  restoreBlockAsCopy,
  setBlockContent,
} from './blockEdits';
import { setItemsDone } from './checklistEdits';

const day = buildDay();
const items = [buildChecklistItem({ done: true }), buildChecklistItem({ text: 'Water' })];
const checklist = buildBlock('checklist', { dayId: day.id, pinned: true, payload: { items } });
const note = buildBlock('text', { dayId: day.id, sortIndex: 2000 });
const document = buildDocument({ days: [day], blocks: [checklist, note] });
const textDraft = { kind: 'text', payload: { body: 'Bring cash' } };

describe('addBlock', () => {
  it('appends the block to its day', () => {
    expect(listBlocks(applyEdit(document, addBlock(day.id, textDraft)), day.id)[2]).toMatchObject(
      textDraft,
    );
  });

  it('queues the block of a shared trip', () => {
    const edited = applyEdit(
      buildDocument({ trip: { isShared: true } }),
      addBlock(null, textDraft),
    );

    expect(edited.sync.queue).toEqual([edited.blocks[0].id]);
  });

  it('queues nothing for a private trip', () => {
    expect(applyEdit(document, addBlock(null, textDraft)).sync.queue).toEqual([]);
  });

  it('refuses block 5,001', () => {
    const fullTrip = buildDocument({
      blocks: Array.from({ length: 5000 }, () => buildBlock('text')),
    });

    expect(() => applyEdit(fullTrip, addBlock(null, textDraft))).toThrow(
      'A trip can hold up to 5,000 blocks',
    );
  });
});

describe('setBlockContent', () => {
  it('writes nothing for unchanged content', () => {
    expect(applyEdit(document, setBlockContent(checklist, checklist))).toBe(document);
  });

  it('stamps later than a version from a clock that is a year ahead', () => {
    const futureNote = { ...note, updatedAt: '2028-05-02T09:00:00.000Z' };

    const edited = applyEdit(
      buildDocument({ blocks: [futureNote] }),
      setBlockContent(futureNote, textDraft),
    );

    expect(edited.blocks[0].updatedAt).toBe('2028-05-02T09:00:00.001Z');
  });

  it('descends from the opened version, not from one that arrived meanwhile', () => {
    const remoteNote = { ...note, versionVector: { ...note.versionVector, 'other-device': NOW } };

    const edited = applyEdit(
      buildDocument({ blocks: [remoteNote] }),
      setBlockContent(note, textDraft),
    );

    expect(edited.blocks[0].versionVector).toEqual({ [DEVICE_ID]: NOW });
  });

  it('keeps a check that was made while the editor was open', () => {
    const checked = applyEdit(document, setItemsDone(checklist.id, [items[1].id], true));

    const edited = applyEdit(
      checked,
      setBlockContent(checklist, { kind: 'checklist', payload: { title: 'Beach bag', items } }),
    );

    expect(edited.blocks[0].payload).toMatchObject({
      title: 'Beach bag',
      items: [{ done: true }, { done: true }],
    });
  });
});

describe('setItemsDone', () => {
  it("leaves the block's updatedAt unchanged", () => {
    const edited = applyEdit(document, setItemsDone(checklist.id, [items[1].id], true));

    expect(edited.blocks[0].updatedAt).toBe(checklist.updatedAt);
  });
});

describe('duplicateBlock', () => {
  const [, copy] = listBlocks(applyEdit(document, duplicateBlock(checklist.id)), day.id);

  it('inserts the copy directly below, with the same item states', () => {
    expect(copy.payload).toMatchObject({ items: [{ done: true }, { done: false }] });
  });

  it('does not pin the copy', () => {
    expect(copy.pinned).toBe(false);
  });

  it('gives checklist items new IDs', () => {
    expect(copy.payload.items.map(item => item.id)).not.toContain(items[0].id);
  });

  it('renumbers the day when no index is free below the original', () => {
    const crowded = buildDocument({
      days: [day],
      blocks: [checklist, { ...note, sortIndex: 1001 }],
    });

    expect(listBlocks(applyEdit(crowded, duplicateBlock(checklist.id)), day.id)).toMatchObject([
      { id: checklist.id, sortIndex: 1000 },
      { kind: 'checklist', sortIndex: 2000 },
      { id: note.id, sortIndex: 3000 },
    ]);
  });
});

describe('deleteBlock', () => {
  it('removes a pinned block from Trip Info', () => {
    expect(listPinnedBlocks(applyEdit(document, deleteBlock(checklist.id)))).toEqual([]);
  });

  it("leaves a tombstone with the block's version vector", () => {
    expect(applyEdit(document, deleteBlock(note.id)).tombstones).toEqual([
      { id: note.id, deletedAt: NOW, versionVector: note.versionVector },
    ]);
  });
});

describe('restoreBlockAsCopy', () => {
  const deleted = applyEdit(document, deleteBlock(checklist.id));
  const [copy] = listBlocks(applyEdit(deleted, restoreBlockAsCopy(checklist)), day.id);

  it('restores a deleted block at its former position, with its pin', () => {
    expect(copy).toMatchObject({ kind: 'checklist', pinned: true });
  });

  it('gives the restored block a new ID', () => {
    expect(copy.id).not.toBe(checklist.id);
  });
});
