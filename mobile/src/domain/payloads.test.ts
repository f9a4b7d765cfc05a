import { buildBlock, buildChecklistItem, buildDay, buildTrip } from '../../test/builders';
import { blockSchema, daySchema, tripSchema } from './records';

function parseBlock(kind, payload) {
  return blockSchema.safeParse(buildBlock(kind, { payload }));
}

describe('block payloads', () => {
  it.each(
    [
      ['text', { body: 'a'.repeat(5001) }, 'Use 5,000 characters or fewer'],
      [
        'checklist',
        { items: [buildChecklistItem({ text: 'a'.repeat(201) })] },
        'Use 200 characters or fewer',
      ],
      [
        'checklist',
        { items: Array(101).fill(buildChecklistItem()) },
        'A checklist holds up to 100 items',
      ],
      ['location', { lat: 90.1 }, 'Latitude must be between -90 and 90'],
      ['location', { lng: -180.1 }, 'Longitude must be between -180 and 180'],
      ['location', { name: '' }, 'Give this place a name'],
      ['link', { url: 'ftp://x' }, 'Use an http or https address'],
      ['time', { start: '24:00' }, 'Choose a time'],
      ['time', { start: '14:00', end: '14:00' }, 'End must be after start'],
      ['time', { text: 'a'.repeat(301) }, 'Use 300 characters or fewer'],
    ].map(([kind, payload, message]) => ({ kind, payload, message })),
  )('refuses an invalid $kind with "$message"', ({ kind, payload, message }) => {
    expect(parseBlock(kind, payload).error.issues[0].message).toBe(message);
  });

  it('counts an emoji as one character', () => {
    expect(parseBlock('text', { body: '🚆'.repeat(5000) }).success).toBe(true);
  });

  it('removes NUL and unpaired surrogates', () => {
    expect(parseBlock('text', { body: 'a\0b\uD83Dc🚆' }).data.payload).toEqual({ body: 'abc🚆' });
  });

  it('keeps leading spaces and blank lines', () => {
    expect(parseBlock('text', { body: '  a\n\nb' }).data.payload).toEqual({ body: '  a\n\nb' });
  });

  it('refuses a localUri outside the image directory', () => {
    expect(parseBlock('image', { localUri: '../photo.jpg' }).success).toBe(false);
  });
});

describe('trip and day fields', () => {
  it.each([0, 81])('refuses a title of %i characters', length => {
    expect(tripSchema.safeParse(buildTrip({ title: 'a'.repeat(length) })).success).toBe(false);
  });

  it('refuses a day label of 61 characters', () => {
    expect(daySchema.safeParse(buildDay({ label: 'a'.repeat(61) })).success).toBe(false);
  });
});
