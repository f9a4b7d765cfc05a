import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { ApiClient } from '../../src/api/apiClient';
import { pullChanges, pushChanges } from '../../src/api/changes';
import { downloadImage, uploadImage } from '../../src/api/media';
import { BLOCK_KINDS, payloadSchemas } from '../../src/domain/payloads';
import type { Trip } from '../../src/domain/records';
import { indexById } from '../../src/domain/tripDocument';
import { toChange, type TripRecord } from '../../src/sync/server/pushBatch';
import { buildBlock, buildChecklistItem, buildDay, NOW } from '../../test/builders';
import { expectRefusal, test } from '../support/apiFixtures';
import { createJpeg } from '../support/images';

const UNUSUAL_CONTENTS = [
  [
    'a 1,500-character URL',
    'link',
    { url: 'https://example.com/?q='.padEnd(1500, 'a'), title: null },
  ],
  ['5,000 emoji', 'text', { body: '🚆'.repeat(5000) }],
  ['text typed with NUL and half a surrogate pair', 'text', { body: 'a\0b\uD83Dc' }],
  ['leading spaces and blank lines', 'text', { body: '  indented\n\n\nlast \n' }],
] as const;

function pushRecords({ client }: { client: ApiClient }, trip: Trip, records: TripRecord[]) {
  return pushChanges(client, trip.id, records.map(toChange));
}

export function defineChangeTests() {
  test('a day and every kind of block reach the other member', async ({ owner, editor, trip }) => {
    const day = buildDay({ tripId: trip.id, date: '2027-06-03' });
    const blocks = BLOCK_KINDS.map(kind => {
      const payload = kind === 'image' ? { localUri: null } : {};
      return buildBlock(kind, { tripId: trip.id, dayId: day.id, payload });
    });

    await pushRecords(owner, trip, [...blocks, day]);

    const changes = await pullChanges(editor.client, trip.id, 0);
    const expectedBlocks = blocks.map(block => ({ ...block, updatedBy: owner.id }));
    expect(changes.days).toEqual([day]);
    expect(indexById(changes.blocks)).toEqual(indexById(expectedBlocks));
  });

  for (const [name, kind, input] of UNUSUAL_CONTENTS) {
    test(`the server keeps what the app saves: ${name}`, async ({ owner, editor, trip }) => {
      const payload = payloadSchemas[kind].parse(input);

      await pushRecords(owner, trip, [buildBlock(kind, { tripId: trip.id, payload })]);

      expect((await pullChanges(editor.client, trip.id, 0)).blocks).toMatchObject([{ payload }]);
    });
  }

  test('a repeated batch leaves nothing new to pull', async ({ owner, trip }) => {
    const block = buildBlock('text', { tripId: trip.id });
    await pushRecords(owner, trip, [trip, block]);
    const { revision } = await pullChanges(owner.client, trip.id, 0);

    await pushRecords(owner, trip, [trip, block]);

    expect(await pullChanges(owner.client, trip.id, revision)).toEqual({
      revision,
      trip: null,
      members: null,
      days: [],
      blocks: [],
      tombstones: [],
    });
  });

  test('a cursor beyond the revision gets the lower revision', async ({ owner, trip }) => {
    expect((await pullChanges(owner.client, trip.id, 50)).revision).toBe(1);
  });

  test('content and position merge separately', async ({ owner, editor, trip }) => {
    const block = buildBlock('text', { tripId: trip.id });

    await pushRecords(owner, trip, [{ ...block, payload: { body: 'Edited' }, updatedAt: NOW }]);
    await pushRecords(editor, trip, [{ ...block, sortIndex: 3000, positionUpdatedAt: NOW }]);

    expect((await pullChanges(owner.client, trip.id, 0)).blocks).toMatchObject([
      { payload: { body: 'Edited' }, updatedBy: owner.id, sortIndex: 3000 },
    ]);
  });

  test('checks of different items both apply', async ({ owner, trip }) => {
    const [first, second] = [buildChecklistItem(), buildChecklistItem()];
    const check = { done: true, doneUpdatedAt: NOW };
    const fields = { id: randomUUID(), tripId: trip.id };

    for (const items of [
      [{ ...first, ...check }, second],
      [first, { ...second, ...check }],
    ]) {
      await pushRecords(owner, trip, [buildBlock('checklist', { ...fields, payload: { items } })]);
    }

    expect((await pullChanges(owner.client, trip.id, 0)).blocks).toMatchObject([
      { payload: { items: [check, check] } },
    ]);
  });

  test('the stored version wins a tie', async ({ owner, trip }) => {
    const day = buildDay({ tripId: trip.id, label: 'First' });

    await pushRecords(owner, trip, [day]);
    await pushRecords(owner, trip, [{ ...day, label: 'Second' }]);

    expect((await pullChanges(owner.client, trip.id, 0)).days).toEqual([day]);
  });

  test('the first tombstone replaces its record for good', async ({ owner, trip }) => {
    const block = buildBlock('text', { tripId: trip.id });
    const tombstone = { id: block.id, deletedAt: NOW, versionVector: block.versionVector };
    await pushRecords(owner, trip, [block]);
    await pushRecords(owner, trip, [tombstone]);

    const results = await pushRecords(owner, trip, [block, { ...tombstone, versionVector: {} }]);

    expect(results).toMatchObject([{ status: 404, code: 'record_deleted' }, { status: 200 }]);
    expect(await pullChanges(owner.client, trip.id, 0)).toMatchObject({
      blocks: [],
      tombstones: [tombstone],
    });
  });

  test('each change gets its own result', async ({ owner, trip }) => {
    const blocks = [
      buildBlock('link', { tripId: trip.id, payload: { url: 'ftp://x' } }),
      buildBlock('text', { tripId: randomUUID() }),
      buildBlock('text', { tripId: trip.id }),
    ];

    expect(await pushRecords(owner, trip, blocks)).toEqual([
      { id: blocks[0].id, status: 400, code: 'invalid_record', detail: expect.any(String) },
      { id: blocks[1].id, status: 403, code: 'wrong_trip', detail: expect.any(String) },
      { id: blocks[2].id, status: 200 },
    ]);
  });

  test('a member downloads the uploaded bytes', async ({ owner, editor, trip }) => {
    const bytes = new Uint8Array(await createJpeg(60, 40));
    const block = buildBlock('image', { tripId: trip.id });

    const remotePath = await uploadImage(owner.client, block, bytes.buffer);

    expect(new Uint8Array(await downloadImage(editor.client, remotePath))).toEqual(bytes);
  });

  test('a file that is not a JPEG is refused', async ({ owner, trip }) => {
    const block = buildBlock('image', { tripId: trip.id });

    await expectRefusal(uploadImage(owner.client, block, new ArrayBuffer(8)), 'invalid_image');
  });
}
