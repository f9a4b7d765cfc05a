import { act, screen } from '@testing-library/react-native';

import { TRIP_ID } from '../../../test/builders';
import { buildDayDocument } from '../../../test/dayBuilders';
import { pressButton, renderApp, typeText } from '../../../test/render';
import { failWithTimeout, runDuringRequest } from '../../../test/serverFaults';
import { shareWithMember } from '../../../test/sharedTrips';
import { addBlock } from '../../domain/edits/blockEdits';

let runtime;
let member;

beforeEach(async () => {
  const devices = await shareWithMember(buildDayDocument());
  member = devices.member;
  runtime = await renderApp({ services: devices.owner.services });
  await pressButton('Settings');
});

function disconnectNetwork() {
  return act(async () => runtime.services.network.setConnected(false));
}

async function addUnsentBlock() {
  await disconnectNetwork();
  const edit = addBlock(null, { kind: 'text', payload: { body: 'Written on the plane' } });
  await act(async () => runtime.tripStore.editTrip(TRIP_ID, edit));
}

describe('the display name', () => {
  it('reaches the other members when it changes', async () => {
    await pressButton(/Change display name/);
    await typeText('Display name', 'Organizer');
    await pressButton('Save');

    await screen.findByText('Organizer');
    await member.serverSync.syncTrip(TRIP_ID);
    expect(member.tripStore.getDocument(TRIP_ID).members[0].displayName).toBe('Organizer');
  });

  it('stays in the form if saving fails', async () => {
    await disconnectNetwork();

    await pressButton(/Change display name/);
    await typeText('Display name', 'Organizer');
    await pressButton('Save');

    expect(await screen.findByText(/can't reach its server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Organizer');
  });
});

describe('signing out', () => {
  it('removes the shared trips from the device', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
    expect(runtime.tripStore.listDocuments()).toEqual([]);
  });

  it('warns about pending changes, and Cancel keeps them', async () => {
    await addUnsentBlock();

    await pressButton('Sign out');
    expect(screen.getByText("Some changes haven't synced")).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(runtime.tripStore.getDocument(TRIP_ID).sync.queue).toHaveLength(1);
  });

  it('can keep pending changes in a private copy', async () => {
    await addUnsentBlock();

    await pressButton('Sign out');
    await pressButton('Keep a copy and sign out');

    await screen.findByText('Not signed in');
    expect(runtime.tripStore.listDocuments()).toMatchObject([
      { trip: { isShared: false }, blocks: [{ payload: { body: 'Written on the plane' } }] },
    ]);
  });
});

describe('deleting the account', () => {
  it('can keep private copies of the owned trips', async () => {
    await pressButton('Delete my account and shared data');
    await pressButton('Keep copies and delete');

    await screen.findByText('Your account was deleted');
    expect(runtime.tripStore.listDocuments()).toMatchObject([
      { trip: { title: 'Lisbon', isShared: false } },
    ]);
  });

  it('offers the copies again at sign-out if its response was lost', async () => {
    runDuringRequest(runtime, /^DELETE \/account/, failWithTimeout);
    await pressButton('Delete my account and shared data');
    await pressButton('Keep copies and delete');
    await screen.findByText(/took too long/);
    await act(async () => runtime.services.enterForeground());
    await screen.findByText(/Your sign-in has expired/);

    await pressButton('Sign out');
    await pressButton('Keep a copy and sign out');

    await screen.findByText('Not signed in');
    expect(runtime.tripStore.listDocuments()).toMatchObject([
      { trip: { title: 'Lisbon', isShared: false } },
    ]);
  });

  it('can keep nothing', async () => {
    await pressButton('Delete my account and shared data');
    await pressButton('Delete without copies');

    await screen.findByText('Your account was deleted');
    expect(runtime.tripStore.listDocuments()).toEqual([]);
  });

  it('changes nothing while the server is unreachable', async () => {
    await disconnectNetwork();

    await pressButton('Delete my account and shared data');
    await pressButton('Delete without copies');

    await screen.findByText(/can't reach its server/);
    expect(runtime.session.state.getState().status).toBe('signedIn');
    expect(runtime.tripStore.getDocument(TRIP_ID)).toBeDefined();
  });
});
