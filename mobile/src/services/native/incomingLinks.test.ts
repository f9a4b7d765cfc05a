import { Linking } from 'react-native';

import { subscribeToLinks } from './incomingLinks';

const LINK = 'daystack://join/K7QM4XPD';

async function subscribeAfterLaunch(launchUrl) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const listener = jest.fn();
  subscribeToLinks(listener);
  await Linking.getInitialURL();
  return listener;
}

describe('subscribeToLinks', () => {
  it('delivers the link that launched the app', async () => {
    const listener = await subscribeAfterLaunch(LINK);

    expect(listener.mock.calls).toEqual([[LINK]]);
  });

  it('delivers a link that arrives after a launch without one', async () => {
    const listener = await subscribeAfterLaunch(null);
    const [, emitUrlEvent] = jest.mocked(Linking.addEventListener).mock.lastCall;

    emitUrlEvent({ url: LINK });

    expect(listener.mock.calls).toEqual([[LINK]]);
  });
});
