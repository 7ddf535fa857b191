import { findCity } from '../catalog/cities';
import { type Construction, getConstruction } from '../catalog/constructions';
import { type EraConstructionNumbers, getEraDefaults } from '../catalog/eraDefaults';
import {
  applyEnvelopeConstruction,
  applyGlazingConstruction,
  createEnvelopeType,
  createGlazingType,
} from '../catalog/typeFactories';
import type { CreateId } from '../domain/commonSchemas';
import {
  type EnvelopeType,
  familiesByCategory,
  isBasementWallFamily,
} from '../domain/envelopeType';
import type { GlazingType } from '../domain/glazingType';
import type { Project } from '../domain/project';

/** What a type is used for. `wall` is an outside wall above grade; a floor's role is its family. */
export type EnvelopeRole = Exclude<keyof EraConstructionNumbers, 'window'>;

export interface EnsuredType {
  /** The given project, with one more type when none fitted. */
  project: Project;
  typeId: string;
}

/** Used when the project has no city or no year built. */
const commonConstructionNumbers: EraConstructionNumbers = {
  wall: 'W12A-13-V',
  garageWall: 'W12P-13',
  basementWall: 'W15-0-C',
  atticCeiling: 'C16A-30-24',
  roof: 'R18A-30-A',
  slab: 'F22A-0-M',
  basementFloor: 'F21A-28',
  floorOverVentedCrawlspace: 'F19A-19-C',
  floorOverSealedCrawlspace: 'F19B-0-C',
  floorOverGarage: 'F19C-19-C',
  floorOverOutdoors: 'F20A-19-C',
  window: 'G1A-2C-V',
  door: 'D11A-SC',
};

/** Undefined for a knee wall, and for a floor without a family. */
export function getEnvelopeRole({ category, family }: EnvelopeType): EnvelopeRole | undefined {
  if (category === 'ceiling') return 'atticCeiling';
  if (category === 'roof' || category === 'door') return category;
  if (category === 'floor') return familiesByCategory.floor.find((floor) => floor === family);
  if (isBasementWallFamily(family)) return 'basementWall';
  if (family === 'garageWall') return 'garageWall';
  return family === 'kneeWall' ? undefined : 'wall';
}

function getDefaultConstruction(project: Project, role: EnvelopeRole | 'window'): Construction {
  const city = findCity(project.cityId);
  const constructionNumbers =
    city && project.typicalHouse
      ? getEraDefaults(city, project.typicalHouse.yearBuilt).constructionNumbers
      : commonConstructionNumbers;
  return getConstruction(constructionNumbers[role]);
}

/** Returns the id in `typeIds` that most surfaces and openings use; the first one on a tie. */
function findMostUsedTypeId(project: Project, typeIds: readonly string[]): string | undefined {
  const usedTypeIds = project.rooms
    .flatMap((room) => room.surfaces)
    .flatMap((surface) => [
      surface.envelopeTypeId,
      ...surface.openings.map(({ typeId }) => typeId),
    ]);
  const useCounts = typeIds.map((id) => usedTypeIds.filter((usedId) => usedId === id).length);
  return typeIds[useCounts.indexOf(Math.max(...useCounts))];
}

/** Returns the project's most used type for `role`, or adds an assumed library type. */
export function ensureEnvelopeType(
  project: Project,
  role: EnvelopeRole,
  createId: CreateId,
): EnsuredType {
  const candidates = project.envelopeTypes.filter((type) => getEnvelopeRole(type) === role);
  const typeId = findMostUsedTypeId(
    project,
    candidates.map(({ id }) => id),
  );
  if (typeId !== undefined) return { project, typeId };

  const construction = getDefaultConstruction(project, role);
  const type = { ...createEnvelopeType(createId(), construction), isAssumed: true };
  return {
    project: { ...project, envelopeTypes: [...project.envelopeTypes, type] },
    typeId: type.id,
  };
}

/** Returns the project's most used window type, or adds an assumed library type. */
export function ensureWindowType(project: Project, createId: CreateId): EnsuredType {
  const candidates = project.glazingTypes.filter((type) => type.kind === 'window');
  const typeId = findMostUsedTypeId(
    project,
    candidates.map(({ id }) => id),
  );
  if (typeId !== undefined) return { project, typeId };

  const construction = getDefaultConstruction(project, 'window');
  const type: GlazingType = {
    ...createGlazingType(createId(), construction),
    // A typical house is lived in, and bare glass throughout would oversize its cooling.
    intShade: project.typicalHouse ? 'blinds' : 'none',
    isAssumed: true,
  };
  return {
    project: { ...project, glazingTypes: [...project.glazingTypes, type] },
    typeId: type.id,
  };
}

/** Gives each assumed type the construction for the project's current city and year built. */
export function refreshAssumedTypes(project: Project): Project {
  const envelopeTypes = project.envelopeTypes.map((type) => {
    const role = getEnvelopeRole(type);
    if (!type.isAssumed || role === undefined) return type;
    const construction = getDefaultConstruction(project, role);
    return { ...applyEnvelopeConstruction(type, construction), isAssumed: true };
  });
  const glazingTypes = project.glazingTypes.map((type) => {
    if (!type.isAssumed || type.kind !== 'window') return type;
    const construction = getDefaultConstruction(project, 'window');
    return { ...applyGlazingConstruction(type, construction), isAssumed: true };
  });
  return { ...project, envelopeTypes, glazingTypes };
}
