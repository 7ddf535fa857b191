import { z } from 'zod';

import { estimateGlassClass } from '../../../src/catalog/loadTables';
import type { GlassClass } from '../../../src/domain/glazingType';
import { createKeyCell, numberCell, readSourceTable } from '../readSourceTable';
import { capitalize, type Definition } from './definition';

/** An ordinary window has no `group` or `namePrefix`: its glass alone gives both. */
const products = {
  window: { prefix: 'G1A', group: '', label: 'Window', namePrefix: '' },
  fixed: {
    prefix: 'G1B',
    group: 'Picture window',
    label: 'Fixed or picture window',
    namePrefix: 'Picture window',
  },
  garden: {
    prefix: 'G1C',
    group: 'Other windows',
    label: 'Garden window',
    namePrefix: 'Garden window',
  },
  jalousie: {
    prefix: 'G1D',
    group: 'Other windows',
    label: 'Jalousie window',
    namePrefix: 'Jalousie',
  },
  glassBlock: {
    prefix: 'G1E',
    group: 'Other windows',
    label: 'Glass block',
    namePrefix: 'Glass block',
  },
  slidingDoor: {
    prefix: 'G2A',
    group: 'Glass door',
    label: 'Sliding glass door',
    namePrefix: 'Sliding door',
  },
  frenchDoor: {
    prefix: 'G2B',
    group: 'Glass door',
    label: 'French door',
    namePrefix: 'French door',
  },
  modernDoor: {
    prefix: 'G2C',
    group: 'Glass door',
    label: 'Newer sliding or French door',
    namePrefix: 'Glass door',
  },
  unlabeledDoor: {
    prefix: 'G2D',
    group: 'Glass door',
    label: 'Unlabeled glass door',
    namePrefix: 'Glass door',
  },
  ratedSkylight: {
    prefix: 'S8A',
    group: 'Typical rated unit',
    label: 'Typical rated skylight',
    namePrefix: 'Skylight',
  },
  curbSkylight: {
    prefix: 'S8B',
    group: 'Unlabeled, on a curb',
    label: 'Unlabeled skylight, curb included',
    namePrefix: 'Curb skylight',
  },
  deckSkylight: {
    prefix: 'S8C',
    group: 'Unlabeled, on the deck',
    label: 'Unlabeled deck-mounted skylight',
    namePrefix: 'Skylight',
  },
};

const panes = { 1: 'single', 2: 'double', 3: 'triple' };

const glasses = {
  clear: { code: 'C', label: 'clear', doubleClass: 'doubleClear' },
  tinted: { code: 'T', label: 'tinted', doubleClass: 'doubleTinted' },
  clearPlastic: { code: 'CP', label: 'clear plastic', doubleClass: 'doubleClear' },
  tintedPlastic: { code: 'TP', label: 'tinted plastic', doubleClass: 'doubleTinted' },
  lowEHighGain: { code: 'EH', label: 'high-gain low-e', doubleClass: 'doubleLowEHighGain' },
  lowEMediumGain: { code: 'EM', label: 'medium-gain low-e', doubleClass: 'doubleLowEMediumGain' },
  lowELowGain: { code: 'EL', label: 'low-gain low-e', doubleClass: 'doubleLowELowGain' },
  lowE20: { code: 'E20', label: 'low-e (e 0.20)', doubleClass: 'doubleLowEHighGain' },
  lowE10: { code: 'E10', label: 'low-e (e 0.10)', doubleClass: 'doubleLowEHighGain' },
  twoLowE: { code: 'EE', label: 'two low-e coatings', doubleClass: 'doubleLowEMediumGain' },
} as const;

const frames = {
  metal: { code: 'M', label: 'metal frame' },
  thermalBreak: { code: 'B', label: 'metal frame with thermal break' },
  wood: { code: 'W', label: 'wood frame' },
  cladWood: { code: 'C', label: 'aluminum-clad wood frame' },
  woodOrVinyl: { code: 'V', label: 'wood or vinyl frame' },
  insulated: { code: 'I', label: 'insulated vinyl or fiberglass frame' },
};

const storms = {
  clear: { code: '+S', label: 'with storm' },
  lowE: { code: '+SE', label: 'with low-e storm' },
};

const glazingSchema = z.object({
  product: createKeyCell(products),
  /** Absent for glass block. */
  paneCount: numberCell.pipe(z.literal([1, 2, 3])).optional(),
  glass: createKeyCell(glasses),
  frame: createKeyCell(frames),
  hasArgon: z.stringbool(),
  storm: createKeyCell(storms).optional(),
  uFactor: numberCell,
  shgc: numberCell,
});
type GlazingRow = z.infer<typeof glazingSchema>;

/** Returns a class only where the calculation's own estimate has the wrong pane count. */
function getGlassClass({
  paneCount,
  glass,
  storm,
  uFactor,
  shgc,
}: GlazingRow): GlassClass | undefined {
  // A storm sash acts as a further pane, so the description does not fix the class.
  if (paneCount === undefined || storm) return undefined;
  if (estimateGlassClass(uFactor, shgc).startsWith(panes[paneCount])) return undefined;

  if (paneCount === 2) return glasses[glass].doubleClass;
  if (paneCount === 1) return glass === 'clear' ? 'singleClear' : 'singleTinted';
  // The shade table has no triple low-e class; tinted is the one of similar SHGC.
  return glass === 'clear' ? 'tripleClear' : 'tripleTinted';
}

function isCommonGlazing({ product, paneCount, glass, frame, storm }: GlazingRow): boolean {
  const isCommonProduct = product === 'window' || product === 'ratedSkylight';
  const isCommonFrame = frame === 'woodOrVinyl' || (frame === 'metal' && glass === 'clear');
  return isCommonProduct && isCommonFrame && paneCount !== 3 && glass !== 'tinted' && !storm;
}

function joinLabels(labels: (string | false | undefined)[]): string {
  return capitalize(labels.filter(Boolean).join(', '));
}

function defineGlazingProduct(row: GlazingRow): Definition {
  const product = products[row.product];
  const glass = glasses[row.glass];
  const frame = frames[row.frame];
  const storm = row.storm && storms[row.storm];
  const paneLabel = row.paneCount && `${panes[row.paneCount]} pane`;
  const glassCode = `${row.paneCount ?? ''}${glass.code}${row.hasArgon ? 'A' : ''}`;
  return {
    number: `${product.prefix}-${glassCode}-${frame.code}${storm?.code ?? ''}`,
    category: product.prefix.startsWith('S') ? 'skylight' : 'window',
    group: product.group || joinLabels([paneLabel]),
    name: joinLabels([product.namePrefix, paneLabel, glass.label, storm?.label]),
    description: joinLabels([
      product.label,
      paneLabel,
      glass.label,
      row.hasArgon && 'argon',
      frame.label,
      storm?.label,
    ]),
    uFactor: row.uFactor,
    shgc: row.shgc,
    glassClass: getGlassClass(row),
    isCommon: isCommonGlazing(row),
  };
}

export function defineGlazing(): Definition[] {
  return readSourceTable('glazing.csv', glazingSchema).map(defineGlazingProduct);
}
