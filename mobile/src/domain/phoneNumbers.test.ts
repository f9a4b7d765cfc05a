import { buildCallUrl, normalizePhoneNumber } from './phoneNumbers';

describe('normalizePhoneNumber', () => {
  it.each([
    ['copied from a contact', '\u202D+1\u00A0(202)\u00A0555\u20110142\u202C', '+1 (202) 555-0142'],
    ['in full-width digits', '０３－１２３４', '03-1234'],
    ['copied as a link', 'tel:+351210000000', '+351210000000'],
    ['of 4 digits', '1234', '1234'],
    ['of 20 digits', '1'.repeat(20), '1'.repeat(20)],
  ])('accepts a number %s', (_description, text, expectedNumber) => {
    expect(normalizePhoneNumber(text)).toBe(expectedNumber);
  });

  it.each(['', '123', '1'.repeat(21), '555 0142 ext 3', '*21*5550142#'])('rejects %j', text => {
    expect(normalizePhoneNumber(text)).toBeNull();
  });
});

describe('buildCallUrl', () => {
  it('keeps only the plus sign and the digits', () => {
    expect(buildCallUrl('+1 (202) 555-0142')).toBe('tel:+12025550142');
  });

  it.each([
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
    ['+44-(0)20-7946-0000', 'tel:+442079460000'],
    ['(+44) (0)20 7946 0000', 'tel:+442079460000'],
    ['+ 44 (0) 20 7946 0000', 'tel:+442079460000'],
    ['0044 (0)20 7946 0000', 'tel:00442079460000'],
  ])('drops the trunk prefix after the country code of %s', (number, expectedUrl) => {
    expect(buildCallUrl(number)).toBe(expectedUrl);
  });

  it('keeps the trunk prefix of a number without a country code', () => {
    expect(buildCallUrl('(0)20 7946 0000')).toBe('tel:02079460000');
  });
});
