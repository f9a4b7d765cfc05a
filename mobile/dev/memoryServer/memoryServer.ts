import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { User } from '../../src/api/account';
import type { ServerTransport, Socket, SocketListener } from '../../src/services/serverTransport';
import { Accounts } from './accounts';
import { Invites } from './invites';
import { Refusal } from './refusal';
import { Trips } from './trips';

/** The sharing API in memory, as a transport for the app's own client. */
export class MemoryServer implements ServerTransport {
  readonly accounts = new Accounts();
  readonly trips = new Trips(() => this.getNow());
  readonly invites = new Invites(() => this.getNow());

  constructor(public getNow: () => Date = () => new Date()) {}

  readonly httpAdapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    try {
      const body = this.routeRequest(config);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof Refusal) {
        return createResponse(config, error.status, { code: error.code, detail: error.message });
      }
      throw error;
    }
  };

  openSocket(url: string, listener: SocketListener): Socket {
    const tripId = url.split('/').at(-2) ?? '';
    const tripListeners = this.trips.tripsById.get(tripId)?.listeners;
    let accessToken = '';
    let isClosed = false;

    function closeSocket(code: number): void {
      isClosed = true;
      tripListeners?.delete(sendRevision);
      listener.onClose(code);
    }
    const sendRevision = (): void => {
      try {
        const user = this.accounts.authenticateUser(accessToken);
        const { revision } = this.trips.authorizeMember(user, tripId);
        listener.onMessage(JSON.stringify({ revision }));
      } catch (error) {
        closeSocket(error instanceof Refusal ? 4000 + error.status : 1011);
      }
    };

    void Promise.resolve().then(() => isClosed || listener.onOpen());
    return {
      close: () => closeSocket(1000),
      send(text) {
        accessToken = JSON.parse(text).accessToken;
        tripListeners?.add(sendRevision);
        sendRevision();
      },
    };
  }

  private routeRequest(config: InternalAxiosRequestConfig): unknown {
    const { accounts } = this;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    switch (config.url ?? '') {
      case '/auth/request-code':
        return accounts.requestCode(body);
      case '/auth/verify':
        return accounts.verifyCode(body);
      case '/auth/refresh':
        return accounts.issueAccessToken(body);
      case '/auth/logout':
        return accounts.revokeRefreshToken(body);
    }
    const accessToken = String(config.headers.Authorization).replace('Bearer ', '');
    return this.routeUserRequest(accounts.authenticateUser(accessToken), { ...config, data: body });
  }

  private routeUserRequest(user: User, config: InternalAxiosRequestConfig): unknown {
    const { accounts, trips, invites } = this;
    const { method = '', baseURL = '', url = '', params, data } = config;
    const [, resource, id = '', child, childId = ''] = url.split('/').map(decodeURIComponent);
    const route = [resource, id && ':id', child, childId && ':id'].filter(Boolean).join('/');

    switch (`${method.toUpperCase()} /${route}`) {
      case 'PATCH /account':
        user.displayName = data.displayName;
        trips.listTrips(user).forEach(trip => trips.tripsById.get(trip.id)?.commitRevision());
        return user;
      case 'DELETE /account':
        trips.removeUser(user);
        return accounts.deleteUser(user);
      case 'GET /trips':
        return trips.listTrips(user);
      case 'POST /trips':
        return trips.shareTrip(user, data);
      case 'DELETE /trips/:id':
        return trips.eraseDeletedTrip(user, id);
      case 'GET /trips/:id/changes':
        return trips.authorizeMember(user, id).pullChanges(params.since);
      case 'POST /trips/:id/changes':
        return trips.authorizeMember(user, id).pushChanges(user, data);
      case 'DELETE /trips/:id/members/:id':
        return this.removeMember(user, id, childId);
      case 'PUT /trips/:id/media/:id':
        return trips.storeImage(user, id, data);
      case 'GET /trips/:id/media/:id':
        return trips.readImage(user, id, url);
      case 'GET /trips/:id/invites':
        return invites.listInvites(trips.authorizeOwner(user, id));
      case 'POST /trips/:id/invites':
        return invites.createInvite(trips.authorizeOwner(user, id), baseURL);
      case 'DELETE /trips/:id/invites/:id':
        return invites.revokeInvite(trips.authorizeOwner(user, id), childId);
      case 'GET /invites/:id':
        return invites.previewInvite(user, id);
      case 'POST /invites/:id/join':
        return invites.joinTrip(user, id);
      default:
        throw new Refusal('not_found');
    }
  }

  private removeMember(user: User, tripId: string, memberId: string): void {
    this.trips.removeMember(user, tripId, memberId);
    if (memberId !== user.id) {
      const trip = this.trips.authorizeOwner(user, tripId);
      this.invites.listInvites(trip).forEach(({ code }) => this.invites.revokeInvite(trip, code));
    }
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const response = { config, status, statusText: '' };
  if (body instanceof ArrayBuffer) {
    return { ...response, headers: { 'content-type': 'image/jpeg' }, data: body };
  }
  const text = JSON.stringify(body);
  const data =
    config.responseType === 'arraybuffer' ? new Uint8Array(Buffer.from(text)).buffer : text;
  return { ...response, headers: { 'content-type': 'application/json' }, data };
}
