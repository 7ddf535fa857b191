import type { OptionLabel } from './optionLabel';
import type { Tightness } from './systemInputs';

export const tightnessLabels: Record<Tightness, OptionLabel> = {
  veryTight: {
    label: 'Very tight',
    help: 'A continuous air barrier with every joint sealed, usually proven by a test.',
  },
  tight: {
    label: 'Tight',
    help: 'Built or retrofitted with careful air sealing and good weatherstripping.',
  },
  average: {
    label: 'Average',
    help: 'Ordinary construction, with windows and doors that close well.',
  },
  leaky: {
    label: 'Leaky',
    help: 'An older house with little air sealing and some drafts.',
  },
  veryLeaky: {
    label: 'Very leaky',
    help: 'No air sealing, loose windows and open gaps to the attic or crawlspace.',
  },
};

export const shieldingClasses = [1, 2, 3, 4, 5] as const;
export type ShieldingClass = (typeof shieldingClasses)[number];

export const shieldingLabels: Record<ShieldingClass, OptionLabel> = {
  1: { label: 'Open country', help: 'Nothing breaks the wind, as on a plain or a shore.' },
  2: { label: 'Rural', help: 'A few trees or sheds nearby.' },
  3: { label: 'Large lots', help: 'A hedge, a solid fence or one neighbor nearby.' },
  4: { label: 'Suburb', help: 'Houses and trees on most sides.' },
  5: { label: 'Dense city', help: 'Large buildings close by on every side.' },
};
