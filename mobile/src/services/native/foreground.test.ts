import { AppState } from 'react-native';

import { subscribeToForeground } from './foreground';

describe('subscribeToForeground', () => {
  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('answers the state %s with %i calls', (state, expectedCallCount) => {
    const listener = jest.fn();
    subscribeToForeground(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
