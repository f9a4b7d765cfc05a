import { serverTransport } from './serverTransport';

describe('serverTransport', () => {
  it('reports a failed connection as a close with its code', () => {
    globalThis.WebSocket = jest.fn();
    const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
    const socket = serverTransport.openSocket('wss://api.daystack.test/events', listener);

    socket.onclose({ code: 1006 });

    expect(listener.onClose).toHaveBeenCalledWith(1006);
  });
});
