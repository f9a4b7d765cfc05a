import { buildBlock, buildDay, buildDocument, NOW } from '../../test/builders';
import { formatter } from '../../test/formatter';
import { buildOneDayOutline } from '../../test/outlineBuilders';
import { parseCalendarEvents } from '../../test/parseCalendar';
import { buildCalendar, countCalendarDays } from './calendar';
import { buildOutline } from './outline';

function exportEvents(outline, now = NOW) {
  return parseCalendarEvents(buildCalendar(outline, formatter, new Date(now)));
}

function exportTimeEvent(payload) {
  const [, timeEvent] = exportEvents(buildOneDayOutline([buildBlock('time', { payload })]));
  return timeEvent;
}

describe('buildCalendar', () => {
  it('makes a dated day an all-day event that holds its plan', () => {
    expect(exportEvents(buildOneDayOutline([buildBlock('text')]))).toMatchObject([
      {
        summary: 'Lisbon: Belém',
        description: 'Skip the queue',
        start: '2027-06-04',
        end: '2027-06-05',
      },
    ]);
  });

  it('gives a time block floating times', () => {
    expect(exportTimeEvent({ start: '09:00', end: '10:30' })).toMatchObject({
      start: '2027-06-04T09:00:00',
      end: '2027-06-04T10:30:00',
    });
  });

  it('gives a time block without an end no duration', () => {
    expect(exportTimeEvent({ start: '23:30', end: null }).end).toBe('2027-06-04T23:30:00');
  });

  it('keeps commas, semicolons, backslashes, line breaks and emoji across folded lines', () => {
    const firstLine = `Tram, ferry; A\\B ${'🚋'.repeat(40)}`;
    const text = `${firstLine}\nEND:VEVENT\nŁódź`;

    expect(exportTimeEvent({ text })).toMatchObject({ summary: firstLine, description: text });
  });

  it('names a time block without text after the trip', () => {
    expect(exportTimeEvent({ text: '' }).summary).toBe('Lisbon');
  });

  it('uses the record IDs as UIDs', () => {
    const block = buildBlock('time');
    const outline = buildOneDayOutline([block]);

    const uids = exportEvents(outline).map(event => event.uid);

    expect(uids).toEqual([outline.sections[0].day.id, block.id]);
  });

  it('gives a later export a higher sequence', () => {
    const outline = buildOneDayOutline([]);

    const [earlierEvent] = exportEvents(outline, '2027-05-02T09:00:00Z');
    const [laterEvent] = exportEvents(outline, '2027-05-02T09:01:00Z');

    expect(laterEvent.sequence).toBeGreaterThan(earlierEvent.sequence);
  });

  it('exports a pinned time block once', () => {
    const events = exportEvents(buildOneDayOutline([buildBlock('time', { pinned: true })]));

    expect(events.map(event => event.summary)).toEqual(['Lisbon: Belém', 'Tram to the castle']);
  });

  it('omits time blocks that have no date', () => {
    const day = buildDay();
    const blocks = [buildBlock('time'), buildBlock('time', { dayId: day.id })];
    const outline = buildOutline(buildDocument({ days: [day], blocks }), null, formatter);

    expect(exportEvents(outline)).toEqual([]);
  });
});

describe('countCalendarDays', () => {
  it('counts dated and undated days, but not Trip Info', () => {
    const days = [buildDay({ date: '2027-06-03' }), buildDay(), buildDay()];
    const document = buildDocument({ days, blocks: [buildBlock('text')] });

    const outline = buildOutline(document, null, formatter);

    expect(countCalendarDays(outline)).toEqual({ dated: 1, undated: 2 });
  });
});
