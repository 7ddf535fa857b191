import type { OptionLabel } from './optionLabel';
import { ductLocations, type DuctLocation, type DuctSealing } from './systemInputs';

/** Where ducts run, most common first. A space and a run layout together select a location. */
export const ductSpaces = [
  'attic130',
  'attic120',
  'attic110',
  'attic105',
  'attic95',
  'attic150',
  'openCrawlspace',
  'closedCrawlspace',
  'closedCrawlspaceInsulated',
  'underSlab',
  'underSlabAtticReturn',
] as const;
export type DuctSpace = (typeof ductSpaces)[number];

const ductLayouts = ['trunk', 'radial', 'radialAbridged'] as const;
export type DuctLayout = (typeof ductLayouts)[number];

export const ductSpaceLabels: Record<DuctSpace, OptionLabel> = {
  attic130: {
    label: 'Vented attic, dark shingles',
    help: 'Also dark metal, or an unvented attic with a radiant barrier.',
  },
  attic120: {
    label: 'Vented attic, light shingles',
    help: 'Also wood shakes, light metal, or dark shingles with a radiant barrier.',
  },
  attic110: {
    label: 'Vented attic, dark tile',
    help: 'Also light shingles with a radiant barrier.',
  },
  attic105: {
    label: 'Vented attic, light tile',
    help: 'Also dark or light tile with a radiant barrier.',
  },
  attic95: {
    label: 'Vented attic, white tile or metal',
    help: 'A white or reflective roof keeps the attic near outdoor temperature.',
  },
  attic150: {
    label: 'Unvented attic',
    help: 'Insulated at the ceiling, with no vents and no radiant barrier.',
  },
  openCrawlspace: {
    label: 'Open crawlspace or garage',
    help: 'Out of the sun, but open to outside air.',
  },
  closedCrawlspace: {
    label: 'Closed crawlspace or unheated basement',
    help: 'Enclosed by walls with no insulation.',
  },
  closedCrawlspaceInsulated: {
    label: 'Insulated crawlspace or basement',
    help: 'Not heated or cooled, but its outer walls are insulated.',
  },
  underSlab: {
    label: 'In the slab, return indoors',
    help: 'Supply runs are in the slab and the return is inside the house.',
  },
  underSlabAtticReturn: {
    label: 'In the slab, return in the attic',
    help: 'Supply runs are in the slab and the return crosses the attic.',
  },
};

export const ductLayoutLabels: Record<DuctLayout, OptionLabel> = {
  trunk: { label: 'Trunk and branch', help: 'A main trunk with a branch to each room.' },
  radial: { label: 'Radial', help: 'Each run goes straight from a central plenum.' },
  radialAbridged: {
    label: 'Radial, abridged table',
    help: 'Radial runs, with the figures of the abridged edition of Manual J.',
  },
};

export const ductSealingLabels: Record<DuctSealing, OptionLabel> = {
  unsealed: { label: 'Not sealed', help: 'Bare joints, or tape that has failed.' },
  partlySealed: { label: 'Partly sealed', help: 'Some joints are sealed and others leak.' },
  sealed: { label: 'Sealed', help: 'Joints sealed to ordinary trade practice, but not tested.' },
  notablySealed: {
    label: 'Well sealed',
    help: 'Mastic on every joint and seam, with low leakage in a test.',
  },
  extremelySealed: {
    label: 'Extremely tight',
    help: 'Sealed throughout, with almost no leakage in a test.',
  },
};

/** `layout` is absent where a space has only one table. */
export const ductLocationParts: Record<DuctLocation, { space: DuctSpace; layout?: DuctLayout }> = {
  attic150Radial: { space: 'attic150', layout: 'radial' },
  attic150Trunk: { space: 'attic150', layout: 'trunk' },
  attic130Radial: { space: 'attic130', layout: 'radial' },
  attic130Trunk: { space: 'attic130', layout: 'trunk' },
  attic130RadialAbridged: { space: 'attic130', layout: 'radialAbridged' },
  attic120Radial: { space: 'attic120', layout: 'radial' },
  attic120Trunk: { space: 'attic120', layout: 'trunk' },
  attic110Radial: { space: 'attic110', layout: 'radial' },
  attic110Trunk: { space: 'attic110', layout: 'trunk' },
  attic105Radial: { space: 'attic105', layout: 'radial' },
  attic105Trunk: { space: 'attic105', layout: 'trunk' },
  attic95Radial: { space: 'attic95', layout: 'radial' },
  attic95Trunk: { space: 'attic95', layout: 'trunk' },
  openCrawlspaceRadial: { space: 'openCrawlspace', layout: 'radial' },
  openCrawlspaceTrunk: { space: 'openCrawlspace', layout: 'trunk' },
  closedCrawlspace: { space: 'closedCrawlspace' },
  closedCrawlspaceInsulated: { space: 'closedCrawlspaceInsulated' },
  underSlab: { space: 'underSlab' },
  underSlabAtticReturn: { space: 'underSlabAtticReturn' },
};

function findDuctLocation(space: DuctSpace, layout?: DuctLayout): DuctLocation | undefined {
  return ductLocations.find((location) => {
    const parts = ductLocationParts[location];
    return parts.space === space && parts.layout === layout;
  });
}

/** Returns the layouts to offer for `space`; empty when its table does not depend on one. */
export function listDuctLayouts(space: DuctSpace): DuctLayout[] {
  return ductLayouts.filter((layout) => findDuctLocation(space, layout));
}

/** Returns the location in `space` with `layout`, or with its first layout when it lacks that. */
export function getDuctLocation(space: DuctSpace, layout?: DuctLayout): DuctLocation {
  const location =
    findDuctLocation(space, layout) ?? findDuctLocation(space, listDuctLayouts(space)[0]);
  if (!location) throw new RangeError(`space must have a duct location, received ${space}`);
  return location;
}

/** "Vented attic, dark shingles; trunk and branch". */
export function formatDuctLocation(location: DuctLocation): string {
  const { space, layout } = ductLocationParts[location];
  const { label } = ductSpaceLabels[space];
  return layout ? `${label}; ${ductLayoutLabels[layout].label.toLowerCase()}` : label;
}
