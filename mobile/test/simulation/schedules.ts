import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

export const CLIENT_COUNT = 3;
export const CLOCK_SKEWS_MS = [
  0,
  1,
  -1,
  millisecondsInHour,
  -millisecondsInHour,
  365 * millisecondsInDay,
];

const EVENT_WEIGHTS = {
  addText: 2,
  addImage: 1,
  editBlock: 10,
  openEditor: 3,
  saveEditor: 3,
  toggleItem: 4,
  reorderDay: 3,
  moveBlock: 3,
  togglePin: 1,
  deleteBlock: 2,
  addDay: 1,
  deleteDay: 1,
  renameTrip: 1,
  restoreConflict: 1,

  deliverMessage: 24,
  deliverAllMessages: 8,
  loseMessage: 6,
  toggleNetwork: 4,
  restartApp: 2,
  skewClock: 3,
  advanceTime: 4,
};

export type EventType = keyof typeof EVENT_WEIGHTS;

export interface SimulationEvent {
  type: EventType;
  clientIndex: number;
  /** Selects the event's block, day, message or skew. */
  choice: number;
}

const weightedTypes = Object.entries(EVENT_WEIGHTS).map(([type, weight]) => ({
  arbitrary: fc.constant(type as EventType),
  weight,
}));

export const scheduleArbitrary: fc.Arbitrary<SimulationEvent[]> = fc.array(
  fc.record({
    type: fc.oneof(...weightedTypes),
    clientIndex: fc.nat(CLIENT_COUNT - 1),
    choice: fc.nat(999),
  }),
  { maxLength: 120, size: 'max' },
);

export function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
