import { act, screen, waitFor } from '@testing-library/react-native';

import { TEST_SIGN_IN_CODE } from '../../../dev/memoryServer';
import { TRIP_ID } from '../../../test/builders';
import {
  buildDayDocument,
  buildNumberedBlocks,
  buildTextBlocks,
  FIRST_DAY_ID,
  SECOND_DAY_ID,
} from '../../../test/dayBuilders';
import { pressButton, renderApp, renderComponent, typeText } from '../../../test/render';
import { shareWithMember } from '../../../test/sharedTrips';
import { timeOutNextRequest } from '../../../test/sharingScreens';
import { deleteBlock, setBlockContent } from '../../domain/edits/blockEdits';
import { listBlocks } from '../../domain/ordering';
import { updateSyncData } from '../../domain/syncState';
import { markChangeFailed } from '../../sync/server/sharedTrips';
import { SyncNotices } from './SyncNotices';

const [block] = buildTextBlocks('Dinner at 7');
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await shareWithMember(buildDayDocument([block])));
});

function setBody({ tripStore }, body) {
  const [opened] = tripStore.getDocument(TRIP_ID).blocks;
  tripStore.editTrip(TRIP_ID, setBlockContent(opened, { kind: 'text', payload: { body } }));
}

function listBodies({ tripStore }) {
  return listBlocks(tripStore.getDocument(TRIP_ID), FIRST_DAY_ID).map(
    ({ payload }) => payload.body,
  );
}

async function openTripAsMember() {
  await owner.serverSync.syncTrip(TRIP_ID);
  await member.tripStore.flushWrites();
  const runtime = await renderApp({ services: member.services });
  await pressButton(/Lisbon/);
  return runtime;
}

describe('a conflict', () => {
  beforeEach(() => setBody(member, 'Dinner at 8'));

  it("shows the user's own version", async () => {
    setBody(owner, 'Dinner at 9');

    await openTripAsMember();

    expect(await screen.findByText('This block was changed by another member')).toBeOnTheScreen();
    expect(screen.getByText('Dinner at 8')).toBeOnTheScreen();
  });

  it('is restored as a copy below the version that won', async () => {
    setBody(owner, 'Dinner at 9');
    const runtime = await openTripAsMember();

    await pressButton('Restore as a copy');

    expect(listBodies(runtime)).toEqual(['Dinner at 9', 'Dinner at 8']);
    expect(screen.queryByText(/by another member/)).toBeNull();
  });

  it('is discarded after a confirmation', async () => {
    setBody(owner, 'Dinner at 9');
    const runtime = await openTripAsMember();

    await pressButton('Discard');
    await pressButton('Discard my version');

    expect(listBodies(runtime)).toEqual(['Dinner at 9']);
    expect(screen.queryByText(/by another member/)).toBeNull();
  });

  it('offers back an edit of a block that another member deleted', async () => {
    owner.tripStore.editTrip(TRIP_ID, deleteBlock(block.id));
    const runtime = await openTripAsMember();
    await screen.findByText('This block was deleted by another member');

    await pressButton('Restore as a copy');

    expect(listBodies(runtime)).toEqual(['Dinner at 8']);
  });
});

describe('conflicts of a private trip', () => {
  function renderConflicts(blocks, dayId?) {
    const document = buildDayDocument(blocks);
    const documents = [updateSyncData(document, { conflicts: document.blocks })];
    return renderComponent(<SyncNotices tripId={TRIP_ID} dayId={dayId} />, { documents });
  }

  it('name another device as the cause', async () => {
    await renderConflicts([block]);

    expect(screen.getByText('This block was changed on another device')).toBeOnTheScreen();
  });

  it('are left out on other days', async () => {
    await renderConflicts([block], SECOND_DAY_ID);

    expect(screen.queryByText('Dinner at 7')).toBeNull();
  });

  it('are shown three at a time', async () => {
    await renderConflicts(buildNumberedBlocks(5));

    expect(screen.getAllByRole('button', { name: 'Restore as a copy' })).toHaveLength(3);
    expect(screen.getByText('2 more changes to review')).toBeOnTheScreen();
  });

  it('show the end of a long version on request', async () => {
    await renderConflicts(buildTextBlocks(`${'A line\n'.repeat(20)}The last line`));
    expect(screen.queryByText(/The last line/)).toBeNull();

    await pressButton('Show all');

    expect(screen.getByText(/The last line/)).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  beforeEach(() => {
    setBody(member, 'Dinner at 8');
    member.tripStore.updateDocument(TRIP_ID, document =>
      markChangeFailed(document, block.id, 'This value is not valid.'),
    );
  });

  it("shows the server's reason", async () => {
    await openTripAsMember();

    expect(
      await screen.findByText(
        "Your change to “Dinner at 8” couldn't be synced. This value is not valid.",
      ),
    ).toBeOnTheScreen();
  });

  it('opens in its editor', async () => {
    await openTripAsMember();

    await pressButton('Edit');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Dinner at 8');
  });

  it('can be sent again', async () => {
    const { tripStore } = await openTripAsMember();

    await pressButton('Try again');

    await waitFor(() => expect(tripStore.getDocument(TRIP_ID).sync.queue).toEqual([]));
    await act(() => owner.serverSync.syncTrip(TRIP_ID));
    expect(listBodies(owner)).toEqual(['Dinner at 8']);
  });

  it("gives way to the server's version when it is discarded", async () => {
    const runtime = await openTripAsMember();

    await pressButton('Discard');
    await pressButton('Discard my change');

    await waitFor(() => expect(listBodies(runtime)).toEqual(['Dinner at 7']));
  });
});

describe('an upload that timed out', () => {
  it('can be tried again at once', async () => {
    const runtime = await openTripAsMember();
    timeOutNextRequest(runtime.services);
    await act(async () => setBody(runtime, 'Dinner at 8'));

    await pressButton('Try again');

    expect(runtime.tripStore.getDocument(TRIP_ID).sync.queue).toEqual([]);
  });
});

describe('a refused refresh', () => {
  beforeEach(async () => {
    const { accounts } = member.services.server;
    setBody(member, 'Dinner at 8');
    await member.tripStore.flushWrites();
    accounts.accessTokens.clear();
    accounts.refreshTokens.clear();
    member = await renderApp({ services: member.services });
    await pressButton(/Lisbon/);
  });

  it('uploads the queue after a new sign-in', async () => {
    await pressButton('Sign in');
    await pressButton('Send code');
    await typeText('Sign-in code', TEST_SIGN_IN_CODE);

    await waitFor(() => expect(member.tripStore.getDocument(TRIP_ID).sync.queue).toEqual([]));
    expect(listBodies(member)).toEqual(['Dinner at 8']);
  });

  it('offers a private copy that holds the unsent changes', async () => {
    await pressButton('Keep a private copy');
    await pressButton('Make it private');

    await screen.findByText('“Lisbon” is now a private trip');
    expect(member.tripStore.listDocuments()).toMatchObject([
      { trip: { isShared: false }, blocks: [{ payload: { body: 'Dinner at 8' } }] },
    ]);
  });
});
