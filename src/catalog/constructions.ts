import type { EnvelopeCategory, EnvelopeFamily, RoofFinish } from '../domain/envelopeType';
import type { GlassClass, GlazingKind } from '../domain/glazingType';

export type ConstructionCategory = EnvelopeCategory | GlazingKind;

export interface Construction {
  /** The app's own number, built from the construction's parameters so that it never changes. */
  number: string;
  category: ConstructionCategory;
  /** The label under which the picker lists it. */
  group: string;
  /** The default name of a type. */
  name: string;
  description: string;
  /** Air to air, without soil or crawlspace. For a slab it is nominal; see `fFactor`. */
  uFactor: number;
  /** Opaque constructions only. */
  family?: EnvelopeFamily;
  /** Slabs only, in Btuh per foot of exposed edge per °F. */
  fFactor?: number;
  /** The rated R-value of cavity plus continuous insulation. Absent where none is rated. */
  insulationRValue?: number;
  /** Roofs only: the covering. */
  roofMaterial?: RoofFinish['material'];
  /** Windows and skylights only. */
  shgc?: number;
  /** Present only where the estimate from `uFactor` and `shgc` has the wrong pane count. */
  glassClass?: GlassClass;
}

export interface ConstructionEntry {
  construction: Construction;
  /** Normalized words, each between spaces. */
  wordsKey: string;
  /** The normalized number, without spaces. */
  numberKey: string;
}

export interface ConstructionsAsset {
  groups: { category: ConstructionCategory; label: string }[];
  /** Common constructions first. */
  entries: ConstructionEntry[];
}

function loadConstructionsAsset(): ConstructionsAsset {
  return require('../../assets/data/constructions.json');
}

export function listConstructionEntries(): readonly ConstructionEntry[] {
  return loadConstructionsAsset().entries;
}

/** Returns the whole library, common constructions first. */
export function listConstructions(): Construction[] {
  return listConstructionEntries().map((entry) => entry.construction);
}

export function findConstruction(number: string | undefined): Construction | undefined {
  if (number === undefined) return undefined;
  return listConstructionEntries().find((entry) => entry.construction.number === number)
    ?.construction;
}

/** For a number that comes from bundled data or source code, and so must exist. */
export function getConstruction(number: string): Construction {
  const construction = findConstruction(number);
  if (!construction) throw new RangeError(`number must be in the library, received ${number}`);
  return construction;
}

/** Returns the group labels of `category`, in picker order. */
export function listConstructionGroups(category: ConstructionCategory): string[] {
  const groups = loadConstructionsAsset().groups.filter((group) => group.category === category);
  return groups.map((group) => group.label);
}
