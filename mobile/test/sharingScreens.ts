import { AxiosError } from 'axios';

import { TEST_SIGN_IN_CODE } from '../dev/memoryServer';
import { createInvite } from '../src/api/invites';
import { shareTrip } from '../src/sync/server/tripActions';
import { TRIP_ID } from './builders';
import { buildDayDocument } from './dayBuilders';
import type { FakeServices } from './fakeServices';
import { loadTestRuntime } from './loadTestRuntime';
import { pressButton, typeText } from './render';
import { signIn } from './sharedTrips';

/** Shares "Lisbon" from a device that renders nothing, and creates an invite to it. */
export async function shareWithInvite() {
  const owner = await loadTestRuntime({ documents: [buildDayDocument()] });
  await signIn(owner, 'owner@example.com');
  await shareTrip(owner, TRIP_ID);
  await owner.serverSync.syncTrip(TRIP_ID);
  await owner.tripStore.flushWrites();
  return { owner, invite: await createInvite(owner.session.getClient(), TRIP_ID) };
}

export async function submitEmail(email = 'editor@example.com') {
  await typeText('Email', email);
  await pressButton('Send code');
}

export async function submitCodeAndName(displayName = 'Editor') {
  await typeText('Sign-in code', TEST_SIGN_IN_CODE);
  await typeText('Display name', displayName);
  await pressButton('Continue');
}

export function timeOutNextRequest({ serverTransport }: FakeServices) {
  serverTransport.httpAdapter.mockRejectedValueOnce(
    new AxiosError('timeout', AxiosError.ETIMEDOUT),
  );
}

export function listRequests({ serverTransport }: FakeServices) {
  return serverTransport.httpAdapter.mock.calls.map(([{ method, url }]) => `${method} ${url}`);
}
