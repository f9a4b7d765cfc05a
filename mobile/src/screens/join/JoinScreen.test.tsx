import { act, screen } from '@testing-library/react-native';

import { buildDocument, TRIP_ID } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp, typeText } from '../../../test/render';
import { addMember, signIn } from '../../../test/sharedTrips';
import {
  listRequests,
  shareWithInvite,
  submitCodeAndName,
  submitEmail,
  timeOutNextRequest,
} from '../../../test/sharingScreens';
import { revokeInvite } from '../../api/invites';
import { formatInviteCode } from '../../domain/inviteCodes';

let owner;
let invite;
let services;

beforeEach(async () => {
  ({ owner, invite } = await shareWithInvite());
  services = createFakeServices({ server: owner.services.server });
});

async function openJoin(email = 'editor@example.com') {
  const runtime = await renderApp({ services });
  await act(() => signIn(runtime, email));
  await pressButton('Join');
  return runtime;
}

function receiveLink(url) {
  return act(async () => services.receiveLink(url));
}

function findTripTitle() {
  return screen.findByRole('heading', { name: 'Lisbon' });
}

describe('a code', () => {
  it('shows the title, dates and member count of its trip', async () => {
    await openJoin();

    await typeText('Invite code', invite.code.toLowerCase());

    expect(await findTripTitle()).toBeOnTheScreen();
    expect(screen.getByText('3–4 Jun 2027 · 1 member')).toBeOnTheScreen();
  });

  it('joins and opens the trip', async () => {
    const { tripStore } = await openJoin();
    await typeText('Invite code', invite.code);

    await pressButton('Join');

    expect(await screen.findByRole('button', { name: 'Trip options' })).toBeOnTheScreen();
    expect(tripStore.getDocument(TRIP_ID).members).toHaveLength(2);
  });

  it('is read from a pasted link', async () => {
    await openJoin();
    services.clipboard.readContent.mockResolvedValue({ type: 'text', text: invite.url });

    await pressButton('Paste');

    await findTripTitle();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(formatInviteCode(invite.code));
  });

  it('is not pasted, with a message, if the clipboard cannot be read', async () => {
    await openJoin();
    services.clipboard.readContent.mockRejectedValue(new Error('Pasteboard unavailable'));

    await pressButton('Paste');

    expect(await screen.findByText("The clipboard couldn't be read")).toBeOnTheScreen();
  });

  it.each([
    ['K7QM 4XP0', 'A code has 8 letters and digits, but no zero, one, O, I or L'],
    ['https://example.com/lisbon', "This link doesn't contain an invite code"],
    ['K7QM 4XPD', 'No invite has this code'],
  ])('%j is refused with its reason', async (text, expected) => {
    await openJoin();

    await typeText('Invite code', text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('can be looked up again after a timeout', async () => {
    await openJoin();
    timeOutNextRequest(services);
    await typeText('Invite code', invite.code);

    await pressButton('Try again');

    expect(await findTripTitle()).toBeOnTheScreen();
  });
});

describe('an invite', () => {
  it('says that it has expired', async () => {
    await openJoin();
    services.server.getNow = () => new Date(invite.expiresAt);

    await typeText('Invite code', invite.code);

    expect(await screen.findByText('This invite has expired')).toBeOnTheScreen();
  });

  it('says that it was revoked after the look-up', async () => {
    await openJoin();
    await typeText('Invite code', invite.code);
    await findTripTitle();
    await revokeInvite(owner.session.getClient(), TRIP_ID, invite.code);

    await pressButton('Join');

    expect(await screen.findByText('This invite was revoked')).toBeOnTheScreen();
  });

  it('cannot be used when the trip is full', async () => {
    for (let number = 1; number <= 9; number += 1) {
      await addMember(owner, TRIP_ID, `editor${number}@example.com`);
    }
    await openJoin();

    await typeText('Invite code', invite.code);

    expect(await screen.findByText(/This trip is full/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });

  it('opens the trip for someone who has already joined', async () => {
    await openJoin('owner@example.com');
    await typeText('Invite code', invite.code);
    await screen.findByText("You're already a member of this trip.");

    await pressButton('Open trip');

    expect(await screen.findByRole('button', { name: 'Trip options' })).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it.each(['daystack://join/K7QM4XPD', 'https://api.daystack.test/join/K7QM4XPD'])(
    '%s opens Join with its code, and causes no request while signed out',
    async url => {
      await renderApp({ services });

      await receiveLink(url);

      expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
      expect(listRequests(services)).toEqual([]);
    },
  );

  it('without a code opens an empty Join sheet', async () => {
    await renderApp({ services });

    await receiveLink('daystack://join');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('');
  });

  it('of another site is ignored', async () => {
    await renderApp({ services });

    await receiveLink('https://example.com/join/K7QM4XPD');

    expect(screen.queryByLabelText('Invite code')).toBeNull();
  });

  it('replaces the code of an open Join sheet', async () => {
    await renderApp({ services });
    await receiveLink(invite.url);

    await receiveLink('daystack://join/K7QM4XPD');

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XPD');
  });

  it('leads to its trip while another trip is open', async () => {
    const documents = [buildDocument({ trip: { id: services.createId(), title: 'Porto' } })];
    const runtime = await renderApp({ documents, services });
    await act(() => signIn(runtime, 'editor@example.com'));
    await pressButton(/Porto/);
    await receiveLink(invite.url);

    await pressButton('Join');

    await screen.findByRole('button', { name: 'Trip options' });
    expect(await findTripTitle()).toBeOnTheScreen();
  });

  describe('opened above a changed form', () => {
    beforeEach(async () => {
      const runtime = await renderApp({ services });
      await act(() => signIn(runtime, 'editor@example.com'));
      await pressButton('New trip');
      await typeText('Title', 'Porto');
      await receiveLink(invite.url);
      await pressButton('Join');
    });

    it('returns to the typed text on Keep editing', async () => {
      await pressButton('Keep editing');

      expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Porto');
    });

    it('leads to its trip on Discard', async () => {
      await pressButton('Discard');

      expect(await screen.findByRole('button', { name: 'Trip options' })).toBeOnTheScreen();
    });
  });

  describe('opened while signed out', () => {
    beforeEach(async () => {
      await renderApp({ services });
      await receiveLink(invite.url);
      await pressButton('Sign in to join');
      await submitEmail();
      await screen.findByLabelText('Sign-in code');
    });

    it('resumes with the title after a visit to the mail app', async () => {
      await act(async () => services.enterForeground());

      await submitCodeAndName();

      expect(await findTripTitle()).toBeOnTheScreen();
    });

    it('resumes with the title if the system ended the app meanwhile', async () => {
      await screen.unmountAsync();
      await renderApp({ services });

      await submitCodeAndName();

      expect(await findTripTitle()).toBeOnTheScreen();
    });

    it('does not cover the code step when it is opened again', async () => {
      await receiveLink(invite.url);

      expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
    });
  });
});
