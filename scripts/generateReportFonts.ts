// Writes the subset of Inter that exported documents embed. Other characters use a system font.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { ASSET_DIRECTORY, serializeAsset } from './data/assetGenerators';

const styleNamesByWeight = { 500: '500Medium', 700: '700Bold', 800: '800ExtraBold' };

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** ASCII, Latin-1, and the punctuation that formatted quantities use. */
const CHARACTERS = `${listCharacters(0x20, 0x7e)}${listCharacters(0xa0, 0xff)}–—‘’“”•…′″−≤≥`;

async function createFontFace([weight, styleName]: [string, string]): Promise<object> {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`);
  const font = await subsetFont(readFileSync(fontPath), CHARACTERS, {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
  });
  return { weight: Number(weight), woff2Base64: font.toString('base64') };
}

async function writeReportFonts(): Promise<void> {
  const faces = await Promise.all(Object.entries(styleNamesByWeight).map(createFontFace));
  const json = serializeAsset({ faces });
  writeFileSync(path.join(ASSET_DIRECTORY, 'report-fonts.json'), json);
  console.log(`report-fonts.json: ${json.length} bytes`);
}

void writeReportFonts();
