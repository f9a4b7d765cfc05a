import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBlock, buildDay, buildDocument, TRIP_ID } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { failMapTiles, getMapProps } from '../../../test/mapActions';
import { pressButton, renderComponent } from '../../../test/render';
import { deleteBlock } from '../../domain/edits/blockEdits';
import { MapViewerScreen } from './MapViewerScreen';

const METRIC_LOCALE = { languageTag: 'en-GB', regionCode: 'PT', uses24HourClock: true };
const firstDay = buildDay({ date: '2027-06-03', label: 'Belém' });
const secondDay = buildDay({ date: '2027-06-04' });

function buildStop(day, sortIndex, name, lat, lng) {
  return buildBlock('location', { dayId: day.id, sortIndex, payload: { name, lat, lng } });
}

const tower = buildStop(firstDay, 1000, 'Tower', 38.6916, -9.216);
const monastery = buildStop(firstDay, 2000, 'Monastery', 38.6979, -9.2067);
const palace = buildStop(secondDay, 500, 'Palace', 38.7876, -9.3906);

function renderViewer(
  params = {},
  { blocks = [palace, monastery, buildBlock('text'), tower], services = {} } = {},
) {
  return renderComponent(<MapViewerScreen route={{ params: { tripId: TRIP_ID, ...params } }} />, {
    documents: [buildDocument({ days: [secondDay, firstDay], blocks })],
    services: { ...createFakeServices(), locale: METRIC_LOCALE, ...services },
  });
}

function listPinLabels() {
  return getMapProps().markers.map(marker => marker.label);
}

describe('scope', () => {
  it("numbers a trip's pins in day order and then block order", async () => {
    await renderViewer();

    expect(listPinLabels()).toEqual(['1. Tower', '2. Monastery', '3. Palace']);
    expect(screen.getByText('Lisbon · 3 places')).toBeOnTheScreen();
  });

  it("joins a day's pins with a line", async () => {
    await renderViewer({ dayId: firstDay.id });

    expect(getMapProps().route).toEqual([tower.payload, monastery.payload]);
    expect(screen.getByText('Belém · 2 places')).toBeOnTheScreen();
  });

  it('centres on the unnumbered pin of one block', async () => {
    await renderViewer({ blockId: monastery.id });

    expect(listPinLabels()).toEqual(['Monastery']);
    expect(getMapProps().camera.center).toMatchObject({ lat: 38.6979, lng: -9.2067 });
  });

  it('fits 0.2° and measures 21 km across the antimeridian', async () => {
    const blocks = [
      buildStop(firstDay, 1, 'West', -16.8, 179.9),
      buildStop(firstDay, 2, 'East', -16.8, -179.9),
    ];
    await renderViewer({}, { blocks });

    fireEvent.press(screen.getByLabelText('2. East'));

    const [west, , east] = getMapProps().camera.bounds;
    expect(east - west).toBeCloseTo(0.2);
    expect(screen.getByText('21 km from West')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('shows the distance from the previous stop', async () => {
    await renderViewer();

    await pressButton('Next place');

    expect(screen.getByText('1.1 km from Tower')).toBeOnTheScreen();
  });

  it('wraps from the first stop to the last, and names its day', async () => {
    await renderViewer();

    await pressButton('Previous place');

    expect(screen.getByText('Day 2 · Fri 4 Jun')).toBeOnTheScreen();
    expect(getMapProps().camera.center).toEqual(palace.payload);
  });

  it('fits all pins again on request', async () => {
    await renderViewer();
    await pressButton('Next place');

    await pressButton('Show all places');

    expect(getMapProps().camera.bounds).toEqual([-9.3906, 38.6916, -9.2067, 38.7876]);
  });

  it('opens the selected stop in the maps app', async () => {
    const { services } = await renderViewer();
    fireEvent.press(screen.getByLabelText('3. Palace'));

    await pressButton('Open in maps app');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?ll=38.787600,-9.390600&q=Palace',
    );
  });

  it('returns to the first stop when the selected one is deleted', async () => {
    const { tripStore } = await renderViewer();
    await pressButton('Next place');

    await act(async () => tripStore.editTrip(TRIP_ID, deleteBlock(monastery.id)));

    expect(screen.getByText('Tower')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('offers to add a location to a day that has none', async () => {
    await renderViewer({ dayId: firstDay.id }, { blocks: [palace] });

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add a location' })).toBeOnTheScreen();
  });

  it('says that its block was deleted', async () => {
    await renderViewer({ blockId: tower.id }, { blocks: [palace] });

    expect(screen.getByText('This place is no longer here')).toBeOnTheScreen();
  });

  it('lists the stops in a build without a map', async () => {
    await renderViewer({}, { services: { MapView: null } });

    expect(screen.getAllByRole('button', { name: 'Open in maps app' })).toHaveLength(3);
    expect(screen.getByText('1.1 km from Tower')).toBeOnTheScreen();
  });

  it('keeps its pins under a notice when tiles fail', async () => {
    await renderViewer();

    await failMapTiles();

    expect(screen.getByText("The map couldn't load.")).toBeOnTheScreen();
    expect(listPinLabels()).toHaveLength(3);
  });
});
