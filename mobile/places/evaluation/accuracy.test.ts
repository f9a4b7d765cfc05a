import { findExpectedRank, readLabelledQueries } from './labelledQueries';

describe('place search', () => {
  it('has the labelled place in the top five for 98% of the tuning queries', async () => {
    const queries = readLabelledQueries('tuning');

    const ranks = await Promise.all(queries.map(query => findExpectedRank(query)));

    expect(ranks.filter(rank => rank <= 5).length / queries.length).toBeGreaterThanOrEqual(0.98);
  });
});
