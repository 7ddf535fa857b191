import { envelopeFamilyLabels, formatRoofFinish } from '../../domain/envelopeLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import { externalShadeLabels, internalShadeLabels } from '../../domain/glazingLabels';
import type { GlazingType } from '../../domain/glazingType';
import type { Room } from '../../domain/room';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';

/** What a construction, an envelope type and a glazing type have in common. */
export interface ThermalFigures {
  uFactor: number;
  fFactor?: number;
  shgc?: number;
}

/** Returns `U 0.089`, or `F 0.54` for a slab, followed by `SHGC 0.40` for glazing. */
export function formatThermalFigures(
  { uFactor, fFactor, shgc }: ThermalFigures,
  unitSystem: UnitSystem,
): string[] {
  const conduction =
    fFactor === undefined
      ? `U ${formatQuantity(uFactor, 'uFactor', unitSystem)}`
      : `F ${formatQuantity(fFactor, 'fFactor', unitSystem)}`;
  if (shgc === undefined) return [conduction];
  return [conduction, `SHGC ${formatQuantity(shgc, 'ratio', unitSystem)}`];
}

export function describeUsage(rooms: readonly Room[]): string {
  const [firstRoom] = rooms;
  if (!firstRoom) return 'Not used yet';
  return `Used in ${rooms.length === 1 ? firstRoom.name : formatCount(rooms.length, 'room')}`;
}

/** "Kitchen, Study and 3 more". */
export function formatRoomNames(rooms: readonly Room[], maxNameCount = 8): string {
  const names = rooms.slice(0, maxNameCount).map((room) => room.name);
  const remainingCount = rooms.length - names.length;
  return names.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

function listShading(type: GlazingType, unitSystem: UnitSystem): string[] {
  const { intShade, extShade, overhangDepthFt } = type;
  const parts = [
    ...(intShade === 'none' ? [] : [internalShadeLabels[intShade]]),
    ...(extShade === 'none' ? [] : [externalShadeLabels[extShade]]),
    ...(overhangDepthFt
      ? [`${formatQuantity(overhangDepthFt, 'length', unitSystem)} overhang`]
      : []),
  ];
  return parts.length > 0 ? parts : ['No shading'];
}

/** The construction number, then what tells the type from another of the same construction. */
export function describeType(type: EnvelopeType | GlazingType, unitSystem: UnitSystem): string {
  const source = type.constructionNo ?? 'Custom';
  if ('kind' in type) return [source, ...listShading(type, unitSystem)].join(' · ');
  if (type.roofFinish) return `${source} · ${formatRoofFinish(type.roofFinish, type.family)}`;
  if (!type.family || type.family === 'door') return source;
  return `${source} · ${envelopeFamilyLabels[type.family]}`;
}
