import fc from 'fast-check';

import { parsePastedText } from './pastedText';

describe('parsePastedText', () => {
  it.each([
    'Castle\nHill Road 1, Lisbon\nhttps://maps.google.com/?q=38.7139,-9.1334',
    'https://maps.apple.com/?address=Hill%20Road%201,%20Lisbon&ll=38.7139,-9.1334&q=Castle',
  ])('keeps the address of the shared place %j', text => {
    expect(parsePastedText(text)).toEqual({
      kind: 'location',
      payload: {
        name: 'Castle',
        lat: 38.7139,
        lng: -9.1334,
        address: 'Hill Road 1, Lisbon',
        note: null,
      },
    });
  });

  it.each([
    [
      'https://www.google.com/maps/place/Caf%C3%A9+Azul/@38.70,-9.20,14z/data=!3d38.7139!4d-9.1334',
      'Café Azul',
      null,
    ],
    ['https://maps.apple.com/place?coordinate=38.7139%2C-9.1334&name=Castle', 'Castle', null],
    ['38,7139 -9,1334', '', null],
    ['Viewpoint: 38.7139, -9.1334', 'Viewpoint', null],
    ['Viewpoint\n38.7139, -9.1334', 'Viewpoint', null],
    ['Meet here https://maps.apple.com/?ll=38.7139,-9.1334&q=Castle', 'Castle', 'Meet here'],
  ])('parses %j as a location', (text, name, note) => {
    expect(parsePastedText(text)).toEqual({
      kind: 'location',
      payload: { name, lat: 38.7139, lng: -9.1334, address: null, note },
    });
  });

  it.each([
    ['https://example.com/a?b=1#c\n', 'https://example.com/a?b=1#c', null],
    [' Example.com/a ', 'https://Example.com/a', null],
    ['www.example.museum', 'https://www.example.museum', null],
    ['\u200Ehttps://example.com', 'https://example.com', null],
    ['https://maps.app.goo.gl/Example1', 'https://maps.app.goo.gl/Example1', null],
    [
      'Café Azul\nhttps://maps.app.goo.gl/Example1',
      'https://maps.app.goo.gl/Example1',
      'Café Azul',
    ],
    ['Tickets: https://example.com', 'https://example.com', 'Tickets'],
    ['Tickets - example.com/buy', 'https://example.com/buy', 'Tickets'],
  ])('parses %j as a link', (text, url, title) => {
    expect(parsePastedText(text)).toEqual({ kind: 'link', payload: { url, title } });
  });

  it.each([
    ['\u202D+1\u00A0(202)\u00A0555\u20110142\u202C', '+1 (202) 555-0142', null],
    ['210 000 000', '210 000 000', null],
    ['01 99 00 12 34', '01 99 00 12 34', null],
    ['202-555-0142', '202-555-0142', null],
    ['tel:1820', '1820', null],
    ['Guesthouse: +351 210 000 000', '+351 210 000 000', 'Guesthouse'],
    ['Guesthouse\n(202) 555-0142', '(202) 555-0142', 'Guesthouse'],
    ['Taxi 210 000 000', '210 000 000', 'Taxi'],
  ])('parses %j as a phone number', (text, number, label) => {
    expect(parsePastedText(text)).toEqual({ kind: 'phone', payload: { number, label } });
  });

  it.each([
    ['14:00–15:30 Lunch', '14:00', '15:30', 'Lunch'],
    ['14:00 - 15:30: Lunch', '14:00', '15:30', 'Lunch'],
    ['2pm Lunch', '14:00', null, 'Lunch'],
    ['2:30\u202FPM – Lunch', '14:30', null, 'Lunch'],
    ['9 a.m. Tram 28', '09:00', null, 'Tram 28'],
    ['2-3pm Lunch', '14:00', '15:00', 'Lunch'],
    ['11-1pm Brunch', '11:00', '13:00', 'Brunch'],
    ['2pm to 3:30 Lunch', '14:00', '15:30', 'Lunch'],
    ['12am Night bus', '00:00', null, 'Night bus'],
    ['12pm', '12:00', null, ''],
    ['14h30 Déjeuner', '14:30', null, 'Déjeuner'],
    ['09.15 Ferry', '09:15', null, 'Ferry'],
    ['9:05 Train\r\nCoach 4, seat 12', '09:05', null, 'Train\nCoach 4, seat 12'],
    ['19:00 Dinner https://example.com', '19:00', null, 'Dinner https://example.com'],
  ])('parses %j as a time', (pastedText, start, end, text) => {
    expect(parsePastedText(pastedText)).toEqual({ kind: 'time', payload: { start, end, text } });
  });

  it.each([
    '- Hat\n- Water',
    '• Hat\r\n\r\n•Water\r\n',
    '  * Hat\n  * Water',
    '☐ Hat\n[] Water',
    '\t◦\tHat\n\t◦\tWater',
  ])('parses %j as a checklist', text => {
    const items = [
      { text: 'Hat', done: false },
      { text: 'Water', done: false },
    ];
    expect(parsePastedText(text)).toEqual({ kind: 'checklist', payload: { title: null, items } });
  });

  it.each(['- [x] Hat', '[X] Hat', '☑️ Hat', '✅ Hat'])('parses %j as a checked item', text => {
    expect(parsePastedText(text).payload).toEqual({
      title: null,
      items: [{ text: 'Hat', done: true }],
    });
  });

  it('uses the line above a list as its title', () => {
    expect(parsePastedText('Day bag:\n- Hat\n- Water').payload).toMatchObject({ title: 'Day bag' });
  });

  it.each([
    ['a sentence', 'Skip the queue'],
    ['a file name', 'ticket.pdf'],
    ['a missing space', 'St.Pancras'],
    ['an email address', 'desk@example.com'],
    ['another scheme', 'javascript:alert(1)'],
    ['text after a link', 'https://example.com/a is the site'],
    ['a sentence that ends in a link', 'Book at https://example.com/a.'],
    ['two links', 'https://example.com\nhttps://example.org'],
    ['two lines above a link', 'Café Azul\nOpen late\nhttps://example.com'],
    ['a date', '2027-06-03'],
    ['a door code', '4821'],
    ['a postcode', '1100-148'],
    ['a booking number', 'Booking 4820193755'],
    ['a card number', '4111 1111 1111 1111'],
    ['two phone numbers', '210 0000\n210 0001'],
    ['a price', '12.50 per person'],
    ['two prices', '12.50, 13.99'],
    ['prices in thousands', '1,200 1,500'],
    ['an unevenly spaced time range', '10.30 -11.45'],
    ['a duration', '2h30 by train'],
    ['a count', '2 amazing days'],
    ['a count after a time', '14:00 - 15 people'],
    ['an impossible time', '25:00 Lunch'],
    ['an impossible end', '2pm-14am Lunch'],
    ['an overnight range', '22:40–06:15 Night train'],
    ['a schedule', '09:00 Tram\n11:00 Castle'],
    ['a time with over-long text', `09:00 ${'a'.repeat(301)}`],
    ['one dash', '- see you there'],
    ['negative numbers', '-5 at night\n-1 by day'],
    ['a list with a closing remark', '- Hat\n- Water\nSee you at nine'],
    ['a numbered list', '1. Tram\n2. Castle'],
    ['101 items', Array(101).fill('- Hat').join('\n')],
    ['an over-long item', `- Hat\n- ${'a'.repeat(201)}`],
    ['over-long text', 'word '.repeat(200_000).trim()],
  ])('keeps %s whole as text', (_description, body) => {
    expect(parsePastedText(body)).toEqual({ kind: 'text', payload: { body } });
  });

  it('drops no word from any mix of words, times, numbers, links and bullets', () => {
    const words = ['Lunch', 'Belém', '京都', '🚆', 'example.com/a', '555-0142'];
    const token = fc.constantFrom(...words, '14:00', '2pm', '-', '[x]', '+1', '38.7139,-9.1334');
    const tokens = fc.array(fc.tuple(token, fc.constantFrom(' ', '\n', ': ')), { maxLength: 6 });
    const countWords = (text: string) => words.map(word => text.split(word).length);

    fc.assert(
      fc.property(tokens, parts => {
        const text = parts.flat().join('');
        expect(countWords(JSON.stringify(parsePastedText(text).payload))).toEqual(countWords(text));
      }),
      { numRuns: 3000, seed: 1 },
    );
  });
});
