import path from 'node:path';

import { generateCities } from './generateCities';
import { generateCitySearch } from './generateCitySearch';
import { generateCltdAssignment } from './generateCltdAssignment';
import { generateConstructions } from './generateConstructions';
import { generateEraDefaults } from './generateEraDefaults';
import { generateLoadTables } from './loadTables';

export const ASSET_DIRECTORY = path.join(__dirname, '../../assets/data');

export const generatorsByFileName: Record<string, () => object> = {
  // First, because the glazing constructions read the glass classes of this asset.
  'load-tables.json': generateLoadTables,
  'cities.json': generateCities,
  'city-search.json': generateCitySearch,
  'cltd-assignment.json': generateCltdAssignment,
  'constructions.json': generateConstructions,
  'era-defaults.json': generateEraDefaults,
};

function serializeValue(value: unknown): string {
  if (!Array.isArray(value)) return JSON.stringify(value);
  return `[\n${value.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}

/** Returns JSON with one table row a line: compact, yet a changed figure gives a short diff. */
export function serializeAsset(asset: object): string {
  const members = Object.entries(asset).map(([key, value]) => `"${key}":${serializeValue(value)}`);
  return `{\n${members.join(',\n')}\n}\n`;
}
