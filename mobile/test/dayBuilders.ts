import type { Block } from '../src/domain/records';
import { buildBlock, buildChecklistItem, buildDay, buildDocument } from './builders';

export const FIRST_DAY_ID = '00000000-0000-4000-8000-0000000000d1';
export const SECOND_DAY_ID = '00000000-0000-4000-8000-0000000000d2';

/** Builds "Lisbon", 3–4 June 2027, with `blocks` in that order on its first day. */
export function buildDayDocument(blocks: Block[] = []) {
  return buildDocument({
    trip: { startDate: '2027-06-03', endDate: '2027-06-04' },
    days: [
      buildDay({ id: FIRST_DAY_ID, date: '2027-06-03' }),
      buildDay({ id: SECOND_DAY_ID, date: '2027-06-04', label: 'Belém' }),
    ],
    blocks: blocks.map((block, index) => ({
      ...block,
      dayId: FIRST_DAY_ID,
      sortIndex: (index + 1) * 1000,
    })),
  });
}

export function buildTextBlocks(...bodies: string[]) {
  return bodies.map(body => buildBlock('text', { payload: { body } }));
}

/** Builds the text blocks "Note 1" to "Note `count`". */
export function buildNumberedBlocks(count: number) {
  return buildTextBlocks(...Array.from({ length: count }, (_, index) => `Note ${index + 1}`));
}

/** Builds "Day bag" with the items Tickets (checked), Sunscreen and Water. */
export function buildDayBagChecklist({ pinned = false } = {}) {
  const items = [
    buildChecklistItem({ text: 'Tickets', done: true }),
    buildChecklistItem({ text: 'Sunscreen' }),
    buildChecklistItem({ text: 'Water' }),
  ];
  return buildBlock('checklist', { pinned, payload: { title: 'Day bag', items } });
}
