import { buildBlock, buildDay, buildDocument } from '../../test/builders';
import { formatter } from '../../test/formatter';
import { buildOneDayOutline } from '../../test/outlineBuilders';
import { buildOutline, listOutlineBlocks } from './outline';

const firstDay = buildDay({ label: 'Alfama', date: '2027-06-03' });
const secondDay = buildDay({ date: '2027-06-04' });
const undatedDay = buildDay({ label: 'Ideas' });
const tripInfoBlock = buildBlock('phone');
const firstPinnedBlock = buildBlock('time', { dayId: firstDay.id, pinned: true });
const secondPinnedBlock = buildBlock('link', { dayId: secondDay.id, pinned: true });
const document = buildDocument({
  trip: { startDate: '2027-06-03', endDate: '2027-06-04' },
  days: [undatedDay, secondDay, firstDay],
  blocks: [secondPinnedBlock, firstPinnedBlock, tripInfoBlock],
});

describe('buildOutline', () => {
  it('orders Trip Info, dated days and undated days', () => {
    const { sections } = buildOutline(document, null, formatter);

    expect(sections.map(({ title }) => title)).toEqual(['Trip Info', 'Alfama', 'Day 2', 'Ideas']);
  });

  it('lists trip-level blocks and then pinned blocks with their source days', () => {
    const [tripInfo] = buildOutline(document, null, formatter).sections;

    expect(tripInfo.entries).toEqual([
      { block: tripInfoBlock },
      { block: firstPinnedBlock, sourceDay: 'Day 1 · Thu 3 Jun' },
      { block: secondPinnedBlock, sourceDay: 'Day 2 · Fri 4 Jun' },
    ]);
  });

  it('omits an empty Trip Info', () => {
    expect(buildOneDayOutline([]).sections.map(({ title }) => title)).toEqual(['Belém']);
  });

  it('holds only the blocks of the chosen day', () => {
    const outline = buildOutline(document, secondDay.id, formatter);

    expect(listOutlineBlocks(outline)).toEqual([secondPinnedBlock]);
  });

  it('covers the whole trip if the chosen day was deleted', () => {
    expect(buildOutline(document, 'deleted-day', formatter).sections).toHaveLength(4);
  });

  it.each([
    ['3–4 Jun 2027 · 3 days', null],
    ['3–4 Jun 2027 · Day 2 of 3', secondDay.id],
  ])('has the subtitle %s', (expected, dayId) => {
    expect(buildOutline(document, dayId, formatter).subtitle).toBe(expected);
  });

  it('has no subtitle for a trip without dates and days', () => {
    expect(buildOutline(buildDocument(), null, formatter).subtitle).toBe('');
  });
});
