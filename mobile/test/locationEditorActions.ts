import type { Block } from '../src/domain/records';
import { TRIP_ID } from './builders';
import { buildDayDocument } from './dayBuilders';
import { createFakeServices, type FakeServices } from './fakeServices';
import { pressButton, renderApp, typeText } from './render';

export const FAILING_GEOCODER = {
  searchPlaces: () => Promise.reject(new Error('The place index is unreadable')),
  findNearestPlace: () => Promise.reject(new Error('The place index is unreadable')),
};

interface EditorOptions {
  title?: string;
  blocks?: Block[];
  services?: Partial<FakeServices>;
  /** The button of Day Detail that opens the editor. */
  buttonName?: string | RegExp;
}

export async function openLocationEditor({
  title = 'Lisbon',
  blocks = [],
  services,
  buttonName = 'Add location',
}: EditorOptions = {}) {
  const document = buildDayDocument(blocks);
  document.trip.title = title;
  const runtime = await renderApp({
    documents: [document],
    services: { ...createFakeServices(), ...services },
  });
  await pressButton(new RegExp(title));
  await pressButton(/^Day 1 ·/);
  await pressButton(buttonName);

  return {
    services: runtime.services,
    /** Presses Save, and returns the payload of the trip's newest block. */
    async saveLocation() {
      await pressButton('Save');
      return runtime.tripStore.getDocument(TRIP_ID)?.blocks.at(-1)?.payload;
    },
  };
}

export function typeSearchText(text: string) {
  return typeText('Search for a place', text);
}
