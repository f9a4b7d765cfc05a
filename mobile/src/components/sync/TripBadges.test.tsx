import { screen } from '@testing-library/react-native';

import { buildBlock, buildDocument, TRIP_ID } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { renderComponent } from '../../../test/render';
import { TripBadges } from './TripBadges';

function renderBadges({ isShared = true, isOnline = true, sync = {} }) {
  const services = createFakeServices();
  services.network.setConnected(isOnline);
  const documents = [buildDocument({ trip: { isShared }, sync })];
  return renderComponent(<TripBadges tripId={TRIP_ID} />, { documents, services });
}

function listLabels() {
  return screen.queryAllByText(/./).map(element => element.props.children);
}

describe('TripBadges', () => {
  it.each([
    ['a private trip', { isShared: false }, []],
    ['a synced trip', {}, ['Shared']],
    [
      'an offline change',
      { isOnline: false, sync: { queue: [TRIP_ID] } },
      ['Shared', 'Not synced'],
    ],
    [
      'a rejected change',
      { sync: { failures: { [TRIP_ID]: 'Too long' } } },
      ['Shared', 'Sync failed'],
    ],
    ['a conflict', { sync: { conflicts: [buildBlock('text')] } }, ['Shared', 'Conflict']],
  ])('labels %s', async (_, options, expected) => {
    await renderBadges(options);

    expect(listLabels()).toEqual(expected);
  });

  it('gives an online change a moment to upload before it is "Not synced"', async () => {
    await renderBadges({ sync: { queue: [TRIP_ID] } });

    expect(listLabels()).toEqual(['Shared']);
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
  });
});
