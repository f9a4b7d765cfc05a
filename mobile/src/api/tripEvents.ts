import type { AppServices } from '../services/appServices';
import type { Socket } from '../services/serverTransport';

const ACCESS_ENDED_CLOSE_CODE = 4404;

interface TripEventOptions {
  tripId: string;
  accessToken: string;
  /** Called with the trip's revision after connecting and after each commit. */
  onRevision: (revision: number) => void;
  onClose: (hasAccessEnded: boolean) => void;
}

export function openTripEvents(
  { apiUrl, serverTransport }: Pick<AppServices, 'apiUrl' | 'serverTransport'>,
  { tripId, accessToken, onRevision, onClose }: TripEventOptions,
): Socket {
  const url = `${apiUrl.replace(/^http/, 'ws')}/trips/${tripId}/events`;
  const socket = serverTransport.openSocket(url, {
    // The token is a message, not a query parameter, because proxies log URLs.
    onOpen: () => socket.send(JSON.stringify({ accessToken })),
    onMessage: text => onRevision(JSON.parse(text).revision),
    onClose: code => onClose(code === ACCESS_ENDED_CLOSE_CODE),
  });
  return socket;
}
