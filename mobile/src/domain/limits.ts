/** Maximum field lengths in Unicode code points. The server enforces the same values. */
export const MAX_LENGTH = {
  tripTitle: 80,
  coverEmoji: 16,
  dayLabel: 60,
  textBody: 5000,
  checklistTitle: 120,
  checklistItem: 200,
  locationName: 120,
  locationAddress: 300,
  locationNote: 1000,
  linkUrl: 4000,
  linkTitle: 120,
  timeText: 300,
  phoneNumber: 60,
  phoneLabel: 120,
  imageCaption: 300,
  displayName: 40,
} as const;

export const MAX_CHECKLIST_ITEM_COUNT = 100;
export const MAX_DAY_COUNT = 366;
const MAX_BLOCK_COUNT = 5000;
export const MAX_MEMBER_COUNT = 10;
export const MAX_IMAGE_EDGE_PIXELS = 2048;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

/** An edit would exceed a limit. `message` is written for the user. */
export class LimitError extends Error {}

export function assertDayCount(dayCount: number): void {
  if (dayCount > MAX_DAY_COUNT) {
    throw new LimitError(`A trip can have up to ${MAX_DAY_COUNT} days`);
  }
}

export function assertBlockCount(blockCount: number): void {
  if (blockCount > MAX_BLOCK_COUNT) {
    throw new LimitError(`A trip can hold up to ${MAX_BLOCK_COUNT.toLocaleString('en')} blocks`);
  }
}
