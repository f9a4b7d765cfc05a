import { buildBlock } from '../../test/builders';
import { suggestEndTime, suggestStartTime } from './timeSuggestions';

describe('suggestStartTime', () => {
  it('starts a day without times at 09:00', () => {
    expect(suggestStartTime([buildBlock('text')])).toBe('09:00');
  });

  it('continues from the end of the last time block', () => {
    const lunch = buildBlock('time', { payload: { start: '13:00', end: '14:30' } });

    expect(suggestStartTime([buildBlock('time'), lunch, buildBlock('text')])).toBe('14:30');
  });

  it('allows an hour for a last time block without an end', () => {
    expect(suggestStartTime([buildBlock('time', { payload: { start: '13:15' } })])).toBe('14:15');
  });
});

describe('suggestEndTime', () => {
  it('does not pass midnight', () => {
    expect(suggestEndTime('23:30')).toBe('23:59');
  });
});
