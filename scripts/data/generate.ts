import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ASSET_DIRECTORY, generatorsByFileName, serializeAsset } from './assetGenerators';

for (const [fileName, generateAsset] of Object.entries(generatorsByFileName)) {
  const json = serializeAsset(generateAsset());
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${Buffer.byteLength(json)} bytes`);
}
