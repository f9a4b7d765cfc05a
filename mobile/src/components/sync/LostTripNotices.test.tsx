import { act, screen } from '@testing-library/react-native';

import { buildDocument, TRIP_ID } from '../../../test/builders';
import { pressButton, renderComponent } from '../../../test/render';
import { shareWithMember } from '../../../test/sharedTrips';
import { createInvite } from '../../api/invites';
import { addBlock } from '../../domain/edits/blockEdits';
import { joinTrip, removeMember } from '../../sync/server/tripActions';
import { LostTripNotices } from './LostTripNotices';

async function renderAfterRemoval(unsentBodies) {
  const { owner, member } = await shareWithMember(buildDocument());
  for (const body of unsentBodies) {
    member.tripStore.editTrip(TRIP_ID, addBlock(null, { kind: 'text', payload: { body } }));
  }
  await removeMember(owner, TRIP_ID, member.session.getAccountId());
  await member.serverSync.syncTrip(TRIP_ID);
  const runtime = await renderComponent(<LostTripNotices />, { services: member.services });
  return { owner, runtime };
}

describe('LostTripNotices', () => {
  it('names the lost trip until it is dismissed', async () => {
    await renderAfterRemoval([]);
    expect(
      screen.getByText('“Lisbon” was deleted, or is no longer shared with you.'),
    ).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(/Lisbon/)).toBeNull();
  });

  it('keeps unsent blocks as a private trip', async () => {
    const { runtime } = await renderAfterRemoval(['Written on the plane']);

    await pressButton('Keep as a private trip');

    expect(runtime.tripStore.listDocuments()).toMatchObject([
      { trip: { isShared: false }, blocks: [{ payload: { body: 'Written on the plane' } }] },
    ]);
  });

  it('still offers the unsent blocks after joining again', async () => {
    const { owner, runtime } = await renderAfterRemoval(['Written on the plane']);
    const { code } = await createInvite(owner.session.getClient(), TRIP_ID);

    await act(() => joinTrip(runtime, code));

    expect(screen.getByText(/“Lisbon” is back, without the changes/)).toBeOnTheScreen();
  });

  it('keeps the offer if discarding is cancelled', async () => {
    await renderAfterRemoval(['Written on the plane']);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(screen.getByText(/You can keep 1 block that hadn't synced/)).toBeOnTheScreen();
  });
});
