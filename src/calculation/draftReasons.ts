import {
  categoriesByEnvelopePart,
  envelopeParts,
  type EnvelopePart,
  type Project,
} from '../domain/project';
import type { LoadResult } from './calculateLoads';
import type { DesignConditions } from './designConditions';
import type { LoadInput } from './loadInput';
import {
  calculateAltitudeEffect,
  calculateGlassPeakEffect,
  type LoadEffect,
} from './optionalLoads';

const MAX_UNASKED_ELEVATION_FT = 2500;
/** Of the sensible load. */
const MAX_UNASKED_GLASS_PEAK_FRACTION = 0.05;

export type MissingInput = 'airLeakage' | 'storyCount' | 'ducts' | 'appliances' | EnvelopePart;

/** An answer that a project needs before its loads can be relied on. */
export type DraftReason =
  | { id: MissingInput }
  | { id: 'altitude'; elevationFt: number; effect: LoadEffect }
  | { id: 'glassPeak'; effect: LoadEffect };

function hasEnvelopePart(project: Project, part: EnvelopePart): boolean {
  const typeIds = project.envelopeTypes
    .filter((type) => categoriesByEnvelopePart[part].includes(type.category))
    .map((type) => type.id);
  return project.rooms.some((room) =>
    room.surfaces.some((surface) => typeIds.includes(surface.envelopeTypeId)),
  );
}

function findMissingInputs(project: Project, loads: LoadResult): MissingInput[] {
  const missingInputs: MissingInput[] = [];
  const leakageSources = [loads.infiltration.winter.source, loads.infiltration.summer.source];
  if (leakageSources.includes('notEntered')) missingInputs.push('airLeakage');
  const needsStoryCount =
    leakageSources.includes('blowerDoor') || leakageSources.includes('tightness');
  if (needsStoryCount && project.storyCount === undefined) missingInputs.push('storyCount');
  if (Object.values(loads.ductLosses).some((loss) => loss.source === 'notEntered')) {
    missingInputs.push('ducts');
  }
  if (project.applianceBtuh === undefined) missingInputs.push('appliances');

  const missingParts = envelopeParts.filter(
    (part) => !project.absentEnvelopeParts.includes(part) && !hasEnvelopePart(project, part),
  );
  return [...missingParts, ...missingInputs];
}

export function findDraftReasons(
  project: Project,
  { elevationFt, isAltitudeApplied }: DesignConditions,
  input: LoadInput,
  loads: LoadResult,
): DraftReason[] {
  const reasons: DraftReason[] = findMissingInputs(project, loads).map((id) => ({ id }));

  const isAltitudeAnswered = project.includeAltitude !== undefined || isAltitudeApplied;
  if (!isAltitudeAnswered && elevationFt > MAX_UNASKED_ELEVATION_FT) {
    const effect = calculateAltitudeEffect(input, loads, elevationFt);
    reasons.push({ id: 'altitude', elevationFt, effect });
  }

  const maxExcursionBtuh = MAX_UNASKED_GLASS_PEAK_FRACTION * loads.totals.sensibleBtuh;
  if (
    project.includeAedExcursion === undefined &&
    loads.glassCurve.excursionBtuh > maxExcursionBtuh
  ) {
    reasons.push({ id: 'glassPeak', effect: calculateGlassPeakEffect(loads) });
  }
  return reasons;
}
