import type { OptionLabel } from './optionLabel';
import type { SideExposure, SpaceAbove, SpaceBelow } from './roomLayout';

export const sideExposureLabels: Record<SideExposure, string> = {
  outside: 'Outside',
  garage: 'Garage',
  belowGrade: 'Below grade',
  inside: 'Inside',
};

export const spaceAboveLabels: Record<SpaceAbove, OptionLabel> = {
  conditioned: { label: 'Heated room', help: 'Another story. It adds no load.' },
  attic: { label: 'Attic', help: 'Adds a ceiling.' },
  roof: { label: 'Roof, no attic', help: 'A flat roof or a cathedral ceiling.' },
};

export const spaceBelowLabels: Record<SpaceBelow, OptionLabel> = {
  conditioned: { label: 'Heated room', help: 'Another story or a heated basement. No load.' },
  slab: { label: 'Slab on grade', help: 'Loses heat along its outside and garage walls.' },
  basementFloor: { label: 'Basement floor', help: 'This room is in the basement.' },
  ventedCrawlspace: { label: 'Vented crawlspace', help: 'Foundation vents let outside air in.' },
  sealedCrawlspace: { label: 'Unheated basement', help: 'Or a sealed crawlspace.' },
  garage: { label: 'Garage', help: 'A room over the garage.' },
  outdoors: { label: 'Open air', help: 'An overhang, or a house on piers.' },
};
