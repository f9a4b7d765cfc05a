import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { buildBlock, buildChecklistItem, buildDay, buildDocument, NOW } from '../builders';
import type { FakeServices } from '../fakeServices';
import { EditHistory } from './editHistory';
import { assertInvariants } from './invariants';
import {
  CLIENT_COUNT,
  CLOCK_SKEWS_MS,
  pickItem,
  scheduleArbitrary,
  type SimulationEvent,
} from './schedules';
import { SimulatedClient } from './simulatedClient';
import { USER_ACTIONS } from './userActions';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULE_COUNT ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

export const SIMULATION_TIMEOUT_MS = SCHEDULE_COUNT * 2000;

/** The server or iCloud, with the messages in transit. Each schedule gets a new one. */
export interface SimulationBackend {
  createServices(clientIndex: number): FakeServices;
  /** Brings the private trip of `clients[0]` to every client. */
  distributeTrip(clients: SimulatedClient[]): Promise<void>;
  /** Delivers one of the client's messages in transit, selected by `choice`. */
  deliverMessage(client: SimulatedClient, choice: number): unknown;
  /** Delivers the client's messages, and those that they cause, until none is left. */
  deliverAllMessages(client: SimulatedClient): unknown;
  loseMessage(client: SimulatedClient, choice: number): unknown;
  /** Called before a restart: nothing in transit may reach the terminated app. */
  disconnectApp(client: SimulatedClient): unknown;
  /** Delivers messages and runs timers until sync is finished. Every client is online. */
  finishSync(clients: SimulatedClient[]): Promise<void>;
}

/** Runs every promise callback that is ready. Fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}

/** Runs seeded random schedules on three clients, and checks the invariants after each. */
export async function runSimulation(createBackend: () => SimulationBackend) {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(scheduleArbitrary, schedule => runSchedule(createBackend(), schedule)),
    { numRuns: SCHEDULE_COUNT, seed: SEED },
  );
}

async function runSchedule(backend: SimulationBackend, schedule: SimulationEvent[]) {
  jest.clearAllTimers();
  jest.clearAllMocks();
  jest.setSystemTime(new Date(NOW));
  const history = new EditHistory();
  const clients = Array.from(
    { length: CLIENT_COUNT },
    (_, index) => new SimulatedClient(index, backend.createServices(index)),
  );
  try {
    await Promise.all(clients.map(client => client.launchApp()));
    clients[0].runtime.tripStore.saveDocument(buildInitialDocument(clients[0]));
    await backend.distributeTrip(clients);

    for (const event of schedule) {
      await runEvent(event, clients[event.clientIndex], backend, history);
      await flushPromises();
    }

    clients.forEach(client => client.services.network.setConnected(true));
    await backend.finishSync(clients);
    await assertInvariants(clients, history);
  } finally {
    clients.forEach(client => client.terminateApp());
  }
}

async function runEvent(
  { type, choice }: SimulationEvent,
  client: SimulatedClient,
  backend: SimulationBackend,
  history: EditHistory,
) {
  const { network } = client.services;
  switch (type) {
    case 'deliverMessage':
    case 'deliverAllMessages':
    case 'loseMessage':
      return backend[type](client, choice);
    case 'toggleNetwork':
      return network.setConnected(!network.isConnected());
    case 'restartApp':
      // An edit is stored in the next task. A response that is stored later is lost with the app.
      jest.advanceTimersByTime(0);
      await flushPromises();
      await backend.disconnectApp(client);
      return client.launchApp();
    case 'skewClock':
      client.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choice) ?? 0;
      return;
    case 'advanceTime':
      return jest.advanceTimersByTime(choice * 10);
    default:
      return USER_ACTIONS[type]({ client, history, choice });
  }
}

/** Few blocks, so that concurrent edits of one block are frequent. */
function buildInitialDocument({ services: { createId } }: SimulatedClient) {
  const days = [1000, 2000].map(sortIndex => buildDay({ id: createId(), sortIndex }));
  const items = ['Tickets', 'Water'].map(text => buildChecklistItem({ id: createId(), text }));
  const blocks = [
    buildBlock('text', { id: createId(), dayId: days[0].id, payload: { body: 'First' } }),
    buildBlock('text', { id: createId(), dayId: days[1].id, payload: { body: 'Second' } }),
    buildBlock('checklist', { id: createId(), dayId: days[0].id, payload: { items } }),
  ];
  return buildDocument({ days, blocks });
}
