import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** @param columns - Column names, for a file without a header row. */
export function readTsvFile<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
  columns?: string[],
): Row[] {
  const options = {
    columns: columns ?? true,
    delimiter: '\t',
    quote: false,
    relaxColumnCountLess: true,
  };
  return z.array(rowSchema).parse(parse(readFileSync(filePath), options));
}

/** Reads a JSON array from a package. An `import` would make the compiler parse the file. */
export function readPackageData<Row>(moduleName: string, rowSchema: z.ZodType<Row>): Row[] {
  return z.array(rowSchema).parse(JSON.parse(readFileSync(require.resolve(moduleName), 'utf8')));
}
