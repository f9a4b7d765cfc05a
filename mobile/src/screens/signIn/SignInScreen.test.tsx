import { act, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { TEST_SIGN_IN_CODE } from '../../../dev/memoryServer';
import { createFakeServices } from '../../../test/fakeServices';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import { pressButton, renderApp, typeText } from '../../../test/render';
import { signIn } from '../../../test/sharedTrips';
import {
  listRequests,
  submitCodeAndName,
  submitEmail,
  timeOutNextRequest,
} from '../../../test/sharingScreens';

async function openSignIn(services = createFakeServices()) {
  services.getNow = () => new Date();
  const runtime = await renderApp({ services });
  await pressButton('Settings');
  await pressButton('Sign in');
  return runtime;
}

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

describe('the email step', () => {
  it('refuses an incomplete address without a request', async () => {
    const { services } = await openSignIn();

    await submitEmail('editor@example');

    expect(await screen.findByText('Enter an address like name@example.com')).toBeOnTheScreen();
    expect(listRequests(services)).toEqual([]);
  });

  it.each([' Editor@Example.com ', 'mailto:editor@example.com', 'Editor <editor@example.com>'])(
    'sends the code to the address in %j',
    async text => {
      await openSignIn();

      await submitEmail(text);

      expect(await screen.findByText('editor@example.com')).toBeOnTheScreen();
    },
  );

  it('shows a retry message after a timeout, and keeps the address', async () => {
    const { services } = await openSignIn();
    timeOutNextRequest(services);

    await submitEmail();
    expect(await screen.findByText(/took too long to answer. Try again/)).toBeOnTheScreen();
    await pressButton('Send code');

    expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  it('says at once that the server is unreachable while offline', async () => {
    const { services } = await openSignIn();
    await act(async () => services.network.setConnected(false));

    await submitEmail();

    expect(await screen.findByText(/can't reach its server/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('refuses a wrong code', async () => {
    await openSignIn();
    await submitEmail();

    await typeText('Sign-in code', '00000000');

    expect(await screen.findByText('Code invalid or expired')).toBeOnTheScreen();
  });

  it('keeps the code for a retry after a timeout', async () => {
    const { services } = await openSignIn();
    await submitEmail();
    await screen.findByLabelText('Sign-in code');
    timeOutNextRequest(services);

    await typeText('Sign-in code', TEST_SIGN_IN_CODE);
    await screen.findByText(/took too long to answer/);
    await pressButton('Sign in');

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('counts down to the next code', async () => {
    await openSignIn();
    await submitEmail();
    await screen.findByText('Send a new code in 0:30');

    await advanceSeconds(6);

    expect(screen.getByText('Send a new code in 0:24')).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    const { services } = await openSignIn();
    await submitEmail();
    await advanceSeconds(31);

    await pressButton('Send a new code');

    expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();
    expect(listRequests(services)).toEqual(['post /auth/request-code', 'post /auth/request-code']);
  });

  it('returns to the address to correct it', async () => {
    await openSignIn();
    await submitEmail();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('editor@example.com');
  });

  it('does not resume at launch once the code has expired', async () => {
    const { services } = await openSignIn();
    await submitEmail();
    await screen.unmountAsync();
    const expiry = addMinutes(services.getNow(), 10);
    services.getNow = () => expiry;

    await renderApp({ services });

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sign-in code')).toBeNull();
  });
});

describe('the name step', () => {
  it('saves the display name of a new account', async () => {
    const { session } = await openSignIn();
    await submitEmail();

    await submitCodeAndName('  Editor ');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(session.state.getState().user.displayName).toBe('Editor');
  });

  it('refuses a blank name', async () => {
    await openSignIn();
    await submitEmail();

    await submitCodeAndName('  ');

    expect(await screen.findByText('Enter the name that others will see')).toBeOnTheScreen();
  });

  it('is skipped for an account that has a name', async () => {
    const otherDevice = await loadTestRuntime();
    await signIn(otherDevice, 'editor@example.com');
    await openSignIn(createFakeServices({ server: otherDevice.services.server }));
    await submitEmail();

    await typeText('Sign-in code', TEST_SIGN_IN_CODE);

    await waitFor(() => expect(screen.queryByLabelText('Sign-in code')).toBeNull());
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});
