import mergeTable from '../../../contracts/merge-cases.json';
import { mergeBlock, mergeDay, mergeTrip } from './merge';

const MERGE_FUNCTIONS = { trip: mergeTrip, day: mergeDay, block: mergeBlock };

describe.each(mergeTable.cases)('$name', ({ type, stored, incoming, expected }) => {
  const mergeRecord = MERGE_FUNCTIONS[type];
  const local = { ...mergeTable.base[type], ...incoming };
  const remote = { ...mergeTable.base[type], ...stored };

  it('gives the same record as the server', () => {
    expect(mergeRecord({ local, remote, source: 'server' })).toEqual({
      ...mergeTable.base[type],
      ...expected,
    });
  });

  it('gives the same record on both iCloud devices', () => {
    expect(mergeRecord({ local, remote, source: 'icloud' })).toEqual(
      mergeRecord({ local: remote, remote: local, source: 'icloud' }),
    );
  });
});
