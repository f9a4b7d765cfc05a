import type { TripEdit } from '../../src/domain/edits/edit';
import type { Block } from '../../src/domain/records';
import { type AppRuntime, loadRuntime, startRuntime } from '../../src/runtime/appRuntime';
import { TRIP_ID } from '../builders';
import type { FakeServices } from '../fakeServices';

/** One device that runs the real runtime with the trip on screen. */
export class SimulatedClient {
  readonly services: FakeServices;
  runtime!: AppRuntime;
  clockSkewMs = 0;
  /** The version that the open editor shows. */
  openedBlock: Block | undefined;

  private stopFunctions: (() => void)[] = [];

  constructor(
    readonly index: number,
    services: FakeServices,
  ) {
    let idCount = 0;
    this.services = {
      ...services,
      getNow: () => new Date(Date.now() + this.clockSkewMs),
      // IDs break ties in ordering, so random ones would make a seed irreproducible.
      createId: () => `${String(++idCount).padStart(8, '0')}-0000-4000-8000-00000000000${index}`,
    };
  }

  /** Launches the app from the device's storage, terminating it first if it is running. */
  async launchApp() {
    this.terminateApp();
    const lifetime = new AbortController();
    this.runtime = await loadRuntime(bindToLifetime(this.services, lifetime.signal));
    this.stopFunctions = [
      () => lifetime.abort(),
      startRuntime(this.runtime),
      this.runtime.serverSync.watchTrip(TRIP_ID),
    ];
  }

  terminateApp() {
    this.openedBlock = undefined;
    this.stopFunctions.splice(0).forEach(stop => stop());
  }

  getDocument() {
    const document = this.runtime.tripStore.getDocument(TRIP_ID);
    if (!document) {
      throw new Error(`The trip is missing on client ${this.index}`);
    }
    return document;
  }

  editTrip(edit: TripEdit) {
    return this.runtime.tripStore.editTrip(TRIP_ID, edit);
  }
}

/**
 * Blocks writes and requests once `signal` is aborted. A terminated runtime's timers still fire
 * in this process, whereas those of a terminated app do not.
 */
function bindToLifetime(services: FakeServices, signal: AbortSignal) {
  const { storage, serverTransport } = services;
  const guardCall =
    call =>
    (...args) =>
      signal.aborted ? new Promise(() => {}) : call(...args);
  return {
    ...services,
    storage: { ...storage, setItem: guardCall(storage.setItem) },
    serverTransport: { ...serverTransport, httpAdapter: guardCall(serverTransport.httpAdapter) },
  };
}
