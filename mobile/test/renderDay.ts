import { act, screen } from '@testing-library/react-native';

import { listBlocks } from '../src/domain/ordering';
import type { Block } from '../src/domain/records';
import { applyChanges, type RecordChanges, type TripDocument } from '../src/domain/tripDocument';
import { TRIP_ID } from './builders';
import { buildDayDocument, FIRST_DAY_ID } from './dayBuilders';
import type { TestRuntimeOptions } from './loadTestRuntime';
import { pressButton, renderApp } from './render';

/** Launches the app and opens the first day of a trip from `buildDayDocument`. */
export async function renderFirstDay(options: TestRuntimeOptions) {
  const runtime = await renderApp(options);
  const { tripStore } = runtime;
  await pressButton(/Lisbon/);
  await pressButton(/^Day 1 · .* blocks?$/);
  await screen.findByRole('button', { name: 'Day options' });

  return {
    ...runtime,
    listStoredBlocks: (dayId: string | null = FIRST_DAY_ID) =>
      listBlocks(tripStore.getDocument(TRIP_ID) as TripDocument, dayId),
    /** Applies `changes` as if another device had made them. */
    receiveChanges: (changes: RecordChanges) =>
      act(async () =>
        tripStore.updateDocument(TRIP_ID, document => applyChanges(document, changes)),
      ),
  };
}

export function renderDay(blocks: Block[] = []) {
  return renderFirstDay({ documents: [buildDayDocument(blocks)] });
}

export async function selectBlockAction(blockTitle: string, label: string) {
  await pressButton(`Options for ${blockTitle}`);
  await pressButton(label);
}

export function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}
