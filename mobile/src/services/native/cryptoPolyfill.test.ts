import { ICalCalendar } from 'ical-generator';

function createEvent() {
  return new ICalCalendar().createEvent({ id: 'event-id', start: new Date(0) });
}

describe('cryptoPolyfill', () => {
  it('lets ical-generator run in an engine without the crypto global', () => {
    delete globalThis.crypto;
    expect(createEvent).toThrow('crypto is not defined');

    jest.requireActual('./cryptoPolyfill');

    expect(createEvent().id()).toBe('event-id');
  });
});
