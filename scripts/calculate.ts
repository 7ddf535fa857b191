import { readFileSync } from 'node:fs';
import path from 'node:path';

import { calculateLoads, type SpaceLoads } from '../src/calculation/calculateLoads';
import { sumComponents } from '../src/calculation/totals';
import { physicalComponents, type LoadKind } from '../src/domain/loadComponents';
import { parseHouseFile } from './houseFile';

function formatSpace(id: string, { lineItems, totals }: SpaceLoads): object {
  const components = sumComponents(lineItems);
  const formatLoad = (load: LoadKind): object => ({
    ...Object.fromEntries(physicalComponents.map((name) => [name, components[load][name]])),
    total: totals[`${load}Btuh`],
  });
  return {
    id,
    heatingBtuh: formatLoad('heating'),
    sensibleBtuh: formatLoad('sensible'),
    latentBtuh: formatLoad('latent'),
    coolingCfm: totals.coolingCfm,
  };
}

function calculateFile(filePath: string): object {
  // npm runs a script in the package directory and passes the caller's as INIT_CWD.
  const json = readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
  const { id, input } = parseHouseFile(json);
  const loads = calculateLoads(input);
  return {
    ...formatSpace(id, loads),
    rooms: loads.rooms.map((room) => formatSpace(room.id, room)),
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent calculate -- FILE...');
  process.exitCode = 2;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(calculateFile(filePath)));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
