import { buildBlock, buildDay, buildDocument, buildTrip, NOW } from '../../test/builders';
import { buildDatedTrip } from '../../test/datedTrips';
import {
  findNextTimeBlock,
  findTodayPlan,
  formatCountdown,
  formatTripStatus,
  groupTrips,
} from './today';

const TODAY = '2027-06-04';
const MORNING = new Date(`${TODAY}T10:00`);

function buildTimeBlock(start: string, dayId: string | null = null) {
  return buildBlock('time', { dayId, payload: { start } });
}

describe('groupTrips', () => {
  const marchTrip = buildTrip({ startDate: '2027-03-12', endDate: '2027-03-14' });
  const juneTrip = buildTrip({ startDate: '2027-06-03', endDate: '2027-06-05' });
  const octoberTrip = buildTrip({ startDate: '2027-10-09', endDate: '2027-10-22' });
  const undatedTrip = buildTrip();

  it.each(['2027-06-03', '2027-06-05'])('features the running trip on %s', today => {
    expect(groupTrips([undatedTrip, octoberTrip, juneTrip, marchTrip], today)).toEqual({
      featured: [juneTrip],
      upcoming: [octoberTrip, undatedTrip],
      past: [marchTrip],
    });
  });

  it('features the next trip when none is running', () => {
    const groups = groupTrips([octoberTrip, juneTrip], '2027-05-01');

    expect(groups).toEqual({ featured: [juneTrip], upcoming: [octoberTrip], past: [] });
  });

  it('features overlapping trips, latest start first', () => {
    const summerTrip = buildTrip({ startDate: '2027-06-01', endDate: '2027-08-31' });

    expect(groupTrips([summerTrip, juneTrip], TODAY).featured).toEqual([juneTrip, summerTrip]);
  });

  it('does not feature an undated trip', () => {
    expect(groupTrips([undatedTrip], TODAY).featured).toEqual([]);
  });

  it('lists the latest past trip first', () => {
    expect(groupTrips([marchTrip, juneTrip], '2027-06-06').past).toEqual([juneTrip, marchTrip]);
  });

  it('omits a deleted trip', () => {
    expect(groupTrips([buildTrip({ deletedAt: NOW })], TODAY).upcoming).toEqual([]);
  });
});

describe('findNextTimeBlock', () => {
  const today = buildDay({ date: TODAY });

  it('finds the earliest remaining start, whatever the order', () => {
    const blocks = ['18:00', '09:00', '10:30'].map(start => buildTimeBlock(start));

    expect(findNextTimeBlock(today, blocks, MORNING)).toBe(blocks[2]);
  });

  it('keeps a block during the minute in which it starts', () => {
    const block = buildTimeBlock('10:00');

    expect(findNextTimeBlock(today, [block], new Date(`${TODAY}T10:00:59`))).toBe(block);
  });

  it('finds nothing after the last start', () => {
    expect(findNextTimeBlock(today, [buildTimeBlock('09:59')], MORNING)).toBeUndefined();
  });

  it('finds nothing on another day', () => {
    const tomorrow = buildDay({ date: '2027-06-05' });

    expect(findNextTimeBlock(tomorrow, [buildTimeBlock('18:00')], MORNING)).toBeUndefined();
  });
});

describe('findTodayPlan', () => {
  it('chooses the day with the next time block when two days share the date', () => {
    const firstDay = buildDay({ date: TODAY, sortIndex: 1000 });
    const secondDay = buildDay({ date: TODAY, sortIndex: 2000 });
    const blocks = [buildTimeBlock('18:00', firstDay.id), buildTimeBlock('11:00', secondDay.id)];

    const plan = findTodayPlan(buildDocument({ days: [firstDay, secondDay], blocks }), MORNING);

    expect(plan?.day).toBe(secondDay);
  });

  it('finds nothing when today has no day', () => {
    expect(findTodayPlan(buildDocument({ days: [buildDay()] }), MORNING)).toBeUndefined();
  });
});

describe('formatTripStatus', () => {
  it('counts down before the trip', () => {
    expect(formatTripStatus(buildDatedTrip(), '2027-06-02')).toBe('Starts tomorrow');
  });

  it('numbers today as the day list does after a day was deleted', () => {
    const document = buildDatedTrip();
    const days = document.days.filter(day => day.date !== TODAY);

    expect(formatTripStatus({ ...document, days }, '2027-06-05')).toBe('Day 2 of 2');
  });

  it('counts by the calendar when today has no day', () => {
    expect(formatTripStatus({ ...buildDatedTrip(), days: [] }, TODAY)).toBe('Day 2 of 3');
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-06-05', 'tomorrow'],
    ['2027-07-04', 'in 30 days'],
    ['2027-07-16', 'in 6 weeks'],
    ['2027-10-09', 'in 4 months'],
    ['2029-05-01', 'in 2 years'],
  ])('describes %s as "%s"', (startDate, expected) => {
    expect(formatCountdown(TODAY, startDate)).toBe(expected);
  });
});
