import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ASSET_DIRECTORY, generatorsByFileName, serializeAsset } from './assetGenerators';

describe('the committed assets', () => {
  it.each(Object.entries(generatorsByFileName))(
    '%s equals the output of `npm run generate:data`',
    (fileName, generateAsset) => {
      const committedJson = readFileSync(path.join(ASSET_DIRECTORY, fileName), 'utf8');
      expect(JSON.parse(committedJson)).toEqual(JSON.parse(serializeAsset(generateAsset())));
    },
  );
});
