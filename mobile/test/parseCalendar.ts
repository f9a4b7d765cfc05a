import ICAL from 'ical.js';

/** Reads an iCalendar file with a parser that is independent of the app's generator. */
export function parseCalendarEvents(calendar: string) {
  return ICAL.Component.fromString(calendar)
    .getAllSubcomponents('vevent')
    .map(component => {
      const { uid, sequence, summary, description, startDate, endDate } = new ICAL.Event(component);
      return { uid, sequence, summary, description, start: `${startDate}`, end: `${endDate}` };
    });
}
