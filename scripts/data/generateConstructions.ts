import type {
  Construction,
  ConstructionEntry,
  ConstructionsAsset,
} from '../../src/catalog/constructions';
import { splitConstructionWords } from '../../src/catalog/constructionSearch';
import { defineCeilings } from './constructions/ceilings';
import type { Definition } from './constructions/definition';
import { defineDoors } from './constructions/doors';
import { defineFloors } from './constructions/floors';
import { defineFrameWalls } from './constructions/frameWalls';
import { defineGlazing } from './constructions/glazing';
import { defineMasonryWalls } from './constructions/masonryWalls';
import { defineRoofs } from './constructions/roofs';
import { defineSpecialtyWalls } from './constructions/specialtyWalls';
import { ValuePool } from './ValuePool';

/** Trade terms that find a construction whose description contains the phrase. */
const synonymsByPhrase = {
  'no insulation': 'uninsulated r0',
  'hollow block': 'concrete cmu cinder',
  'filled block': 'concrete cmu cinder',
  'fiber-cement': 'hardie',
  'metal frame': 'aluminum',
  'low-e': 'lowe',
  crawlspace: 'crawl space',
  cathedral: 'vaulted',
  sliding: 'slider patio',
  plastic: 'acrylic polycarbonate',
};

export function defineConstructions(): Definition[] {
  return [
    ...defineFrameWalls(),
    ...defineMasonryWalls(),
    ...defineSpecialtyWalls(),
    ...defineRoofs(),
    ...defineCeilings(),
    ...defineFloors(),
    ...defineDoors(),
    ...defineGlazing(),
  ];
}

function createWordsKey({ category, group, name, description }: Construction): string {
  const synonyms = Object.entries(synonymsByPhrase)
    .filter(([phrase]) => description.toLowerCase().includes(phrase))
    .map(([, synonym]) => synonym);
  const words = splitConstructionWords([category, group, name, description, ...synonyms].join(' '));
  // "13" alone also finds R-13.
  const bareRValues = words.filter((word) => /^r\d+$/.test(word)).map((word) => word.slice(1));
  return ` ${[...new Set([...words, ...bareRValues])].join(' ')} `;
}

function createEntry({ isCommon, ...construction }: Definition): ConstructionEntry {
  return {
    construction,
    wordsKey: createWordsKey(construction),
    numberKey: splitConstructionWords(construction.number).join(''),
  };
}

export function generateConstructions(): ConstructionsAsset {
  const definitions = defineConstructions();
  const groups = new ValuePool<ConstructionsAsset['groups'][number]>();
  for (const { category, group } of definitions) groups.add({ category, label: group });

  const commonFirst = [
    ...definitions.filter((definition) => definition.isCommon),
    ...definitions.filter((definition) => !definition.isCommon),
  ];
  return { groups: groups.values, entries: commonFirst.map(createEntry) };
}
