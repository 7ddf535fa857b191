// Writes the subset of Inter that exported documents embed, and the license that must accompany
// the typeface. Characters outside the subset use a system font.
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

/** The OpenType name records of the copyright notice, the license and its URL. */
const LICENSE_NAME_IDS = [0, 13, 14];

async function createFontFace([weight, styleName]: [string, string]): Promise<object> {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`);
  const font = await subsetFont(readFileSync(fontPath), CHARACTERS, {
    targetFormat: 'woff2',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
    preserveNameIds: LICENSE_NAME_IDS,
  });
  return { weight: Number(weight), woff2Base64: font.toString('base64') };
}

/** Removes the horizontal rules, and unwraps each paragraph so that a screen can reflow it. */
function readLicenseParagraphs(): string[] {
  return readFileSync(require.resolve('@expo-google-fonts/inter/LICENSE_FONT'), 'utf8')
    .replace(/^-+\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function writeAsset(fileName: string, asset: object): void {
  const json = serializeAsset(asset);
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), json);
  console.log(`${fileName}: ${json.length} bytes`);
}

async function writeFontAssets(): Promise<void> {
  const faces = await Promise.all(Object.entries(styleNamesByWeight).map(createFontFace));
  writeAsset('report-fonts.json', { faces });
  writeAsset('font-license.json', { paragraphs: readLicenseParagraphs() });
}

void writeFontAssets();
