import type { CreateId } from '../domain/commonSchemas';
import {
  getOpeningKind,
  listOpeningTypes,
  measureOpening,
  type OpeningKind,
} from '../domain/openingEdits';
import type { Project } from '../domain/project';
import { findRecord } from '../domain/records';
import type { Opening, Surface } from '../domain/room';
import { findSurface, saveOpening, type SurfacePath } from '../domain/roomEdits';
import { fromDisplayValue } from '../units/conversions';
import type { UnitSystem } from '../units/quantityKinds';
import { ensureEnvelopeType, ensureWindowType, type EnsuredType } from './defaultTypes';

const MAX_PRESET_COUNT = 7;
/** Common sizes are offered while the list is shorter than this. */
const MIN_PRESET_COUNT = 6;

/** An opening that one tap adds. A common size has no `typeId`, and takes the usual type. */
export interface OpeningPreset extends Omit<Opening, 'id' | 'count' | 'typeId'> {
  kind: OpeningKind;
  typeId?: string;
}

/** Width and height in the unit system's own length unit. */
const commonSizes: Record<UnitSystem, [OpeningKind, number, number][]> = {
  IP: [
    ['door', 3, 80 / 12],
    ['window', 3, 5],
    ['window', 3, 4],
    ['window', 2, 3],
  ],
  SI: [
    ['door', 0.9, 2.1],
    ['window', 1.2, 1.2],
    ['window', 0.9, 1.2],
    ['window', 0.6, 0.9],
  ],
};

/** Returns the kinds of opening that are usual in `surface`, the most common first. */
export function getOpeningKinds(project: Project, surface: Surface): OpeningKind[] {
  const category = findRecord(project.envelopeTypes, surface.envelopeTypeId)?.category;
  if (category === 'floor') return [];
  return category === 'wall' ? ['window', 'door'] : ['skylight'];
}

/** Equal for two openings of the same dimensions, to 0.001 ft or ft². */
export function getSizeKey({ areaFt2, widthFt, heightFt }: Partial<Opening>): string {
  return [areaFt2, widthFt, heightFt].map((value) => value?.toFixed(3)).join();
}

/** Equal for two openings that differ at most in `id` and `count`. */
export function getPresetKey(opening: Partial<Opening>): string {
  const { typeId, curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor } = opening;
  return [typeId, getSizeKey(opening), curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor].join();
}

/** Openings have no timestamp. Those of `roomId` count as newest, then those of later rooms. */
function listOpeningsNewestFirst(project: Project, roomId: string): Opening[] {
  const otherRooms = project.rooms.filter((room) => room.id !== roomId);
  return [...otherRooms, ...project.rooms.filter((room) => room.id === roomId)]
    .flatMap((room) => room.surfaces)
    .flatMap((surface) => surface.openings)
    .reverse();
}

function listCommonPresets(unitSystem: UnitSystem): OpeningPreset[] {
  return commonSizes[unitSystem].map(([kind, width, height]) => ({
    kind,
    ...measureOpening({
      widthFt: fromDisplayValue(width, 'length', unitSystem),
      heightFt: fromDisplayValue(height, 'length', unitSystem),
    }),
  }));
}

/** Returns the project's distinct openings of `kinds`, newest first, then common sizes. */
export function listOpeningPresets(
  project: Project,
  roomId: string,
  kinds: readonly OpeningKind[],
  unitSystem: UnitSystem,
): OpeningPreset[] {
  const presetsByKey = new Map<string, OpeningPreset>();
  for (const { id, count, ...opening } of listOpeningsNewestFirst(project, roomId)) {
    const kind = getOpeningKind(project, opening.typeId);
    if (kinds.includes(kind)) presetsByKey.set(getPresetKey(opening), { ...opening, kind });
    if (presetsByKey.size === MAX_PRESET_COUNT) break;
  }
  const recentPresets = [...presetsByKey.values()];
  const commonPresets = listCommonPresets(unitSystem).filter(
    (common) =>
      kinds.includes(common.kind) &&
      !recentPresets.some((recent) => getSizeKey(recent) === getSizeKey(common)),
  );
  const presetCount = Math.max(MIN_PRESET_COUNT, recentPresets.length);
  return [...recentPresets, ...commonPresets].slice(0, presetCount);
}

/** Whether a tap on `preset` adds what `other` describes. A common size matches any type. */
function matchesPreset(preset: OpeningPreset, other: OpeningPreset): boolean {
  return preset.typeId === undefined
    ? preset.kind === other.kind && getSizeKey(preset) === getSizeKey(other)
    : getPresetKey(preset) === getPresetKey(other);
}

/** Returns `shownPresets` in their order, after the recent ones that are new since then. */
export function mergePresets(
  project: Project,
  shownPresets: readonly OpeningPreset[],
  currentPresets: readonly OpeningPreset[],
): OpeningPreset[] {
  const types = listOpeningTypes(project);
  const keptPresets = shownPresets.filter(
    ({ typeId }) => typeId === undefined || findRecord(types, typeId) !== undefined,
  );
  const newPresets = currentPresets.filter(
    (preset) =>
      preset.typeId !== undefined && !keptPresets.some((kept) => matchesPreset(kept, preset)),
  );
  return [...newPresets, ...keptPresets];
}

/** Returns the type that a new opening starts with: the newest in use of the most common kind. */
export function findDefaultOpeningTypeId(project: Project, path: SurfacePath): string | undefined {
  const surface = findSurface(project, path);
  const [kind] = surface ? getOpeningKinds(project, surface) : [];
  const typeIds = project.glazingTypes.filter((type) => type.kind === kind).map(({ id }) => id);
  const openings = listOpeningsNewestFirst(project, path.roomId);
  return openings.find((opening) => typeIds.includes(opening.typeId))?.typeId ?? typeIds[0];
}

function ensurePresetType(
  project: Project,
  { kind, typeId }: OpeningPreset,
  createId: CreateId,
): EnsuredType {
  if (typeId !== undefined) return { project, typeId };
  return kind === 'door'
    ? ensureEnvelopeType(project, 'door', createId)
    : ensureWindowType(project, createId);
}

/** Adds one opening, by raising the count of an equal one where the surface has it. */
export function addPresetOpening(
  project: Project,
  path: SurfacePath,
  preset: OpeningPreset,
  createId: CreateId,
): Project {
  const ensured = ensurePresetType(project, preset, createId);
  const { kind, ...fields } = { ...preset, typeId: ensured.typeId };
  const equalOpening = findSurface(project, path)?.openings.find(
    (opening) => getPresetKey(opening) === getPresetKey(fields),
  );
  const opening = equalOpening
    ? { ...equalOpening, count: equalOpening.count + 1 }
    : { ...fields, id: createId(), count: 1 };
  return saveOpening(ensured.project, path, opening);
}
