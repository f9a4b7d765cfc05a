import { applyEdit, buildBlock, buildDay, buildDocument } from '../../../test/builders';
import { sortDays } from '../ordering';
import { addDay, deleteDay, setDayDate, swapDays } from './dayEdits';

const firstDay = buildDay({ date: '2027-06-03', label: 'Alfama' });
const emptyDay = buildDay({ date: '2027-06-04' });
const lastDay = buildDay({ date: '2027-06-05', label: 'Sintra' });
const block = buildBlock('text', { dayId: firstDay.id, pinned: true });
const document = buildDocument({
  trip: { startDate: '2027-06-03', endDate: '2027-06-05' },
  days: [firstDay, emptyDay, lastDay],
  blocks: [block],
});

describe('addDay', () => {
  it("adds the date after the trip's end", () => {
    expect(sortDays(applyEdit(document, addDay()).days)[3].date).toBe('2027-06-06');
  });

  it("extends the trip's dates", () => {
    expect(applyEdit(document, addDay()).trip.endDate).toBe('2027-06-06');
  });

  it('adds an undated day to a trip without dates', () => {
    expect(applyEdit(buildDocument(), addDay()).days).toMatchObject([{ date: null }]);
  });

  it('refuses day 367', () => {
    const fullTrip = buildDocument({ days: Array.from({ length: 366 }, () => buildDay()) });

    expect(() => applyEdit(fullTrip, addDay())).toThrow('A trip can have up to 366 days');
  });
});

describe('setDayDate', () => {
  it('replaces an empty day on that date', () => {
    const edited = applyEdit(document, setDayDate(lastDay.id, '2027-06-04'));

    expect(sortDays(edited.days).map(day => day.label)).toEqual(['Alfama', 'Sintra']);
  });

  it('keeps a planned day on that date', () => {
    expect(applyEdit(document, setDayDate(lastDay.id, '2027-06-03')).days).toHaveLength(3);
  });

  it("extends the trip's dates to an earlier date", () => {
    expect(applyEdit(document, setDayDate(lastDay.id, '2027-06-01')).trip.startDate).toBe(
      '2027-06-01',
    );
  });
});

describe('swapDays', () => {
  it('exchanges the dates and keeps the labels', () => {
    const edited = applyEdit(document, swapDays(firstDay.id, lastDay.id));

    expect(sortDays(edited.days).map(day => day.label)).toEqual(['Sintra', '', 'Alfama']);
  });

  it('exchanges two days that devices added concurrently with one sortIndex', () => {
    const days = sortDays([buildDay(), buildDay()]);

    const edited = applyEdit(buildDocument({ days }), swapDays(days[0].id, days[1].id));

    expect(sortDays(edited.days).map(day => day.id)).toEqual([days[1].id, days[0].id]);
  });
});

describe('deleteDay', () => {
  it('deletes its blocks on request', () => {
    expect(applyEdit(document, deleteDay(firstDay.id, 'delete')).blocks).toEqual([]);
  });

  it('moves its blocks to Trip Info, unpinned, on request', () => {
    const edited = applyEdit(document, deleteDay(firstDay.id, 'moveToTripInfo'));

    expect(edited.blocks).toMatchObject([{ id: block.id, dayId: null, pinned: false }]);
  });

  it("shortens the trip's dates for the last day", () => {
    expect(applyEdit(document, deleteDay(lastDay.id, 'delete')).trip.endDate).toBe('2027-06-04');
  });

  it("keeps the trip's dates for a day in the middle", () => {
    expect(applyEdit(document, deleteDay(emptyDay.id, 'delete')).trip).toBe(document.trip);
  });
});
