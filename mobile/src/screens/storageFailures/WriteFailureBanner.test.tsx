import { act, screen } from '@testing-library/react-native';

import { buildDatedTrip } from '../../../test/datedTrips';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import { pressButton } from '../../../test/render';
import { listDayRows, openTrip, selectTripAction } from '../../../test/tripScreens';

const MESSAGE = /^Your latest changes aren't saved yet/;

async function addDayWithFullStorage() {
  const { services } = await openTrip(buildDatedTrip());
  const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await pressButton('Add day');
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { services, setItem };
}

describe('a failed write', () => {
  it('is reported while the edit stays on screen', async () => {
    await addDayWithFullStorage();

    expect(screen.getByText(MESSAGE)).toBeVisible();
    expect(await listDayRows()).toHaveLength(4);
  });

  it('is still reported above a sheet', async () => {
    await addDayWithFullStorage();

    await selectTripAction('Rename');

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  it('is stored by Retry once storage works', async () => {
    const { services, setItem } = await addDayWithFullStorage();
    setItem.mockRestore();

    await pressButton('Try again');

    const { tripStore } = await loadTestRuntime({ services });
    expect(tripStore.listDocuments()[0].days).toHaveLength(4);
    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
