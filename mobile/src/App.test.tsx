import { renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeServices } from '../test/fakeServices';
import { App } from './App';

async function mountApp(services) {
  await renderAsync(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await screen.findByText('No trips yet');
}

describe('App', () => {
  it("loads the device's data once, although it is mounted twice", async () => {
    jest.useFakeTimers();
    const services = createFakeServices();
    const listUris = jest.spyOn(services.imageFiles, 'listUris');
    await mountApp(services);
    await screen.unmountAsync();

    await mountApp(services);

    expect(listUris).toHaveBeenCalledTimes(1);
  });
});
