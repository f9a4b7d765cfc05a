import { act, screen } from '@testing-library/react-native';

import type { CloudConditions } from '../../../dev/cloud/memoryCloudStore';
import { TRIP_ID } from '../../../test/builders';
import {
  createSyncedDevices,
  editText,
  setCloudConditions,
  syncDevices,
} from '../../../test/cloudDevices';
import { pressButton, renderApp } from '../../../test/render';
import type { TestRuntime } from '../../../test/sharedTrips';
import { addText } from '../../../test/tripEditing';
import { PASS_DELAY_MS } from '../../sync/icloud/cloudSync';
import { getCloudPath } from '../../sync/icloud/tripDirectory';

function waitForPasses() {
  return act(() => jest.advanceTimersByTimeAsync(4 * PASS_DELAY_MS));
}

async function openSettings({ services, tripStore }: TestRuntime) {
  await tripStore.flushWrites();
  await renderApp({ services });
  await pressButton('Settings');
  await waitForPasses();
}

async function openCloudSync(device: TestRuntime) {
  await openSettings(device);
  await pressButton(/^iCloud sync/);
}

async function editUnderConditions(conditions: Partial<CloudConditions>) {
  const devices = await createSyncedDevices();
  setCloudConditions(devices.phone, conditions);
  addText(devices.phone, 'Edited');
  return devices;
}

async function addUnreadableDocument(text: string) {
  const devices = await createSyncedDevices();
  await devices.tablet.services.cloudStore.writeText(getCloudPath(TRIP_ID, 'tablet.json'), text);
  return devices;
}

it.each([
  [{}, 'Up to date', 'Last synced just now'],
  [{ isPaused: true }, 'Syncing', 'Last synced just now'],
  [{ isStorageFull: true }, 'Full', 'iCloud storage is full'],
  [{ isFailing: true }, 'Not synced', 'Trying again soon'],
  [{ account: null }, 'Unavailable', 'Your trips stay on this device'],
  [{ isSupported: false }, 'Unavailable', 'Your trips stay on this device'],
  [{ account: 'second-account' }, 'Paused', 'iCloud account changed'],
])('shows conditions %j in Settings as "%s"', async (conditions, badge, summary) => {
  const { phone } = await editUnderConditions(conditions);

  await openSettings(phone);

  const row = screen.getByRole('button', { name: /^iCloud sync/ });
  expect(row).toHaveTextContent(badge, { exact: false });
  expect(row).toHaveTextContent(summary, { exact: false });
});

it('says that it waits for a network', async () => {
  const { phone } = await createSyncedDevices();
  phone.services.network.setConnected(false);

  await openSettings(phone);

  expect(screen.getByText(/Waiting for a network/)).toBeOnTheScreen();
});

it('opens the system settings when the storage is full', async () => {
  const { phone } = await editUnderConditions({ isStorageFull: true });
  await openCloudSync(phone);

  await pressButton('Open Settings');

  expect(phone.services.linkOpener.openSettings).toHaveBeenCalled();
});

it('points to a trip that has a conflict', async () => {
  const { phone, tablet } = await createSyncedDevices();
  editText(phone, 'Earlier');
  editText(tablet, 'Later');
  await syncDevices(tablet);

  await openCloudSync(phone);

  expect(screen.getByText('Has an edit to review')).toBeOnTheScreen();
});

it.each([
  ['Copy trips', ['phone.json']],
  ['Cancel', []],
])('after "%s", the new account holds the files %j', async (answer, expectedNames) => {
  const { fixture, phone } = await editUnderConditions({ account: 'second-account' });
  await openCloudSync(phone);

  await pressButton('Copy trips to this account');
  await pressButton(answer);
  await waitForPasses();

  expect(fixture.listFileNames('second-account')).toEqual(expectedNames);
});

it('asks for an update when a document has a newer format', async () => {
  const { phone } = await addUnreadableDocument('{"formatVersion":99}');

  await openCloudSync(phone);

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete damaged copies')).toBeNull();
});

it('deletes a damaged document on request', async () => {
  const { fixture, phone } = await addUnreadableDocument('{');
  await openCloudSync(phone);

  await pressButton('Delete damaged copies');
  await pressButton('Delete');
  await waitForPasses();

  expect(fixture.listFileNames()).toEqual(['phone.json']);
  expect(screen.queryByText(/is damaged/)).toBeNull();
});
