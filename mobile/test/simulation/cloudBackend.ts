import { dequal } from 'dequal';

import type { Transfer } from '../../dev/cloud/cloudReplica';
import { MemoryCloud } from '../../dev/cloud/memoryCloud';
import { MemoryCloudStore } from '../../dev/cloud/memoryCloudStore';
import { PASS_DELAY_MS } from '../../src/sync/icloud/cloudSync';
import { createFakeServices } from '../fakeServices';
import { flushPromises, type SimulationBackend } from './runSimulation';
import { pickItem } from './schedules';
import type { SimulatedClient } from './simulatedClient';

/** Devices that still run passes after this many rounds are in a write loop. */
const MAX_ROUND_COUNT = 12;

/** Holds each upload, change notice and download until an event completes it. */
export class CloudBackend implements SimulationBackend {
  private readonly cloud = new MemoryCloud();

  createServices() {
    return { ...createFakeServices(), cloudStore: new MemoryCloudStore(this.cloud) };
  }

  async distributeTrip(clients: SimulatedClient[]) {
    await this.finishSync(clients);
    clients.forEach(client => client.services.cloudStore.setConditions({ isPaused: true }));
  }

  async deliverMessage(client: SimulatedClient, choice: number) {
    const transfer = pickItem(listTransfers(client), choice);
    client.services.cloudStore.completeTransfers(other => dequal(other, transfer));
    await runScheduledPasses();
  }

  async deliverAllMessages(client: SimulatedClient) {
    await runScheduledPasses();
    for (let round = 0; listTransfers(client).length > 0; round++) {
      expect(round).toBeLessThan(MAX_ROUND_COUNT);
      client.services.cloudStore.completeTransfers();
      await runScheduledPasses();
    }
  }

  /** iCloud retries a lost transfer itself, so what the app can see is a failed pass. */
  async loseMessage({ services, runtime }: SimulatedClient) {
    expect(await runtime.crashLog.listEntries()).toEqual([]);
    services.cloudStore.setConditions({ isFailing: true });
    await runScheduledPasses();
    services.cloudStore.setConditions({ isFailing: false });
    await runtime.crashLog.clearEntries();
  }

  /** The system goes on transferring files while the app is not running. */
  disconnectApp() {}

  async finishSync(clients: SimulatedClient[]) {
    clients.forEach(client => client.services.cloudStore.setConditions({ isPaused: false }));
    for (let round = 0; round < MAX_ROUND_COUNT; round++) {
      await runScheduledPasses();
    }

    const handleStateChange = jest.fn();
    const states = clients.map(client => client.runtime.cloudSync.state);
    const unsubscribeFunctions = states.map(state => state.subscribe(handleStateChange));
    await runScheduledPasses();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());

    expect(handleStateChange).not.toHaveBeenCalled();
    states.forEach(state => expect(state.getState().status).toBe('upToDate'));
  }
}

function listTransfers({ services }: SimulatedClient): Transfer[] {
  return services.network.isConnected() ? services.cloudStore.listTransfers() : [];
}

async function runScheduledPasses() {
  jest.advanceTimersByTime(PASS_DELAY_MS);
  await flushPromises();
}
