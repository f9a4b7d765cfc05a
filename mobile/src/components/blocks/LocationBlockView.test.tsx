import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBlock } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakeServices';
import { failMapTiles, getMapProps } from '../../../test/mapActions';
import { pressButton, renderComponent } from '../../../test/render';
import { Button } from '../Button';
import { LocationBlockView } from './LocationBlockView';

const UNLOCK_LABEL = 'Move the map of Belém Tower';
const block = buildBlock('location', { payload: { address: 'Av. Brasília, Lisbon' } });

async function renderView({ isNearViewport = true, services = createFakeServices() } = {}) {
  const onLongPress = jest.fn();
  await renderComponent(
    <LocationBlockView
      block={block}
      isNearViewport={isNearViewport}
      onEdit={jest.fn()}
      onLongPress={onLongPress}
    />,
    { services },
  );
  return { services, onLongPress };
}

function expectFallback() {
  expect(screen.queryByTestId('map')).toBeNull();
  for (const text of [
    'Belém Tower',
    'Av. Brasília, Lisbon',
    '38.69160, -9.21600',
    'Open in maps app',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

describe('map', () => {
  it('shows a pin at the location', async () => {
    await renderView();

    expect(screen.getByLabelText('Pin at 38.69160, -9.21600')).toBeOnTheScreen();
  });

  it('is not mounted far from the viewport', async () => {
    await renderView({ isNearViewport: false });

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('is unmounted when another screen is pushed', async () => {
    const Stack = createNativeStackNavigator();
    await renderComponent(
      <Stack.Navigator>
        <Stack.Screen name="First">
          {({ navigation }) => (
            <>
              <LocationBlockView block={block} isNearViewport />
              <Button label="Push" onPress={() => navigation.navigate('Second')} />
            </>
          )}
        </Stack.Screen>
        <Stack.Screen name="Second">{() => null}</Stack.Screen>
      </Stack.Navigator>,
    );

    await pressButton('Push');

    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  it('takes gestures only between a tap and Done', async () => {
    await renderView();
    expect(getMapProps().isInteractive).toBe(false);

    await pressButton(UNLOCK_LABEL);
    expect(getMapProps().isInteractive).toBe(true);

    await pressButton('Done');
    expect(getMapProps().isInteractive).toBe(false);
  });

  it('passes a long press to the block', async () => {
    const { onLongPress } = await renderView();

    fireEvent(screen.getByLabelText(UNLOCK_LABEL), 'longPress');

    expect(onLongPress).toHaveBeenCalledTimes(1);
  });
});

describe('fallback', () => {
  it('replaces a map whose tiles fail', async () => {
    await renderView();

    await failMapTiles();

    expectFallback();
  });

  it('is shown in a build without a tile provider', async () => {
    await renderView({ services: { ...createFakeServices(), MapView: null } });

    expectFallback();
  });

  it('opens the location in the maps app', async () => {
    const { services } = await renderView();
    await failMapTiles();

    await pressButton('Open in maps app');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?ll=38.691600,-9.216000&q=Bel%C3%A9m%20Tower',
    );
  });

  it('says so if the device has no maps app', async () => {
    const { services } = await renderView();
    services.linkOpener.openUrl.mockResolvedValue(false);
    await failMapTiles();

    await pressButton('Open in maps app');

    expect(await screen.findByText('There is no maps app on this device')).toBeOnTheScreen();
  });

  it('ends when the network returns', async () => {
    const { services } = await renderView();
    act(() => services.network.setConnected(false));
    await failMapTiles();
    expect(screen.getByText("The map will load when you're online.")).toBeOnTheScreen();

    act(() => services.network.setConnected(true));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('ends when the app returns to the foreground', async () => {
    const { services } = await renderView();
    await failMapTiles();

    act(() => services.enterForeground());

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  it('ends on Try again', async () => {
    await renderView();
    await failMapTiles();

    await pressButton('Try again');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
