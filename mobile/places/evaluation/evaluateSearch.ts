import { groupBy, mapValues } from 'lodash';

import { findExpectedRank, readLabelledQueries } from './labelledQueries';

interface QueryResult {
  rank: number;
  rankNearTrip: number;
}

/** About 5 km, so that the reference point is in the right city without giving the answer away. */
const REFERENCE_OFFSET_DEGREES = 0.045;

/** Prints the accuracy of place search on the query set `setName`, and every miss. */
async function evaluateSearch(setName: string): Promise<void> {
  const results = await Promise.all(
    readLabelledQueries(setName).map(async query => {
      const referencePoint = { lat: query.lat + REFERENCE_OFFSET_DEGREES, lng: query.lng };
      return {
        ...query,
        rank: await findExpectedRank(query),
        rankNearTrip: await findExpectedRank(query, referencePoint),
      };
    }),
  );
  const groups = { ...groupBy(results, 'category'), all: results };
  const misses = results.filter(result => result.rank > 5).map(result => result.query);
  console.table(mapValues(groups, summarizeResults));
  console.log(`Not in the top five: ${misses.join('; ') || 'none'}\n`);
}

function summarizeResults(results: QueryResult[]): Record<string, number> {
  return {
    queries: results.length,
    first: results.filter(result => result.rank === 1).length,
    'top five': results.filter(result => result.rank <= 5).length,
    'top five near the trip': results.filter(result => result.rankNearTrip <= 5).length,
  };
}

void evaluateSearch(process.argv[2] ?? 'held-out');
