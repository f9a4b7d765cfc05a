/** String offsets as fixed-width base-36 numbers. Unlike an array, it needs no parsing on load. */
export type OffsetList = string;

const RADIX = 36;
/** Enough for offsets below 60 million. */
const DIGIT_COUNT = 5;

export function encodeOffsetList(offsets: readonly number[]): OffsetList {
  return offsets.map(offset => offset.toString(RADIX).padStart(DIGIT_COUNT, '0')).join('');
}

export function countOffsets(list: OffsetList): number {
  return list.length / DIGIT_COUNT;
}

export function getOffset(list: OffsetList, position: number): number {
  return parseInt(list.slice(position * DIGIT_COUNT, (position + 1) * DIGIT_COUNT), RADIX);
}
