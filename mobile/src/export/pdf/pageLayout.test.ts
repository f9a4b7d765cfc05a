import { getPaperSize } from './pageLayout';

describe('getPaperSize', () => {
  it.each([
    ['US', 'Letter'],
    ['MX', 'Letter'],
    ['GB', 'A4'],
    ['JP', 'A4'],
    [null, 'A4'],
  ])('maps the region %s to %s', (regionCode, expected) => {
    expect(getPaperSize(regionCode)).toBe(expected);
  });
});
