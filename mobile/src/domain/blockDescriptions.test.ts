import { buildBlock, buildDocument, CREATED_AT, TRIP_ID } from '../../test/builders';
import { buildDayBagChecklist } from '../../test/dayBuilders';
import { formatter } from '../../test/formatter';
import { formatBlockSummary, formatBlockTitle, formatLastEdit } from './blockDescriptions';

describe('formatBlockTitle', () => {
  it.each([
    ['First line', buildBlock('text', { payload: { body: '\n  First line \nSecond line' } })],
    [`${'🚆'.repeat(80)}…`, buildBlock('text', { payload: { body: '🚆'.repeat(81) } })],
    ['example.com', buildBlock('link', { payload: { url: 'https://www.example.com/a' } })],
    ['+351 210 000 000', buildBlock('phone')],
    ['Image', buildBlock('image')],
  ])('returns %s', (expectedTitle, block) => {
    expect(formatBlockTitle(block)).toBe(expectedTitle);
  });
});

describe('formatBlockSummary', () => {
  it('counts the checked items of a checklist', () => {
    expect(formatBlockSummary(buildDayBagChecklist(), formatter)).toBe('Checklist · 1 of 3 done');
  });
});

describe('formatLastEdit', () => {
  const sharedDocument = buildDocument({
    trip: { isShared: true },
    sync: { accountId: 'owner-id' },
    members: [
      {
        tripId: TRIP_ID,
        userId: 'editor-id',
        role: 'editor',
        displayName: 'Editor',
        joinedAt: CREATED_AT,
      },
    ],
  });

  it.each([
    ['editor-id', 'Edited by Editor · 1 May, 09:00'],
    ['owner-id', 'Edited by you · 1 May, 09:00'],
    ['removed-id', 'Edited by a former member · 1 May, 09:00'],
  ])('names the account %s', (updatedBy, expectedText) => {
    const updatedAt = new Date('2027-05-01T09:00').toISOString();
    const block = buildBlock('text', { updatedBy, updatedAt });

    expect(formatLastEdit(sharedDocument, block, formatter)).toBe(expectedText);
  });

  it('returns null on a private trip', () => {
    const block = buildBlock('text', { updatedBy: 'editor-id' });

    expect(formatLastEdit(buildDocument(), block, formatter)).toBeNull();
  });
});
