import type { EnvelopeCategory, EnvelopeFamily, RoofFinish } from './envelopeType';

export const envelopeCategoryLabels: Record<EnvelopeCategory, string> = {
  wall: 'Wall',
  roof: 'Roof',
  ceiling: 'Ceiling',
  floor: 'Floor',
  door: 'Door',
};

export const envelopeFamilyLabels: Record<EnvelopeFamily, string> = {
  woodFrame: 'Frame wall',
  woodFrameBrickVeneer: 'Frame wall with brick veneer',
  steelFrame: 'Steel stud wall',
  steelFrameBrickVeneer: 'Steel stud wall with brick veneer',
  structuralPanel: 'Insulated panel (SIP) wall',
  structuralPanelBrickVeneer: 'Insulated panel (SIP) wall with brick veneer',
  concreteBlock: 'Concrete block wall',
  solidMasonry: 'Solid brick, stone or concrete wall',
  log: 'Log wall',
  insulatedConcreteForm: 'Insulated concrete form (ICF) wall',
  basementBlockOpenCore: 'Basement wall, hollow block',
  basementBlockFilledCore: 'Basement wall, filled block',
  basementConcrete: 'Basement wall, concrete or stone',
  kneeWall: 'Attic knee wall',
  garageWall: 'Wall to garage',
  roof: 'Roof with no attic',
  atticCeiling: 'Ceiling under attic',
  slab: 'Slab on grade',
  basementFloor: 'Basement floor',
  floorOverVentedCrawlspace: 'Floor over vented crawlspace',
  floorOverSealedCrawlspace: 'Floor over unheated basement or sealed crawlspace',
  floorOverGarage: 'Floor over garage',
  floorOverOutdoors: 'Floor over outdoor air',
  door: 'Door',
};

export const roofMaterialLabels: Record<RoofFinish['material'], string> = {
  asphaltShingle: 'Shingles',
  woodShake: 'Wood shakes',
  metalOrMembrane: 'Metal or membrane',
  tileOrConcrete: 'Tile or concrete',
};

/** `light` also covers medium colors, and `white` also covers reflective finishes. */
export const roofColorLabels: Record<RoofFinish['color'], string> = {
  dark: 'Dark',
  light: 'Medium or light',
  white: 'White',
};

/** "Vented attic, dark shingles". For the family `roof`, which has no attic, "Dark shingles". */
export function formatRoofFinish(finish: RoofFinish, family?: EnvelopeFamily): string {
  const material = roofMaterialLabels[finish.material].toLowerCase();
  const covering = `${roofColorLabels[finish.color]} ${material}`;
  if (family === 'roof') return covering;

  const attic = finish.isAtticVented ? 'Vented attic' : 'Unvented attic';
  const barrier = finish.hasRadiantBarrier ? ', radiant barrier' : '';
  return `${attic}, ${covering.toLowerCase()}${barrier}`;
}
