import { buildBlock, buildChecklistItem, buildDocument } from '../../test/builders';
import { formatter } from '../../test/formatter';
import { buildOneDayOutline } from '../../test/outlineBuilders';
import { buildOutline } from './outline';
import { buildPlainText, formatBlock } from './plainText';

describe('buildPlainText', () => {
  it('lists the title, the dates, Trip Info and the days', () => {
    const outline = buildOneDayOutline([buildBlock('time', { pinned: true })], {
      coverEmoji: '🚋',
    });

    expect(buildPlainText(outline, formatter).split('\n\n')).toEqual([
      '🚋 Lisbon\n4 Jun 2027 · 1 day',
      '━━ Trip Info ━━',
      '📌 Day 1 · Fri 4 Jun\n09:00 · Tram to the castle',
      '━━ Belém · Day 1 · Fri 4 Jun ━━',
      '09:00 · Tram to the castle',
    ]);
  });

  it('marks an empty day', () => {
    expect(buildPlainText(buildOneDayOutline([]), formatter)).toMatch(/Jun ━━\n\nNothing planned$/);
  });

  it('marks an empty trip', () => {
    const outline = buildOutline(buildDocument(), null, formatter);

    expect(buildPlainText(outline, formatter)).toBe('Lisbon\n\nNothing planned');
  });
});

describe('formatBlock', () => {
  const items = [buildChecklistItem({ done: true }), buildChecklistItem({ text: 'Water' })];

  it.each([
    ['text', { body: 'A < B\n  & C' }, 'A < B\n  & C'],
    ['checklist', { items }, 'Day bag\n☑ Tickets\n☐ Water'],
    [
      'location',
      { address: 'Av. Brasília', note: 'Go early' },
      '📍 Belém Tower\nAv. Brasília\n38.69160, -9.21600\nGo early',
    ],
    ['link', { title: 'Tickets' }, '🔗 Tickets\nhttps://example.com'],
    ['link', { title: null }, '🔗 https://example.com'],
    ['time', { end: '10:30' }, '09:00 – 10:30 · Tram to the castle'],
    ['phone', { label: 'Taxi' }, '📞 Taxi: +351 210 000 000'],
    ['image', { caption: 'The river' }, '📷 Image: The river'],
  ])('formats a %s block', (kind, payload, expected) => {
    expect(formatBlock(buildBlock(kind, { payload }), formatter)).toBe(expected);
  });
});
