import { act, screen, waitFor } from '@testing-library/react-native';

import { TRIP_ID } from '../../../test/builders';
import { buildDayDocument, buildTextBlocks } from '../../../test/dayBuilders';
import { pressButton, renderApp } from '../../../test/render';
import { addMember, shareWithMember, signIn } from '../../../test/sharedTrips';
import {
  listRequests,
  shareWithInvite,
  submitCodeAndName,
  submitEmail,
  timeOutNextRequest,
} from '../../../test/sharingScreens';
import { listInvites } from '../../api/invites';
import { formatInviteCode } from '../../domain/inviteCodes';

async function openShare(options) {
  const runtime = await renderApp(options);
  await pressButton(/Lisbon/);
  await pressButton('Share');
  return runtime;
}

describe('a private trip', () => {
  const documents = [buildDayDocument(buildTextBlocks('Tram 28'))];

  it('says where the trip will move, and uploads nothing before the user agrees', async () => {
    const runtime = await openShare({ documents });

    await act(() => signIn(runtime, 'owner@example.com'));
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByText("It moves to Daystack's server")).toBeOnTheScreen();
    expect(JSON.stringify(runtime.services.serverTransport.httpAdapter.mock.calls)).not.toContain(
      TRIP_ID,
    );
  });

  it('asks for sign-in, and then shares the trip', async () => {
    await openShare({ documents });

    await pressButton('Share this trip');
    await screen.findByRole('heading', { name: 'Sign in to share' });
    await submitEmail('owner@example.com');
    await submitCodeAndName('Owner');

    expect(await screen.findByText('Owner (you)')).toBeOnTheScreen();
  });

  it('stays private if the user closes the sign-in sheet', async () => {
    const { services } = await openShare({ documents });

    await pressButton('Share this trip');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Share this trip' })).toBeEnabled();
    expect(listRequests(services)).toEqual([]);
  });

  it('stays private, with a retry message, after a timeout', async () => {
    const runtime = await openShare({ documents });
    await act(() => signIn(runtime, 'owner@example.com'));
    timeOutNextRequest(runtime.services);

    await pressButton('Share this trip');

    expect(await screen.findByText(/took too long to answer/)).toBeOnTheScreen();
    expect(runtime.tripStore.getDocument(TRIP_ID).trip.isShared).toBe(false);
  });

  it('shows the progress of the first upload', async () => {
    const runtime = await openShare({ documents });
    const { server, serverTransport } = runtime.services;
    await act(() => signIn(runtime, 'owner@example.com'));
    serverTransport.httpAdapter.mockImplementation(config =>
      config.url.endsWith('/changes') ? new Promise(() => {}) : server.httpAdapter(config),
    );

    await pressButton('Share this trip');

    expect(await screen.findByText('0 of 4 uploaded')).toBeOnTheScreen();
  });
});

describe('the owner', () => {
  it('creates a second invite', async () => {
    const { owner } = await shareWithInvite();
    await openShare({ services: owner.services });

    await pressButton('Create invite link');

    await waitFor(() => expect(screen.getAllByText(/Anyone with this code/)).toHaveLength(2));
  });

  it('sends the link through the share sheet', async () => {
    const { owner, invite } = await shareWithInvite();
    await openShare({ services: owner.services });

    await pressButton('Send link');

    expect(owner.services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(invite.url),
    );
  });

  it('copies the code', async () => {
    const { owner, invite } = await shareWithInvite();
    await openShare({ services: owner.services });

    await pressButton('Copy');

    expect(owner.services.clipboard.writeText).toHaveBeenCalledWith(formatInviteCode(invite.code));
  });

  it('revokes an invite', async () => {
    const { owner } = await shareWithInvite();
    await openShare({ services: owner.services });

    await pressButton('Revoke');
    await pressButton('Revoke invite');

    expect(await screen.findByText("Who's coming?")).toBeOnTheScreen();
    expect(await listInvites(owner.session.getClient(), TRIP_ID)).toEqual([]);
  });

  it('sees the members offline, and the invites after reconnecting', async () => {
    const { owner, invite } = await shareWithInvite();
    owner.services.network.setConnected(false);
    await openShare({ services: owner.services });
    await screen.findByText(/can't reach its server/);
    expect(screen.getByText('owner (you)')).toBeOnTheScreen();

    await act(async () => owner.services.network.setConnected(true));

    expect(await screen.findByText(formatInviteCode(invite.code))).toBeOnTheScreen();
  });

  it('sees a new member while the screen is open', async () => {
    const { owner } = await shareWithInvite();
    await openShare({ services: owner.services });

    await act(() => addMember(owner, TRIP_ID, 'editor@example.com'));

    expect(await screen.findByText('2 of 10')).toBeOnTheScreen();
  });

  it('removes a member, which also ends the open invites', async () => {
    const { owner } = await shareWithMember(buildDayDocument());
    await openShare({ services: owner.services });

    await pressButton('Options for member');
    await pressButton('Remove from trip');
    await pressButton('Remove member');

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
    expect(await screen.findByText("Who's coming?")).toBeOnTheScreen();
  });

  it('cannot leave', async () => {
    const { owner } = await shareWithInvite();

    await openShare({ services: owner.services });

    await screen.findByText('Members');
    expect(screen.queryByRole('button', { name: 'Leave trip' })).toBeNull();
  });
});

describe('an editor', () => {
  it('sees the members, and no owner actions', async () => {
    const { member } = await shareWithMember(buildDayDocument());

    await openShare({ services: member.services });

    expect(await screen.findByText('member (you)')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /invite|Revoke|Options for/ })).toBeNull();
  });

  it('leaves the trip', async () => {
    const { member } = await shareWithMember(buildDayDocument());
    await openShare({ services: member.services });

    await pressButton('Leave trip');
    await screen.findByText('Leave “Lisbon”?');
    await pressButton('Leave trip');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('keeps the trip if leaving fails', async () => {
    const { member } = await shareWithMember(buildDayDocument());
    member.services.network.setConnected(false);
    const { tripStore } = await openShare({ services: member.services });

    await pressButton('Leave trip');
    await screen.findByText('Leave “Lisbon”?');
    await pressButton('Leave trip');

    await waitFor(() => expect(screen.getByText(/can't reach its server/)).toBeOnTheScreen());
    expect(tripStore.getDocument(TRIP_ID)).toBeDefined();
  });
});
