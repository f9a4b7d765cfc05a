import {
  buildBlock,
  buildChecklistItem,
  buildDay,
  buildDocument,
  buildEditContext,
} from '../../../test/builders';
import { listRecordIds, tripDocumentSchema } from '../tripDocument';
import { copyTrip, createTrip } from './tripCreation';

function createLisbon(range) {
  return createTrip({ title: 'Lisbon', coverEmoji: '🚋', range }, buildEditContext());
}

describe('createTrip', () => {
  const range = { startDate: '2027-06-03', endDate: '2027-06-05' };

  it('creates one day for each date', () => {
    expect(createLisbon(range).days.map(day => day.date)).toEqual([
      '2027-06-03',
      '2027-06-04',
      '2027-06-05',
    ]);
  });

  it('creates no day without dates', () => {
    expect(createLisbon(null).days).toEqual([]);
  });

  it('creates a document in the stored format', () => {
    const document = createLisbon(range);

    expect(tripDocumentSchema.parse(document)).toEqual(document);
  });
});

describe('copyTrip', () => {
  const day = buildDay({ date: '2027-06-03' });
  const source = buildDocument({
    trip: { startDate: '2027-06-03', endDate: '2027-06-03', isShared: true, ownerId: 'owner' },
    days: [day],
    blocks: [
      buildBlock('checklist', {
        dayId: day.id,
        payload: { items: [buildChecklistItem({ done: true })] },
      }),
      buildBlock('image', { payload: { remotePath: '/media/photo.jpg' } }),
    ],
  });

  function copySource(options = {}) {
    return copyTrip(source, { title: 'Lisbon again', ...options }, buildEditContext());
  }

  it('makes a private trip', () => {
    expect(copySource().trip).toMatchObject({ isShared: false, ownerId: null });
  });

  it('shares no record ID with the source', () => {
    const sourceIds = listRecordIds(source);

    expect(listRecordIds(copySource()).filter(id => sourceIds.includes(id))).toEqual([]);
  });

  it('keeps each block on the copy of its day', () => {
    const copy = copySource();

    expect(copy.blocks.map(block => block.dayId)).toEqual([copy.days[0].id, null]);
  });

  it("keeps an image's file but not its path on the server", () => {
    expect(copySource().blocks[1].payload).toMatchObject({
      localUri: 'photo.jpg',
      remotePath: null,
    });
  });

  it('moves the days to a new start date', () => {
    expect(copySource({ startDate: '2028-04-01' }).days).toMatchObject([{ date: '2028-04-01' }]);
  });

  it.each([true, false])('follows shouldUncheck = %s', shouldUncheck => {
    expect(copySource({ shouldUncheck }).blocks[0].payload.items[0].done).toBe(!shouldUncheck);
  });
});
