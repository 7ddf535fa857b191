import type { CalculatedProject } from '../../calculation/calculateProject';
import { LIGHT_WELL_EXCESS_F } from '../../calculation/glazing';
import { DEFAULT_CRAWLSPACE_WALL_U_FACTOR, RADIANT_FLOOR_EXCESS_F } from '../../calculation/opaque';
import type { Surface } from '../../domain/room';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { renderSection } from '../html/blocks';
import { html, type Html } from '../html/html';

function isNextToCrawlspace({ adjacentSpace }: Surface): boolean {
  return adjacentSpace === 'ventedCrawlspace' || adjacentSpace === 'sealedCrawlspace';
}

/** Names the inputs behind each factor of the line items that is not itself an input. */
export function renderFactorNoteSection(
  { project, loads }: CalculatedProject,
  unitSystem: UnitSystem,
): Html {
  const formatDifference = (differenceF: number): string =>
    formatQuantity(differenceF, 'temperatureDifference', unitSystem);
  const { rawCoolDeltaF, dailyRange } = loads.basis;
  const surfaces = project.rooms.flatMap((room) => room.surfaces);
  const terms = new Set(loads.lineItems.map((item) => item.term));
  const notes = [
    `The temperature difference with sun (CLTD) is from a table, by the type’s summer heat gain group, a ${dailyRange} daily range, and outdoors less indoors of ${formatDifference(rawCoolDeltaF)}.`,
    surfaces.some(({ adjacentSpace = 'outdoors' }) => adjacentSpace !== 'outdoors') &&
      'A surface next to an unconditioned space takes the CLTD of that space in place of its type’s.',
    surfaces.some(isNextToCrawlspace) &&
      `Next to a crawlspace, the U-factor also counts the crawlspace’s walls, at U ${formatQuantity(DEFAULT_CRAWLSPACE_WALL_U_FACTOR, 'uFactor', unitSystem)} unless the surface lists another, and any vents.`,
    terms.has('belowGrade') &&
      'The U-factor of a wall below grade also counts the soil, down to the listed depth.',
    surfaces.some((surface) => surface.isRadiantFloor) &&
      `A heated floor adds ${formatDifference(RADIANT_FLOOR_EXCESS_F)} to the heating difference.`,
    (terms.has('curb') || terms.has('shaft')) &&
      `A skylight’s curb and shaft add ${formatDifference(LIGHT_WELL_EXCESS_F)} to the cooling difference.`,
    Object.values(loads.ductLosses).some((loss) => loss.source === 'estimated') &&
      'Estimated duct figures are from a table, by location, floor area served and the outdoor design conditions, corrected for insulation, sealing and any listed duct area.',
  ];
  return renderSection(
    'Where the factors come from',
    html`<ul>
      ${notes.map((note) => note && html`<li>${note}</li>`)}
    </ul>`,
  );
}
