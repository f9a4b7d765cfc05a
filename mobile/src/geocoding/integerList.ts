/** Non-negative integers in fixed-width base 36. Unlike an array, it needs no parsing on load. */
export type IntegerList = string;

const RADIX = 36;
/** Enough for values below 60 million. */
const DIGIT_COUNT = 5;

export function encodeIntegerList(values: readonly number[]): IntegerList {
  return values.map(value => value.toString(RADIX).padStart(DIGIT_COUNT, '0')).join('');
}

export function countIntegers(list: IntegerList): number {
  return list.length / DIGIT_COUNT;
}

export function getInteger(list: IntegerList, position: number): number {
  return parseInt(list.slice(position * DIGIT_COUNT, (position + 1) * DIGIT_COUNT), RADIX);
}

/** Binary search: returns the first position whose value fails `isBefore`. */
export function findLowerBound(list: IntegerList, isBefore: (value: number) => boolean): number {
  let low = 0;
  let high = countIntegers(list);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(getInteger(list, middle))) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
