import type { OptionLabel } from './optionLabel';
import type { AdjacentSpace } from './room';

export const adjacentSpaceLabels: Record<AdjacentSpace, OptionLabel> = {
  outdoors: { label: 'Outdoors', help: 'Outside air, an attic or the ground.' },
  garage: { label: 'Garage', help: 'A closed garage that is not heated or cooled.' },
  unconditioned: {
    label: 'Unconditioned space',
    help: 'A corridor or storeroom out of the sun, taken at outdoor temperature.',
  },
  sealedCrawlspace: {
    label: 'Sealed crawlspace or basement',
    help: 'Closed to outside air, but not heated or cooled.',
  },
  ventedCrawlspace: { label: 'Vented crawlspace', help: 'Foundation vents let outside air in.' },
};
