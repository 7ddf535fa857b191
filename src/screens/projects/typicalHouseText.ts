import type { Choice } from '../../components/choices';
import { ductSpaceLabels } from '../../domain/ductLabels';
import { orientationLabels } from '../../domain/orientation';
import type { Project } from '../../domain/project';
import type { Foundation } from '../../domain/typicalHouse';
import { estimateAssumptions } from '../../templates/quickEstimate';
import type { TypicalDuctLocation } from '../../templates/typicalHouse';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';

export const TYPICAL_HOUSE_LABEL = 'Start from a typical house';
export const TYPICAL_HOUSE_HELP =
  'Fills in insulation, windows, tightness, ducts and appliances. Gives a quick estimate in Whole house mode.';
export const TYPICAL_HOUSE_NOTICE =
  'These figures describe US houses of that age in the nearest climate zone. Each shows “Assumed” until you confirm or change it.';
export const MISSING_CITY_MESSAGE = 'Pick a city to start from a typical house';

export const ductChoices: Choice<TypicalDuctLocation>[] = [
  { value: 'attic130Trunk', label: 'Attic', help: `${ductSpaceLabels.attic130.label}.` },
  {
    value: 'openCrawlspaceTrunk',
    label: 'Crawlspace',
    help: `${ductSpaceLabels.openCrawlspace.label}.`,
  },
  {
    value: 'closedCrawlspace',
    label: 'Cold basement',
    help: `${ductSpaceLabels.closedCrawlspace.label}.`,
  },
  { value: 'underSlab', label: 'In the slab', help: ductSpaceLabels.underSlab.help },
  {
    value: 'inside',
    label: 'Inside or none',
    help: 'In heated rooms or a heated basement, or no ducts at all.',
  },
];

/** What a quick estimate assumes, one line a subject. */
export function listEstimateAssumptions(
  { frontOrientation }: Pick<Project, 'frontOrientation'>,
  foundation: Foundation | undefined,
  unitSystem: UnitSystem,
): { subject: string; text: string }[] {
  const { lengthToWidthRatio, ceilingHeightFt, glassFraction, basementDepthFt } =
    estimateAssumptions;
  const front = orientationLabels[frontOrientation ?? estimateAssumptions.frontOrientation];
  const formatLength = (feet: number): string => formatQuantity(feet, 'length', unitSystem);
  const glassPercent = formatQuantity(100 * glassFraction, 'percent', unitSystem);
  const basement = {
    subject: 'Basement',
    text: `Under the whole house, ${formatLength(basementDepthFt)} below grade, with no windows.`,
  };
  return [
    {
      subject: 'Shape',
      text: `A rectangle ${lengthToWidthRatio} times as long as it is deep, facing ${front.toLowerCase()}, with ${formatLength(ceilingHeightFt)} ceilings under an attic.`,
    },
    {
      subject: 'Glass',
      text: `About ${glassPercent} of the floor area, spread over all four walls, with blinds and no overhang.`,
    },
    { subject: 'Doors', text: 'One at the front and one at the back.' },
    ...(foundation === 'heatedBasement' ? [basement] : []),
  ];
}
