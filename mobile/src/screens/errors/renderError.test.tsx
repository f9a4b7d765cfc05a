import { screen } from '@testing-library/react-native';

import { buildDatedTrip } from '../../../test/datedTrips';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp } from '../../../test/render';

function ThrowingPicker(): never {
  throw new Error('Picker failed');
}

async function causeRenderError() {
  const services = { ...createFakeServices(), DateTimePicker: ThrowingPicker };
  const runtime = await renderApp({ documents: [buildDatedTrip()], services });
  await pressButton('Add trip');
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton(/^Start date/);
  logError.mockRestore();
  return runtime;
}

describe('a render error', () => {
  it('shows a message without the exception', async () => {
    await causeRenderError();

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(screen.queryByText(/Picker failed/)).toBeNull();
  });

  it('is recorded in the crash log', async () => {
    const { crashLog } = await causeRenderError();

    expect(await crashLog.listEntries()).toMatchObject([{ message: 'Error: Picker failed' }]);
  });

  it('returns to the trips on a retry', async () => {
    await causeRenderError();

    await pressButton('Try again');

    expect(await screen.findByText('Lisbon')).toBeVisible();
  });
});
