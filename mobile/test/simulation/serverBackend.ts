import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { MemoryServer } from '../../dev/memoryServer';
import { createInvite } from '../../src/api/invites';
import { joinTrip, shareTrip } from '../../src/sync/server/tripActions';
import { TRIP_ID } from '../builders';
import { createFakeServices } from '../fakeServices';
import { signIn } from '../sharedTrips';
import { flushPromises, type SimulationBackend } from './runSimulation';
import { pickItem } from './schedules';
import type { SimulatedClient } from './simulatedClient';

/** Exceeds the longest retry delay. */
const RETRY_WAIT_MS = 61_000;
/** An image's upload, the push of its block, the pull and the download can each await a retry. */
const RETRY_ROUND_COUNT = 4;

/** A request in transit, and then its response. */
interface Exchange {
  clientIndex: number;
  config: InternalAxiosRequestConfig;
  response?: AxiosResponse;
  /** Absent once the app has stopped waiting. The request can still reach the server. */
  caller?: { resolve: (response: AxiosResponse) => void; reject: (error: AxiosError) => void };
}

/** Holds each request and each response until an event delivers or loses it. */
export class ServerBackend implements SimulationBackend {
  private readonly server = new MemoryServer();
  private readonly exchanges = new Set<Exchange>();
  private isHoldingMessages = false;

  createServices(clientIndex: number) {
    const services = createFakeServices({ server: this.server });
    const { httpAdapter } = services.serverTransport;
    services.serverTransport.httpAdapter = jest.fn(config =>
      this.isHoldingMessages && services.network.isConnected()
        ? new Promise((resolve, reject) => {
            this.exchanges.add({ clientIndex, config, caller: { resolve, reject } });
          })
        : httpAdapter(config),
    );
    return services;
  }

  async distributeTrip(clients: SimulatedClient[]) {
    const [owner, ...members] = clients.map(client => client.runtime);
    await Promise.all(clients.map(({ runtime, index }) => signIn(runtime, `${index}@example.com`)));
    await shareTrip(owner, TRIP_ID);
    const { code } = await createInvite(owner.session.getClient(), TRIP_ID);
    await Promise.all(members.map(member => joinTrip(member, code)));
    await flushPromises();
    this.isHoldingMessages = true;
  }

  async deliverMessage(client: SimulatedClient, choice: number) {
    const exchange = pickItem(this.listExchanges(client), choice);
    if (exchange?.response) {
      this.exchanges.delete(exchange);
      exchange.caller?.resolve(exchange.response);
    } else if (exchange) {
      exchange.response = await this.server.httpAdapter(exchange.config);
    }
  }

  async deliverAllMessages(client: SimulatedClient) {
    while (this.listExchanges(client).length > 0) {
      await this.deliverMessage(client, 0);
      await flushPromises();
    }
  }

  /** The app sees a timeout. Some requests are only delayed, and arrive after their retry. */
  loseMessage(client: SimulatedClient, choice: number) {
    const exchange = pickItem(this.listExchanges(client), choice);
    if (exchange) {
      exchange.caller?.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
      exchange.caller = undefined;
      const isDelayed = choice % 5 === 4;
      if (!isDelayed) {
        this.exchanges.delete(exchange);
      }
    }
  }

  disconnectApp(client: SimulatedClient) {
    this.listExchanges(client).forEach(exchange => (exchange.caller = undefined));
  }

  /** Starts no pass itself: the app's own retries, polls and sockets have to finish the work. */
  async finishSync(clients: SimulatedClient[]) {
    this.isHoldingMessages = false;
    for (const client of clients) {
      await this.deliverAllMessages(client);
    }
    for (let round = 0; round < RETRY_ROUND_COUNT; round++) {
      jest.advanceTimersByTime(RETRY_WAIT_MS);
      await flushPromises();
    }
  }

  private listExchanges(client: SimulatedClient) {
    return [...this.exchanges].filter(exchange => exchange.clientIndex === client.index);
  }
}
