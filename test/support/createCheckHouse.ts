import type { LoadResult } from '../../src/calculation/calculateLoads';
import type { EnvelopeType } from '../../src/domain/envelopeType';
import type { GlazingType } from '../../src/domain/glazingType';
import { createBlankProject, type Project } from '../../src/domain/project';
import type { Opening, Room, Surface } from '../../src/domain/room';
import { defaultSettings } from '../../src/domain/settings';
import { calculateValidProject } from './calculateValidProject';
import { COLUMBUS_CITY_ID } from './createHouse';

export interface CheckHouseChanges {
  project?: Partial<Project>;
  conditions?: Project['localConditions'];
  envelopeType?: Partial<EnvelopeType>;
  glazingType?: Partial<GlazingType>;
  room?: Partial<Room>;
  surface?: Partial<Surface>;
  opening?: Partial<Opening>;
}

/**
 * Returns the one-room example of docs/method.md, small enough to calculate by hand: a 100 ft² west
 * wall with a 20 ft² window, at differences of 60 °F in winter and 20 °F in summer.
 */
export function createCheckHouse(changes: CheckHouseChanges = {}): Project {
  const opening: Opening = {
    id: 'opening',
    typeId: 'glass',
    areaFt2: 20,
    count: 1,
    ...changes.opening,
  };
  const surface: Surface = {
    id: 'surface',
    envelopeTypeId: 'opaque',
    orientation: 'W',
    grossAreaFt2: 100,
    openings: [opening],
    ...changes.surface,
  };
  return {
    ...createBlankProject('check-house', defaultSettings, new Date('2026-01-05T12:00:00Z')),
    name: 'Check house',
    cityId: COLUMBUS_CITY_ID,
    localConditions: {
      lat: 40,
      heatDesignF: 10,
      coolDesignF: 95,
      dailyRangeF: 20,
      grainsDiff: 30,
      ...changes.conditions,
    },
    people: 2,
    applianceBtuh: 1200,
    infiltrationAch: 0.5,
    ventCfm: 30,
    ductLossPct: 10,
    envelopeTypes: [
      { id: 'opaque', name: 'Frame wall', category: 'wall', uFactor: 0.1, ...changes.envelopeType },
      { id: 'door', name: 'Wood door', category: 'door', uFactor: 0.4 },
    ],
    glazingTypes: [
      {
        id: 'glass',
        kind: 'window',
        name: 'Double pane',
        uFactor: 0.5,
        shgc: 0.6,
        intShade: 'none',
        extShade: 'none',
        overhangDepthFt: 2,
        overhangHeightFt: 1,
        ...changes.glazingType,
      },
    ],
    rooms: [
      {
        id: 'room',
        name: 'Den',
        floorAreaFt2: 150,
        ceilingHeightFt: 8,
        surfaces: [surface],
        ...changes.room,
      },
    ],
    ...changes.project,
  };
}

export function calculateCheckHouse(changes: CheckHouseChanges = {}): LoadResult {
  return calculateValidProject(createCheckHouse(changes)).loads;
}
