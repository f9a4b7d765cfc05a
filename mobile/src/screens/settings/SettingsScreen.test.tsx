import { screen } from '@testing-library/react-native';

import { buildDocument, CREATED_AT, TRIP_ID } from '../../../test/builders';
import { loadTestRuntime, type TestRuntimeOptions } from '../../../test/loadTestRuntime';
import { pressButton, renderApp, selectOption } from '../../../test/render';
import { shareWithMember } from '../../../test/sharedTrips';
import { setTripDeleted } from '../../domain/edits/tripEdits';

const deletedTrip = buildDocument({
  trip: { deletedAt: CREATED_AT },
  sync: { deletionSeenAt: CREATED_AT },
});

async function openSettings(options: TestRuntimeOptions = { documents: [deletedTrip] }) {
  const runtime = await renderApp(options);
  await pressButton('Settings');
  return runtime;
}

async function openPage(name: RegExp) {
  const runtime = await openSettings();
  await pressButton(name);
  return runtime;
}

describe('Appearance', () => {
  it('persists across a restart', async () => {
    const { services } = await openSettings();

    await selectOption('Dark');

    const { preferenceStore } = await loadTestRuntime({ services });
    expect(preferenceStore.getState().appearance).toBe('dark');
  });
});

describe('Recently deleted', () => {
  it('shows the remaining days', async () => {
    await openPage(/Recently deleted/);

    expect(screen.getByText('29 days left')).toBeVisible();
  });

  it('restores a trip', async () => {
    const { tripStore } = await openPage(/Recently deleted/);

    await pressButton('Restore Lisbon');

    expect(tripStore.listDocuments()[0].trip.deletedAt).toBeNull();
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  it('purges a trip after confirmation', async () => {
    const { tripStore } = await openPage(/Recently deleted/);
    await pressButton('Delete now: Lisbon');

    await pressButton('Delete for good');

    expect(tripStore.listDocuments()).toEqual([]);
  });

  it('keeps a shared trip and says why when the server is unreachable', async () => {
    const { owner } = await shareWithMember(buildDocument());
    owner.tripStore.editTrip(TRIP_ID, setTripDeleted(true));
    await owner.tripStore.flushWrites();
    owner.services.network.setConnected(false);
    await openSettings({ services: owner.services });
    await pressButton(/Recently deleted/);
    await pressButton('Delete now: Lisbon');

    await pressButton('Delete for good');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore Lisbon' })).toBeVisible();
  });

  it('keeps a trip when the purge is cancelled', async () => {
    const { tripStore } = await openPage(/Recently deleted/);
    await pressButton('Delete now: Lisbon');

    await pressButton('Cancel');

    expect(tripStore.listDocuments()).toEqual([deletedTrip]);
  });
});

describe('the crash log', () => {
  async function openCrashLog() {
    const runtime = await openPage(/Privacy/);
    await runtime.crashLog.recordError(new RangeError('Invalid index'));
    await pressButton(/Crash log/);
    return runtime;
  }

  it('lists a recorded error', async () => {
    await openCrashLog();

    expect(await screen.findByText('RangeError: Invalid index')).toBeVisible();
  });

  it('can be shared as a file', async () => {
    const { services } = await openCrashLog();

    await pressButton('Share crash log');

    expect(services.shareSheet.shareTextAsFile).toHaveBeenCalledWith(
      expect.stringContaining('Invalid index'),
      { fileName: 'Daystack crash log.json', mimeType: 'application/json' },
    );
  });

  it('is cleared after confirmation', async () => {
    const { crashLog } = await openCrashLog();
    await pressButton('Clear crash log');

    await pressButton('Clear log');

    expect(await screen.findByText('No crashes recorded')).toBeVisible();
    expect(await crashLog.listEntries()).toEqual([]);
  });

  it('reports a failed read', async () => {
    const { services } = await openPage(/Privacy/);
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('Read failed'));

    await pressButton(/Crash log/);

    expect(await screen.findByText("The log couldn't be read")).toBeVisible();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await openPage(/About Daystack/);

    expect(screen.getByText('Version 1.0.0')).toBeVisible();
  });

  it("opens a data source's licence", async () => {
    const { services } = await openPage(/About Daystack/);
    await pressButton(/GeoNames/);

    await pressButton('Read licence');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      'https://creativecommons.org/licenses/by/4.0/',
    );
  });
});
