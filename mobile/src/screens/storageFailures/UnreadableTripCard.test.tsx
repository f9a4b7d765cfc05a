import { screen } from '@testing-library/react-native';

import { buildDocument, TRIP_ID } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp } from '../../../test/render';
import { getTripKey } from '../../store/tripStorage';

const TRIP_KEY = getTripKey(TRIP_ID);
const TRUNCATED_VALUE = '{"formatVersion":1,"trip":{"title":"Lisb';

async function launchWithValue(storedValue = TRUNCATED_VALUE) {
  const services = createFakeServices();
  await services.storage.setItem(TRIP_KEY, storedValue);
  await renderApp({ services });
  return services;
}

describe('an unreadable trip', () => {
  it.each([
    [TRUNCATED_VALUE, "A trip couldn't be opened"],
    ['{"formatVersion":2}', 'A trip needs a newer Daystack'],
  ])('stored as %s is reported in place of the empty state', async (storedValue, expectedTitle) => {
    await launchWithValue(storedValue);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.queryByText('No trips yet')).toBeNull();
  });

  it('opens on a retry once its value is readable', async () => {
    const { storage } = await launchWithValue();
    await storage.setItem(TRIP_KEY, JSON.stringify(buildDocument()));

    await pressButton('Try again');

    expect(await screen.findByText('Lisbon')).toBeVisible();
  });

  it('shares its raw value as a file', async () => {
    const { shareSheet } = await launchWithValue();

    await pressButton('Save a copy');

    expect(shareSheet.shareTextAsFile).toHaveBeenCalledWith(TRUNCATED_VALUE, {
      fileName: 'Daystack trip.json',
      mimeType: 'application/json',
    });
  });

  it('reports a copy that failed', async () => {
    const { shareSheet } = await launchWithValue();
    shareSheet.shareTextAsFile.mockRejectedValue(new Error('Disk full'));

    await pressButton('Save a copy');

    expect(await screen.findByText("The copy couldn't be saved. Try again.")).toBeOnTheScreen();
  });

  it('is erased after confirmation', async () => {
    const { storage } = await launchWithValue();
    await pressButton('Remove');

    await pressButton('Remove trip');

    expect(await storage.getItem(TRIP_KEY)).toBeNull();
  });

  it('is kept when the removal is cancelled', async () => {
    const { storage } = await launchWithValue();
    await pressButton('Remove');

    await pressButton('Cancel');

    expect(await storage.getItem(TRIP_KEY)).toBe(TRUNCATED_VALUE);
  });
});
