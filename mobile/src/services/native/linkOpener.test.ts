import { Linking } from 'react-native';

import { linkOpener } from './linkOpener';

beforeEach(() => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

describe('linkOpener', () => {
  it('opens the tel: URL of a call', async () => {
    await linkOpener.startCall('tel:+12025550142');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550142');
  });

  it('reports a device that cannot call', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    expect(await linkOpener.startCall('tel:1234')).toBe(false);
  });

  it('does not report a cancelled call prompt as a failure', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await linkOpener.startCall('tel:1234')).toBe(true);
  });

  it('reports a URL that no app opens', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await linkOpener.openUrl('https://example.com')).toBe(false);
  });
});
