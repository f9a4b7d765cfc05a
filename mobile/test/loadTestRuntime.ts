import type { TripDocument } from '../src/domain/tripDocument';
import { loadRuntime } from '../src/runtime/appRuntime';
import { getTripKey } from '../src/store/tripStorage';
import { createFakeServices, type FakeServices } from './fakeServices';

export interface TestRuntimeOptions {
  /** Stored on the device before the launch. */
  documents?: TripDocument[];
  services?: FakeServices;
}

export async function loadTestRuntime({
  documents = [],
  services = createFakeServices(),
}: TestRuntimeOptions = {}) {
  for (const document of documents) {
    await services.storage.setItem(getTripKey(document.trip.id), JSON.stringify(document));
  }
  return { ...(await loadRuntime(services)), services };
}
