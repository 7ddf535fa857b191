import path from 'node:path';

import { z } from 'zod';

import { getConstruction } from '../../src/catalog/constructions';
import { numberCell, readCsvTable } from './readSourceTable';

/** The tolerances apply to the computed U-factor, which the library rounds to three decimals. */
const MAX_ROUNDING_ERROR = 0.0005;

const publishedRows = readCsvTable(
  path.join(__dirname, '../../test/fixtures/published-constructions.csv'),
  z.object({ number: z.string(), publishedUFactor: numberCell, tolerancePct: numberCell }),
);

describe('the bundled constructions', () => {
  it.each(['wall', 'ceiling', 'roof', 'floor'])(
    'agree with every matching published %s',
    (category) => {
      const comparisons = publishedRows
        .map((row) => ({ ...row, ...getConstruction(row.number) }))
        .filter((row) => row.category === category);
      const outliers = comparisons.filter(
        (row) =>
          Math.abs(row.uFactor - row.publishedUFactor) >
          (row.publishedUFactor * row.tolerancePct) / 100 + MAX_ROUNDING_ERROR,
      );

      expect(comparisons.length).toBeGreaterThan(15);
      expect(outliers).toEqual([]);
    },
  );
});
