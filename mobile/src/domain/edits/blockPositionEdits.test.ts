import { applyEdit, buildBlock, buildDay, buildDocument, CREATED_AT } from '../../../test/builders';
import { listBlocks } from '../ordering';
import { findBlock } from '../tripDocument';
import {
  moveBlocks,
  reorderBlocks,
  restoreBlockPosition,
  setBlockPinned,
} from './blockPositionEdits';

const day = buildDay();
const otherDay = buildDay();
const text = buildBlock('text', { dayId: day.id, sortIndex: 1000, pinned: true });
const time = buildBlock('time', { dayId: day.id, sortIndex: 1500 });
const link = buildBlock('link', { dayId: day.id, sortIndex: 2000 });
const phone = buildBlock('phone', { dayId: null });
const document = buildDocument({ days: [day, otherDay], blocks: [text, time, link, phone] });

describe('reorderBlocks', () => {
  const reordered = applyEdit(document, reorderBlocks(day.id, [link.id, text.id, time.id]));

  it('rewrites sortIndex in steps of 1000', () => {
    expect(listBlocks(reordered, day.id)).toMatchObject([
      { kind: 'link', sortIndex: 1000 },
      { kind: 'text', sortIndex: 2000 },
      { kind: 'time', sortIndex: 3000 },
    ]);
  });

  it('does not count as a write of the content', () => {
    expect(findBlock(reordered, link.id).updatedAt).toBe(CREATED_AT);
  });

  it('keeps a block that arrived during the drag', () => {
    const edited = applyEdit(document, reorderBlocks(day.id, [link.id, text.id]));

    expect(listBlocks(edited, day.id).map(block => block.kind)).toEqual(['link', 'text', 'time']);
  });
});

describe('moveBlocks', () => {
  it('keeps the pin on a move to another day', () => {
    const edited = applyEdit(document, moveBlocks([text.id], otherDay.id));

    expect(listBlocks(edited, otherDay.id)).toMatchObject([{ id: text.id, pinned: true }]);
  });

  it('appends the block, unpinned, to Trip Info', () => {
    const edited = applyEdit(document, moveBlocks([text.id], null));

    expect(listBlocks(edited, null)).toMatchObject([
      { id: phone.id },
      { id: text.id, pinned: false },
    ]);
  });
});

describe('restoreBlockPosition', () => {
  it('undoes a move', () => {
    const moved = applyEdit(document, moveBlocks([text.id], null));

    const restored = applyEdit(moved, restoreBlockPosition(text));

    expect(listBlocks(restored, day.id)[0]).toMatchObject({ id: text.id, pinned: true });
  });
});

describe('setBlockPinned', () => {
  it("pins a day's block", () => {
    expect(findBlock(applyEdit(document, setBlockPinned(time.id, true)), time.id).pinned).toBe(
      true,
    );
  });

  it('does not pin a Trip Info block', () => {
    expect(applyEdit(document, setBlockPinned(phone.id, true))).toBe(document);
  });
});
