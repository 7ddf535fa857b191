import type { ComponentLoads } from '../calculation/totals';

/** What a breakdown table and a cooling donut say when `hasNegativeLatent` is true. */
export const negativeLatentNotes = {
  table:
    'Outside air here is drier than inside air, so it removes moisture and shows as a negative latent load. The total never goes below zero.',
  shares: 'The moisture that dry outside air removes is in the total, but not in the shares.',
};

export function hasNegativeLatent({ latent }: ComponentLoads): boolean {
  return Object.values(latent).some((btuh) => btuh <= -1);
}
