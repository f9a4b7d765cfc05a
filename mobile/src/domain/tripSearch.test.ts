import { buildBlock, buildChecklistItem, buildDocument } from '../../test/builders';
import { buildDatedTrip } from '../../test/datedTrips';
import type { TripDocument } from './tripDocument';
import { buildSearchIndex, parseSearchTerms, searchIndex } from './tripSearch';

function searchTrips(documents: TripDocument[], query: string) {
  return searchIndex(buildSearchIndex(documents), parseSearchTerms(query));
}

function buildNote(body: string) {
  return buildBlock('text', { payload: { body } });
}

describe('trip search', () => {
  it.each([
    ['PASTEIS', buildNote('Pastéis de Belém')],
    ['  belem\u200B   pastéis ', buildNote('Pastéis de Belém')],
    ['(a+b)*', buildNote('Gate (A+B)*')],
    ['京都', buildNote('明日は京都へ')],
    ['tickets', buildBlock('checklist', { payload: { items: [buildChecklistItem()] } })],
    ['brasilia', buildBlock('location', { payload: { address: 'Av. Brasília' } })],
    ['example.com', buildBlock('link')],
    ['castle', buildBlock('time')],
    ['+351210', buildBlock('phone')],
    ['riverside', buildBlock('image', { payload: { caption: 'The riverside' } })],
  ])('finds a block by the query "%s"', (query, block) => {
    const results = searchTrips([buildDocument({ blocks: [buildNote('Other'), block] })], query);

    expect(results.map(entry => entry.block)).toEqual([block]);
  });

  it('requires every word', () => {
    expect(searchTrips([buildDocument({ blocks: [buildNote('Tram 15')] })], 'tram 28')).toEqual([]);
  });

  it('finds nothing for a blank query', () => {
    expect(searchTrips([buildDocument()], '  ')).toEqual([]);
  });

  it('lists titles first, and then labels and blocks in display order', () => {
    const lisbon = buildDatedTrip({
      labels: { '2027-06-05': 'To Porto' },
      blocks: { '2027-06-05': [buildNote('Porto train')], '2027-06-03': [buildNote('Book Porto')] },
      tripInfoBlocks: [buildNote('Porto hotel')],
    });

    const results = searchTrips([lisbon, buildDatedTrip({ title: 'Porto' })], 'porto');

    expect(results.map(entry => [entry.text, entry.day?.number])).toEqual([
      ['Porto', undefined],
      ['Porto hotel', undefined],
      ['Book Porto', 1],
      ['To Porto', 3],
      ['Porto train', 3],
    ]);
  });
});
