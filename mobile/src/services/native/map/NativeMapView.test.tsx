import { LogManager } from '@maplibre/maplibre-react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderComponent } from '../../../../test/render';
import { ColorSchemeContext } from '../../../theme';
import { createNativeMapView } from './NativeMapView';

const mockSetStop = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createHost = testID => props => <View testID={testID} {...props} />;
  return {
    Map: createHost('map'),
    Marker: createHost('marker'),
    GeoJSONSource: createHost('source'),
    Layer: createHost('layer'),
    LogManager: { onLog: jest.fn() },
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ setStop: mockSetStop }));
      return <View testID="camera" {...props} />;
    },
  };
});

const STYLE_URL = 'https://tiles.example.com/style.json';
const POINT = { lat: 38.7, lng: -9.1 };
const MapboxView = createNativeMapView({ mapboxAccessToken: 'pk.test' });
const CustomView = createNativeMapView({ mapboxAccessToken: 'pk.test', mapStyleUrl: STYLE_URL });

function buildProps(overrides = {}) {
  return {
    camera: { center: POINT, zoom: 14 },
    markers: [{ id: 'castle', point: POINT, label: 'Castle' }],
    isInteractive: true,
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
}

async function renderMap(overrides = {}, MapView = MapboxView) {
  const props = buildProps(overrides);
  await renderComponent(<MapView {...props} />);
  return props;
}

function getTileSource() {
  const [[id, source]] = Object.entries(screen.getAllByTestId('map')[0].props.mapStyle.sources);
  return { id, ...source };
}

function emitLog(message) {
  const [handleLog] = jest.mocked(LogManager.onLog).mock.lastCall;
  return handleLog({ level: 'error', tag: 'Mbgl', message });
}

function failTile(sourceId) {
  emitLog(`Failed to load tile 14/7772/6279=>14 for source ${sourceId}: HTTP status code 401`);
}

beforeEach(() => mockSetStop.mockClear());

describe('tile provider', () => {
  it('gives no map view without a token or a style URL', () => {
    expect(createNativeMapView({ mapboxAccessToken: '' })).toBeNull();
  });

  it.each([
    ['light', 'streets-v12'],
    ['dark', 'dark-v11'],
  ])('requests %s tiles with the token', async (scheme, styleId) => {
    await renderComponent(
      <ColorSchemeContext value={scheme}>
        <MapboxView {...buildProps()} />
      </ColorSchemeContext>,
    );

    expect(getTileSource().tiles).toEqual([
      `https://api.mapbox.com/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}@2x?access_token=pk.test`,
    ]);
  });

  it("shows Mapbox's wordmark and three links, also on a locked map", async () => {
    await renderMap({ isInteractive: false });
    expect(screen.UNSAFE_getByProps({ alt: 'Mapbox' })).toBeTruthy();

    await pressButton('About this map');

    for (const name of ['© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it("uses a custom style with that style's own attribution", async () => {
    await renderMap({}, CustomView);

    expect(screen.getByTestId('map').props).toMatchObject({
      mapStyle: STYLE_URL,
      attribution: true,
    });
    expect(screen.queryByLabelText('About this map')).toBeNull();
  });
});

describe('load failures', () => {
  it('reports a logged tile failure to the map that owns the source', async () => {
    const [failedProps, otherProps] = [buildProps(), buildProps()];
    await renderComponent(
      <>
        <MapboxView {...failedProps} />
        <MapboxView {...otherProps} />
      </>,
    );

    failTile(getTileSource().id);

    expect(failedProps.onLoadError).toHaveBeenCalledTimes(1);
    expect(otherProps.onLoadError).not.toHaveBeenCalled();
  });

  it("reports a tile failure of any of a custom style's sources", async () => {
    const { onLoadError } = await renderMap({}, CustomView);

    failTile('openmaptiles');

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('reports a style failure', async () => {
    const { onLoadError } = await renderMap();

    fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  it('leaves other log messages to the console', async () => {
    const { onLoadError } = await renderMap({}, CustomView);

    expect(emitLog('Failed to load glyph range 0-255')).toBe(false);
    expect(onLoadError).not.toHaveBeenCalled();
  });

  it('stops reporting after it unmounts', async () => {
    const { onLoadError } = await renderMap({}, CustomView);
    await screen.unmountAsync();

    failTile('openmaptiles');

    expect(onLoadError).not.toHaveBeenCalled();
  });
});

describe('camera and touches', () => {
  it('starts at the camera, in longitude-latitude order', async () => {
    await renderMap();

    expect(screen.getByTestId('camera').props.initialViewState).toEqual({
      center: [-9.1, 38.7],
      zoom: 14,
    });
  });

  it('moves the camera only once the style has loaded', async () => {
    const bounds = [179.9, -16.8, 180.1, -16.8];
    await renderMap({ camera: { bounds } });
    expect(mockSetStop).not.toHaveBeenCalled();

    fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');

    expect(mockSetStop).toHaveBeenCalledWith(expect.objectContaining({ bounds }));
  });

  it('draws a route across the antimeridian the short way', async () => {
    await renderMap({ route: [179, -179].map(lng => ({ lat: -16, lng })) });

    expect(screen.getByTestId('source').props.data.coordinates.flat(2)).toEqual([
      179, -16, 181, -16,
    ]);
  });

  it('reports the tapped point', async () => {
    const { onPress } = await renderMap();

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { lngLat: [-9.1, 38.7] } });

    expect(onPress).toHaveBeenCalledWith(POINT);
  });

  it('takes no touches while it is locked', async () => {
    const { onPress } = await renderMap({ isInteractive: false });

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { lngLat: [-9.1, 38.7] } });

    expect(onPress).not.toHaveBeenCalledWith(POINT);
  });

  it('reports a tapped marker and keeps the event from the map', async () => {
    const { onMarkerPress } = await renderMap();
    const event = { stopPropagation: jest.fn() };

    fireEvent.press(screen.getByTestId('marker'), event);

    expect(onMarkerPress).toHaveBeenCalledWith('castle');
    expect(event.stopPropagation).toHaveBeenCalled();
  });
});
