import { applyEdit, buildDay, buildDocument, buildEditContext } from '../../../test/builders';
import { LimitError } from '../limits';
import { listBlocks, sortDays } from '../ordering';
import { addBlock } from './blockEdits';
import { getRangeShift, listDaysLosingDate, setTripDates, shiftTripDates } from './dateEdits';
import { createTrip } from './tripCreation';

function toJuneDate(dayOfMonth) {
  return `2027-06-${String(dayOfMonth).padStart(2, '0')}`;
}

function buildJuneRange(firstDay, lastDay) {
  return { startDate: toJuneDate(firstDay), endDate: toJuneDate(lastDay) };
}

/** Each of `plannedDays` gets one block with the text "Plan <day>". */
function buildJuneTrip(firstDay, lastDay, plannedDays = []) {
  const range = buildJuneRange(firstDay, lastDay);
  let document = createTrip({ title: 'Lisbon', coverEmoji: null, range }, buildEditContext());
  for (const plannedDay of plannedDays) {
    const day = document.days.find(({ date }) => date === toJuneDate(plannedDay));
    document = applyEdit(
      document,
      addBlock(day.id, { kind: 'text', payload: { body: `Plan ${plannedDay}` } }),
    );
  }
  return document;
}

function summarizeDays(document) {
  return sortDays(document.days).map(day => [
    day.date,
    ...listBlocks(document, day.id).map(block => block.payload.body),
  ]);
}

describe('setTripDates', () => {
  it('adds an empty day for an earlier start and leaves blocks on their dates', () => {
    const edited = applyEdit(buildJuneTrip(10, 12, [11]), setTripDates(buildJuneRange(9, 12)));

    expect(summarizeDays(edited)).toEqual([
      ['2027-06-09'],
      ['2027-06-10'],
      ['2027-06-11', 'Plan 11'],
      ['2027-06-12'],
    ]);
  });

  it('keeps only the days with blocks, undated, when the range is shortened', () => {
    const edited = applyEdit(buildJuneTrip(1, 7, [7]), setTripDates(buildJuneRange(1, 5)));

    expect(summarizeDays(edited).slice(4)).toEqual([['2027-06-05'], [null, 'Plan 7']]);
  });

  it('keeps a day that has only a label', () => {
    const day = buildDay({ date: '2027-06-07', label: 'Sintra' });
    const document = buildDocument({ trip: buildJuneRange(7, 7), days: [day] });

    const edited = applyEdit(document, setTripDates(buildJuneRange(1, 1)));

    expect(sortDays(edited.days)[1]).toMatchObject({ date: null, label: 'Sintra' });
  });

  it('keeps undated days in their former order', () => {
    const edited = applyEdit(buildJuneTrip(3, 5, [3, 4, 5]), setTripDates(buildJuneRange(10, 12)));

    expect(summarizeDays(edited).slice(3)).toEqual([
      [null, 'Plan 3'],
      [null, 'Plan 4'],
      [null, 'Plan 5'],
    ]);
  });

  it('keeps the order of the days when the range is shortened twice', () => {
    const shortened = applyEdit(buildJuneTrip(3, 5, [4, 5]), setTripDates(buildJuneRange(3, 4)));

    const edited = applyEdit(shortened, setTripDates(buildJuneRange(3, 3)));

    expect(summarizeDays(edited)).toEqual([['2027-06-03'], [null, 'Plan 4'], [null, 'Plan 5']]);
  });

  it('keeps an undated day last when the dates are cleared', () => {
    const shortened = applyEdit(buildJuneTrip(3, 4, [3, 4]), setTripDates(buildJuneRange(3, 3)));

    const edited = applyEdit(shortened, setTripDates(null));

    expect(summarizeDays(edited)).toEqual([
      [null, 'Plan 3'],
      [null, 'Plan 4'],
    ]);
  });

  it('keeps every day when the dates are cleared', () => {
    const edited = applyEdit(buildJuneTrip(3, 4, [4]), setTripDates(null));

    expect(summarizeDays(edited)).toEqual([[null], [null, 'Plan 4']]);
  });

  it("gives a trip's first dates to its undated days", () => {
    const undatedTrip = applyEdit(buildJuneTrip(3, 4, [4]), setTripDates(null));

    const edited = applyEdit(undatedTrip, setTripDates(buildJuneRange(20, 22)));

    expect(summarizeDays(edited)).toEqual([
      ['2027-06-20'],
      ['2027-06-21', 'Plan 4'],
      ['2027-06-22'],
    ]);
  });

  it('queues the deleted day of a shared trip before the day that replaces it', () => {
    const oldDay = buildDay({ date: '2027-06-07' });
    const trip = { ...buildJuneRange(7, 7), isShared: true };

    const edited = applyEdit(
      buildDocument({ trip, days: [oldDay] }),
      setTripDates(buildJuneRange(1, 1)),
    );

    expect(edited.sync.queue).toEqual([edited.trip.id, oldDay.id, edited.days[0].id]);
  });

  it('refuses a range of 367 days', () => {
    const edit = setTripDates({ startDate: '2027-01-01', endDate: '2028-01-02' });

    expect(() => applyEdit(buildDocument(), edit)).toThrow(LimitError);
  });
});

describe('listDaysLosingDate', () => {
  it('lists only the days with content', () => {
    const days = listDaysLosingDate(buildJuneTrip(1, 7, [7]), buildJuneRange(1, 5));

    expect(days.map(day => day.date)).toEqual(['2027-06-07']);
  });
});

describe('getRangeShift', () => {
  it('returns the offset when both ends move equally', () => {
    expect(getRangeShift(buildJuneTrip(3, 5), buildJuneRange(10, 12))).toBe(7);
  });

  it('returns null when the length changes', () => {
    expect(getRangeShift(buildJuneTrip(3, 5), buildJuneRange(10, 13))).toBeNull();
  });
});

describe('shiftTripDates', () => {
  it('moves the plan with the dates', () => {
    const edited = applyEdit(buildJuneTrip(3, 4, [3, 4]), shiftTripDates(7));

    expect(summarizeDays(edited)).toEqual([
      ['2027-06-10', 'Plan 3'],
      ['2027-06-11', 'Plan 4'],
    ]);
  });
});
