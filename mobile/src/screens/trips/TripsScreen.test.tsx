import { act, screen } from '@testing-library/react-native';

import { buildBlock, buildDocument } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { createFakeServices } from '../../../test/fakeServices';
import { renderApp } from '../../../test/render';
import { createServicesAt } from '../../../test/tripScreens';

const lisbon = buildDatedTrip({
  labels: { '2027-06-04': 'Belém' },
  blocks: { '2027-06-04': [buildBlock('time', { payload: { start: '10:30', text: 'Tram 15' } })] },
});

function launchAt(dateTime: string, documents = [lisbon]) {
  return renderApp({ documents, services: createServicesAt(dateTime) });
}

describe('the Trips tab', () => {
  it('offers no search without trips', async () => {
    await renderApp();

    expect(screen.getByText('No trips yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Search' })).toBeNull();
  });

  it('lists the running trip, then upcoming trips, then past trips', async () => {
    const paris = buildDatedTrip({
      title: 'Paris',
      startDate: '2027-03-12',
      endDate: '2027-03-14',
    });

    await launchAt('2027-06-04T09:00', [paris, buildDocument({ trip: { title: 'Alps' } }), lisbon]);

    const titles = screen.getAllByText(/^(Lisbon|Upcoming|Alps|Past|Paris)$/);
    expect(titles.map(title => title.props.children).join()).toBe(
      'Lisbon,Upcoming,Alps,Past,Paris',
    );
  });

  it('counts down to the next trip', async () => {
    await launchAt('2027-05-29T09:00');

    expect(screen.getByText('Starts in 5 days')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
  });

  it("shows a running trip's next time block", async () => {
    await launchAt('2027-06-04T09:00');

    expect(screen.getByText('up next · 10:30')).toBeVisible();
    expect(screen.getByText('Tram 15')).toBeVisible();
  });

  it("summarizes the day after today's last time block", async () => {
    await launchAt('2027-06-04T11:00');

    expect(screen.getByText('Belém · 1 block')).toBeVisible();
  });

  it('advances to the next day at midnight', async () => {
    await launchAt('2027-06-03T23:59:30');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText('Day 2 of 3')).toBeVisible();
  });

  it('reads the clock again on return to the foreground', async () => {
    let now = new Date('2027-06-05T01:00');
    const services = { ...createFakeServices(), getNow: () => now };
    await renderApp({ documents: [lisbon], services });

    now = new Date('2027-06-04T17:00');
    await act(async () => services.enterForeground());

    expect(screen.getByText('Day 2 of 3')).toBeVisible();
  });
});
