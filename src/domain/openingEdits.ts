import { removeFloatError } from '../units/rounding';
import type { EnvelopeType } from './envelopeType';
import type { GlazingKind, GlazingType } from './glazingType';
import type { Project } from './project';
import { findRecord } from './records';
import type { Opening } from './room';

export type OpeningKind = GlazingKind | 'door';

export type OpeningType = GlazingType | (EnvelopeType & { kind: 'door' });

export interface OpeningSize {
  widthFt: number;
  heightFt: number;
}

/** Returns the window and skylight types, then the door types. */
export function listOpeningTypes(
  project: Pick<Project, 'envelopeTypes' | 'glazingTypes'>,
): OpeningType[] {
  const doorTypes = project.envelopeTypes.filter((type) => type.category === 'door');
  return [
    ...project.glazingTypes,
    ...doorTypes.map((type) => ({ ...type, kind: 'door' as const })),
  ];
}

/** The type of an opening that is not glazing is a door. */
export function getOpeningKind(
  project: Pick<Project, 'glazingTypes'>,
  typeId: string,
): OpeningKind {
  return findRecord(project.glazingTypes, typeId)?.kind ?? 'door';
}

export function getOpeningSize({ widthFt, heightFt }: Partial<Opening>): OpeningSize | undefined {
  return widthFt === undefined || heightFt === undefined ? undefined : { widthFt, heightFt };
}

export function measureOpening(size: OpeningSize): OpeningSize & { areaFt2: number } {
  return { ...size, areaFt2: removeFloatError(size.widthFt * size.heightFt) };
}

/** Clearing the size keeps the area. */
export function setOpeningSize(opening: Partial<Opening>, size?: OpeningSize): Partial<Opening> {
  const { widthFt, heightFt, ...unsizedOpening } = opening;
  return size ? { ...opening, ...measureOpening(size) } : unsizedOpening;
}

export function setOpeningArea(opening: Partial<Opening>, areaFt2: number): Partial<Opening> {
  return { ...setOpeningSize(opening), areaFt2 };
}

/** Only a skylight keeps its curb and shaft. */
export function setOpeningType(opening: Partial<Opening>, type: OpeningType): Partial<Opening> {
  const { curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor, ...plainOpening } = opening;
  return { ...(type.kind === 'skylight' ? opening : plainOpening), typeId: type.id };
}
