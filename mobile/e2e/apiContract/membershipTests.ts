import { expect } from '@playwright/test';

import { pullChanges, pushChanges } from '../../src/api/changes';
import {
  acceptInvite,
  createInvite,
  listInvites,
  previewInvite,
  revokeInvite,
} from '../../src/api/invites';
import { openTripEvents } from '../../src/api/tripEvents';
import {
  createServerTrip,
  deleteMembership,
  eraseServerTrip,
  listServerTrips,
} from '../../src/api/trips';
import { MAX_MEMBER_COUNT } from '../../src/domain/limits';
import type { Trip } from '../../src/domain/records';
import { toChange } from '../../src/sync/server/pushBatch';
import { NOW } from '../../test/builders';
import { expectRefusal, test } from '../support/apiFixtures';

function buildDeletion(trip: Trip) {
  return toChange({ ...trip, deletedAt: NOW, deletionUpdatedAt: NOW });
}

export function defineMembershipTests() {
  test('sharing a trip twice returns the stored trip', async ({ owner, trip }) => {
    const repeated = await createServerTrip(owner.client, { ...trip, title: 'Porto' });

    expect(repeated).toEqual({ ...trip, ownerId: owner.id, isShared: true });
  });

  test("sharing another account's trip ID is refused", async ({ editor, trip }) => {
    await expectRefusal(createServerTrip(editor.client, trip), 'trip_id_taken');
  });

  test('a trip is not found for a non-member', async ({ createAccount, trip }) => {
    const { client } = await createAccount();

    await expectRefusal(pullChanges(client, trip.id, 0), 'trip_not_found');
  });

  test('an invite previews its trip in any letter case', async ({ createAccount, owner, trip }) => {
    const { code } = await createInvite(owner.client, trip.id);
    const { client } = await createAccount();

    expect(await previewInvite(client, code.toLowerCase())).toEqual({
      tripTitle: 'Lisbon',
      coverEmoji: null,
      startDate: null,
      endDate: null,
      memberCount: 1,
      isMember: false,
    });
  });

  test('joining twice is harmless', async ({ owner, editor, trip }) => {
    const { code } = await createInvite(owner.client, trip.id);

    expect(await acceptInvite(editor.client, code)).toEqual({ tripId: trip.id });
    expect(await listServerTrips(editor.client)).toEqual([
      { id: trip.id, revision: 2, role: 'editor' },
    ]);
  });

  test('an unknown invite is not found', async ({ owner }) => {
    await expectRefusal(previewInvite(owner.client, 'ZZZZZZZZ'), 'invite_not_found');
  });

  test('a revoked invite is refused and unlisted', async ({ owner, trip }) => {
    const activeInvite = await createInvite(owner.client, trip.id);
    const { code } = await createInvite(owner.client, trip.id);

    await revokeInvite(owner.client, trip.id, code);

    await expectRefusal(previewInvite(owner.client, code), 'invite_revoked');
    expect(await listInvites(owner.client, trip.id)).toEqual([activeInvite]);
  });

  test('a full trip admits nobody', async ({ createAccount, owner, trip }) => {
    const { code } = await createInvite(owner.client, trip.id);
    const joinAsNewAccount = async () => acceptInvite((await createAccount()).client, code);
    await Promise.all(Array.from({ length: MAX_MEMBER_COUNT - 1 }, joinAsNewAccount));

    await expectRefusal(joinAsNewAccount(), 'trip_full');
  });

  test('an editor cannot invite', async ({ editor, trip }) => {
    await expectRefusal(createInvite(editor.client, trip.id), 'owner_required');
  });

  test('removing a member also revokes the invites', async ({ owner, editor, trip }) => {
    await deleteMembership(owner.client, trip.id, editor.id);

    await expectRefusal(pullChanges(editor.client, trip.id, 0), 'trip_not_found');
    expect(await listInvites(owner.client, trip.id)).toEqual([]);
  });

  test('an editor can leave', async ({ editor, trip }) => {
    await deleteMembership(editor.client, trip.id, editor.id);

    expect(await listServerTrips(editor.client)).toEqual([]);
  });

  test('the owner cannot leave', async ({ owner, trip }) => {
    await expectRefusal(deleteMembership(owner.client, trip.id, owner.id), 'owner_cannot_leave');
  });

  test('only the owner sees a deleted trip', async ({ owner, editor, trip }) => {
    await pushChanges(owner.client, trip.id, [buildDeletion(trip)]);

    await expectRefusal(pullChanges(editor.client, trip.id, 0), 'trip_not_found');
    expect((await pullChanges(owner.client, trip.id, 0)).trip?.deletedAt).toBe(NOW);
  });

  test("an editor's deletion is ignored", async ({ owner, editor, trip }) => {
    await pushChanges(editor.client, trip.id, [buildDeletion(trip)]);

    expect((await pullChanges(owner.client, trip.id, 0)).trip).toEqual(trip);
  });

  test('a trip can be erased only after its deletion', async ({ owner, trip }) => {
    await expectRefusal(eraseServerTrip(owner.client, trip.id), 'trip_not_deleted');
    await pushChanges(owner.client, trip.id, [buildDeletion(trip)]);

    await eraseServerTrip(owner.client, trip.id);

    expect(await listServerTrips(owner.client)).toEqual([]);
  });

  test('the socket reports revisions until access ends', async ({ connection, editor, trip }) => {
    const events: unknown[] = [];
    openTripEvents(connection, {
      tripId: trip.id,
      accessToken: editor.session.getAccessToken(editor.id),
      onRevision: revision => events.push(revision),
      onClose: hasAccessEnded => events.push({ hasAccessEnded }),
    });
    await expect.poll(() => events).toEqual([2]);

    await pushChanges(editor.client, trip.id, [toChange({ ...trip, updatedAt: NOW })]);
    await expect.poll(() => events).toEqual([2, 3]);

    await deleteMembership(editor.client, trip.id, editor.id);
    await expect.poll(() => events).toEqual([2, 3, { hasAccessEnded: true }]);
  });
}
