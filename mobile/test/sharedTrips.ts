import { TEST_SIGN_IN_CODE } from '../dev/memoryServer';
import { createInvite } from '../src/api/invites';
import type { TripDocument } from '../src/domain/tripDocument';
import type { AppRuntime } from '../src/runtime/appRuntime';
import { joinTrip, shareTrip } from '../src/sync/server/tripActions';
import { createFakeServices } from './fakeServices';
import { loadTestRuntime } from './loadTestRuntime';

export type TestRuntime = Awaited<ReturnType<typeof loadTestRuntime>>;

/** The display name defaults to the local part of `email`. */
export async function signIn(
  { session }: Pick<AppRuntime, 'session'>,
  email: string,
  displayName = email.split('@')[0],
) {
  await session.requestCode(email);
  await session.signIn(email, TEST_SIGN_IN_CODE);
  await session.setDisplayName(displayName);
}

/** Signs `email` in on a new device, and joins the trip that `owner` shares. */
export async function addMember(owner: TestRuntime, tripId: string, email: string) {
  const { code } = await createInvite(owner.session.getClient(), tripId);
  const services = createFakeServices({ server: owner.services.server });
  const member = await loadTestRuntime({ services });
  await signIn(member, email);
  await joinTrip(member, code);
  return member;
}

/**
 * Returns two signed-in devices that hold `document` as a synced shared trip. Neither runs
 * background work; `renderApp({ services: owner.services })` launches the app on one of them.
 */
export async function shareWithMember(document: TripDocument) {
  const tripId = document.trip.id;
  const owner = await loadTestRuntime({ documents: [document] });
  await signIn(owner, 'owner@example.com');
  await shareTrip(owner, tripId);
  await owner.serverSync.syncTrip(tripId);
  const member = await addMember(owner, tripId, 'member@example.com');
  await owner.serverSync.syncTrip(tripId);
  await Promise.all([owner.tripStore.flushWrites(), member.tripStore.flushWrites()]);
  return { owner, member };
}

/** Returns bytes that the in-memory server accepts as a JPEG. They differ for each `content`. */
export function buildJpegBytes(content = 'photo') {
  return new Uint8Array([0xff, 0xd8, ...Buffer.from(content)]).buffer;
}
