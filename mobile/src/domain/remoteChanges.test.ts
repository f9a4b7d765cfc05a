import { applyEdit, buildBlock, buildDocument, DEVICE_ID } from '../../test/builders';
import { deleteBlock, setBlockContent } from './edits/blockEdits';
import { mergeRemoteChanges } from './remoteChanges';

const block = buildBlock('text');
const original = buildDocument({ trip: { isShared: true }, blocks: [block] });
const otherDevice = { deviceId: 'other-device', now: new Date('2027-05-03T09:00:00.000Z') };

function editText(body, context = {}) {
  return applyEdit(original, setBlockContent(block, { kind: 'text', payload: { body } }), context);
}

function pullChanges(document, remote) {
  return mergeRemoteChanges(document, remote, { source: 'server', deviceId: DEVICE_ID });
}

describe('mergeRemoteChanges', () => {
  it('returns the same document when nothing differs', () => {
    expect(pullChanges(original, JSON.parse(JSON.stringify(original)))).toBe(original);
  });

  it('stores no conflict for an edit that descends from the local version', () => {
    expect(pullChanges(original, editText('Theirs', otherDevice)).sync.conflicts).toEqual([]);
  });

  it('stores the local version that loses to a concurrent edit', () => {
    const local = editText('Mine');

    expect(pullChanges(local, editText('Theirs', otherDevice)).sync.conflicts).toEqual(
      local.blocks,
    );
  });

  it('stores the local version that loses to a concurrent deletion', () => {
    const local = editText('Mine');
    const remote = applyEdit(original, deleteBlock(block.id), otherDevice);

    expect(pullChanges(local, remote).sync.conflicts).toEqual(local.blocks);
  });

  it('stores no conflict when both devices wrote the same text', () => {
    expect(pullChanges(editText('Same'), editText('Same', otherDevice)).sync.conflicts).toEqual([]);
  });

  it('keeps a record with a conflict in the queue', () => {
    expect(pullChanges(editText('Mine'), editText('Theirs', otherDevice)).sync.queue).toEqual([
      block.id,
    ]);
  });

  it('keeps a pending edit over an older remote version', () => {
    const local = editText('Mine');

    expect(pullChanges(local, original).blocks).toEqual(local.blocks);
  });

  it('does not bring back a deleted block', () => {
    const local = applyEdit(original, deleteBlock(block.id));

    expect(pullChanges(local, editText('Theirs', otherDevice)).blocks).toEqual([]);
  });

  it.each([
    ['keeps', '/media/first.jpg', 'photo.jpg'],
    ['drops', '/media/second.jpg', null],
  ])('%s localUri when remotePath becomes %s', (_verb, remotePath, expectedLocalUri) => {
    const image = buildBlock('image', { payload: { remotePath: '/media/first.jpg' } });
    const remoteImage = buildBlock('image', {
      id: image.id,
      payload: { localUri: null, remotePath, caption: 'View' },
    });

    const merged = pullChanges(buildDocument({ blocks: [image] }), { blocks: [remoteImage] });

    expect(merged.blocks[0].payload).toMatchObject({ localUri: expectedLocalUri, caption: 'View' });
  });
});
