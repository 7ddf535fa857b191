import { z } from 'zod';

import type { Construction } from '../../src/catalog/constructions';
import type { EraConstructionNumbers, EraDefaultsAsset } from '../../src/catalog/eraDefaults';
import { defineConstructions } from './generateConstructions';
import { numberCell, readSourceTable } from './readSourceTable';

const houseSchema = z.object({
  fromYear: numberCell,
  climateZone: z.string(),
  basis: z.enum(['stock', 'code']),
  wallCavityR: numberCell,
  wallFoamR: numberCell,
  ceilingR: numberCell,
  floorR: numberCell,
  basementWallR: numberCell,
  slabEdgeR: numberCell,
  windowUFactor: numberCell,
  windowShgc: numberCell,
  heatingAch: numberCell,
});
type House = z.infer<typeof houseSchema>;

/** Returns the number of the first construction that matches `pattern` at the lowest finite cost. */
function selectNumber(
  library: Construction[],
  pattern: RegExp,
  getCost: (construction: Construction) => number,
): string {
  const [best] = library
    .filter((construction) => pattern.test(construction.number) && getCost(construction) < Infinity)
    .sort((a, b) => getCost(a) - getCost(b));
  if (!best) throw new RangeError(`No suitable construction number matches pattern ${pattern}`);
  return best.number;
}

function selectConstructionNumbers(house: House, library: Construction[]): EraConstructionNumbers {
  // Insulation is never rounded up, which would understate the load.
  const selectByRValue = (pattern: RegExp, maxRValue: number): string =>
    selectNumber(library, pattern, ({ insulationRValue = Infinity }) =>
      insulationRValue <= maxRValue ? maxRValue - insulationRValue : Infinity,
    );
  const foamCode = house.wallFoamR > 0 ? `\\+${house.wallFoamR}` : '';
  // Code rows give limits rather than products; a house built to code has double-pane glass.
  const windowPattern = house.basis === 'code' ? /^G1A-2[^+]*$/ : /^G1A-/;

  return {
    wall: selectByRValue(
      new RegExp(`^W12[AB]-\\d+${foamCode}-W$`),
      house.wallCavityR + house.wallFoamR,
    ),
    garageWall: selectByRValue(/^W12P-/, house.wallCavityR),
    basementWall: selectByRValue(/^W15-0(\+\d+)?-C$/, house.basementWallR),
    atticCeiling: selectByRValue(/^C16A-\d+-24$/, house.ceilingR),
    roof: selectByRValue(/^R18A-.*-A$/, house.ceilingR),
    slab: selectByRValue(/^F22[AB]-\d+-M$/, house.slabEdgeR),
    basementFloor: 'F21A-28',
    floorOverVentedCrawlspace: selectByRValue(/^F19A-\d+-C$/, house.floorR),
    floorOverSealedCrawlspace: selectByRValue(/^F19B-\d+-C$/, house.floorR),
    floorOverGarage: selectByRValue(/^F19C-\d+-C$/, house.floorR),
    floorOverOutdoors: selectByRValue(/^F20A-\d+-C$/, house.floorR),
    window: selectNumber(library, windowPattern, ({ uFactor, shgc = Infinity }) =>
      Math.hypot(uFactor - house.windowUFactor, shgc - house.windowShgc),
    ),
    door: house.basis === 'code' ? 'D11B-FG' : 'D11A-SC',
  };
}

export function generateEraDefaults(): EraDefaultsAsset {
  const library = defineConstructions();
  const houses = readSourceTable('era-houses.csv', houseSchema).map((house) => ({
    fromYear: house.fromYear,
    climateZone: house.climateZone,
    basis: house.basis,
    heatingAch: house.heatingAch,
    constructionNumbers: selectConstructionNumbers(house, library),
  }));
  return { houses };
}
