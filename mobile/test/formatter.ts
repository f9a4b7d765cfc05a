import { createFormatter } from '../src/domain/formatting';

export const TEST_LOCALE = { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true };
export const formatter = createFormatter(TEST_LOCALE);
