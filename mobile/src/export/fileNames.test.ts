import { formatter } from '../../test/formatter';
import { buildOneDayDocument, buildOneDayOutline } from '../../test/outlineBuilders';
import { buildFileName } from './fileNames';
import { buildOutline } from './outline';

function buildDayFileName(title) {
  const document = buildOneDayDocument([], { title });
  return buildFileName(buildOutline(document, document.days[0].id, formatter), 'pdf');
}

describe('buildFileName', () => {
  it.each([
    ['Lisbon', 'Lisbon.pdf'],
    ['Łódź / 京都 🚆', 'Łódź 京都 🚆.pdf'],
    ['../../Documents/trip', 'Documents trip.pdf'],
    ['100% fun: "Rome"? #1', '100 fun Rome 1.pdf'],
    ['Line\nbreak\u202E', 'Line break.pdf'],
    ['Washington D.C.', 'Washington D.C.pdf'],
    ['???', 'Trip.pdf'],
  ])('names the trip %j %s', (title, expected) => {
    expect(buildFileName(buildOneDayOutline([], { title }), 'pdf')).toBe(expected);
  });

  it('adds the number of an exported day', () => {
    expect(buildDayFileName('Lisbon')).toBe('Lisbon - Day 1.pdf');
  });

  it('keeps a title of 80 emoji within 255 bytes', () => {
    expect(Buffer.byteLength(buildDayFileName('🚆'.repeat(80)))).toBeLessThanOrEqual(255);
  });
});
