import { act, screen } from '@testing-library/react-native';

import { buildDayDocument } from '../../../test/dayBuilders';
import { pressButton, renderApp } from '../../../test/render';
import { shareWithMember } from '../../../test/sharedTrips';

let services;

beforeEach(async () => {
  const { member } = await shareWithMember(buildDayDocument());
  ({ services } = await renderApp({ services: member.services }));
  await pressButton(/Lisbon/);
});

async function countRequestsDuring(durationMs) {
  const { httpAdapter } = services.serverTransport;
  httpAdapter.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return httpAdapter.mock.calls.length;
}

describe('a shared trip', () => {
  it('is polled every 5 s on Trip Detail', async () => {
    expect(await countRequestsDuring(15_000)).toBe(3);
  });

  it.each([/^Share$/, /^Day 1 ·/])('is still polled every 5 s after opening %s', async name => {
    await pressButton(name);

    expect(await countRequestsDuring(15_000)).toBe(3);
  });

  it('is no longer polled once it is closed', async () => {
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Join' });

    expect(await countRequestsDuring(15_000)).toBe(0);
  });
});
