import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { TripDocument } from '../src/domain/tripDocument';
import { createFakeServices, type FakeServices } from './fakeServices';
import { pressButton, renderApp, typeText } from './render';

/** Creates fake services whose clock starts at the local time `dateTime` and follows Jest's. */
export function createServicesAt(dateTime: string): FakeServices {
  let startMs: number | undefined;
  function getNow() {
    startMs ??= Date.now();
    return new Date(new Date(dateTime).getTime() + Date.now() - startMs);
  }
  return { ...createFakeServices(), getNow };
}

/** Launches the app and opens the Trip Detail of `document`. */
export async function openTrip(document: TripDocument, services?: FakeServices) {
  const runtime = await renderApp({ documents: [document], services });
  await pressButton(new RegExp(document.trip.title));
  return runtime;
}

/** Presses an item of the open menu, and waits until the menu no longer hides the screen. */
export async function selectMenuItem(name: string | RegExp) {
  const item = await screen.findByRole('button', { name });
  await fireEventAsync.press(item);
  await waitFor(() => expect(item).not.toBeOnTheScreen());
}

export async function selectTripAction(name: string) {
  await pressButton('Trip options');
  await selectMenuItem(name);
}

export async function pickDates(startDate: string, endDate: string) {
  await pressButton(/^Start date/);
  await typeText('Choose start date', startDate);
  await typeText('Choose end date', endDate);
}

/** Lists the accessibility labels of Trip Detail's day rows. */
export async function listDayRows(): Promise<string[]> {
  const rows = await screen.findAllByLabelText(/ · .* blocks?$/);
  return rows.map(row => row.props.accessibilityLabel);
}
