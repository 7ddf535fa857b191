import { getRow } from '../catalog/getRow';
import { getLoadTables } from '../catalog/loadTables';
import type { BuildingType } from '../catalog/loadTablesSchema';
import { loadKinds } from '../domain/loadComponents';
import { getTotalFloorAreaFt2 } from '../domain/room';
import type { Tightness } from '../domain/systemInputs';
import { sumValues } from '../units/rounding';
import type { DesignBasis } from './designBasis';
import { allocateLoad, type RoomLedger } from './ledger';
import type { HouseInput, RoomInput } from './loadInput';
import { getOutdoorAirFactors } from './outdoorAir';

const MINUTES_PER_HOUR = 60;
const CFM_PER_FIREPLACE = 20;
/** Effective leakage area in in² per CFM50 (ANSI/RESNET 301). */
const LEAKAGE_AREA_PER_CFM50 = 0.0549;
const STACK_COEFFICIENT_PER_STORY = 0.015;
const windSpeedsMph = { winter: 15, summer: 7.5 };
/** A typical suburb. */
export const DEFAULT_SHIELDING_CLASS = 4;

type Season = 'winter' | 'summer';

/** The input that set a season's air changes, in order of precedence. */
export type InfiltrationSource = 'seasonalAch' | 'blowerDoor' | 'tightness' | 'ach' | 'notEntered';

export interface SeasonalInfiltration {
  source: InfiltrationSource;
  /** Before fireplaces and unbalanced fans. */
  ach: number;
  /** After fireplaces and unbalanced fans. */
  cfm: number;
}

export interface Infiltration extends Record<Season, SeasonalInfiltration> {
  /** The conditioned volume above grade. */
  volumeFt3: number;
}

function getAboveGradeVolumeFt3(room: RoomInput): number {
  return room.floorAreaFt2 * Math.max(0, room.ceilingHeightFt - (room.floorDepthBelowGradeFt ?? 0));
}

/** An ACH50 reading refers to the tested volume, which includes any part below grade. */
function getBlowerDoorCfm50(house: HouseInput, rooms: readonly RoomInput[]): number | undefined {
  if (house.blowerDoorCfm50 !== undefined) return house.blowerDoorCfm50;
  if (house.blowerDoorAch50 === undefined) return undefined;
  const testedVolumeFt3 = sumValues(rooms.map((room) => room.floorAreaFt2 * room.ceilingHeightFt));
  return (house.blowerDoorAch50 * testedVolumeFt3) / MINUTES_PER_HOUR;
}

/** Stack and wind leakage, by Manual J Tables 5D and 5E. Valid for 1 to 3 stories. */
function convertCfm50(cfm50: number, house: HouseInput, deltaF: number, windMph: number): number {
  const { storyCount = 1, shieldingClass = DEFAULT_SHIELDING_CLASS } = house;
  const windCoefficient = (0.0065 - 0.00266 * (shieldingClass - 3)) * storyCount ** 0.4;
  const stackTerm = STACK_COEFFICIENT_PER_STORY * storyCount * deltaF;
  return LEAKAGE_AREA_PER_CFM50 * cfm50 * Math.sqrt(stackTerm + windCoefficient * windMph ** 2);
}

function getBuildingType({ isAttached, storyCount = 1 }: HouseInput): BuildingType {
  if (isAttached) return 'attached';
  return storyCount >= 2 ? 'detachedMultiStory' : 'detachedOneStory';
}

export function lookUpAch(
  tightness: Tightness,
  house: HouseInput,
  floorAreaFt2: number,
  season: Season,
): number {
  const { maxFloorAreasFt2, byBuilding } = getLoadTables().airChanges;
  const sizeIndex = maxFloorAreasFt2.filter((maxAreaFt2) => floorAreaFt2 > maxAreaFt2).length;
  return getRow(byBuilding[getBuildingType(house)][tightness][season], sizeIndex);
}

/** Net exhaust adds to leakage and net supply opposes it (Manual J Worksheet E). */
function applyFanImbalance(leakageCfm: number, house: HouseInput): number {
  const imbalanceCfm = (house.exhaustCfm ?? house.ventCfm) - house.ventCfm;
  if (imbalanceCfm === 0) return leakageCfm;
  const fanTerm = Math.sign(imbalanceCfm) * Math.abs(imbalanceCfm) ** 1.5;
  return Math.max(0, leakageCfm ** 1.5 + fanTerm) ** (2 / 3);
}

export function calculateInfiltration(
  house: HouseInput,
  rooms: readonly RoomInput[],
  basis: DesignBasis,
): Infiltration {
  const volumeFt3 = sumValues(rooms.map(getAboveGradeVolumeFt3));
  const cfm50 = getBlowerDoorCfm50(house, rooms);

  function selectAch(season: Season): Omit<SeasonalInfiltration, 'cfm'> {
    const seasonalAch = season === 'winter' ? house.heatingAch : house.coolingAch;
    if (seasonalAch !== undefined) return { source: 'seasonalAch', ach: seasonalAch };
    if (cfm50 !== undefined) {
      const deltaF = season === 'winter' ? basis.heatDeltaF : basis.coolDeltaF;
      const cfm = convertCfm50(cfm50, house, deltaF, windSpeedsMph[season]);
      return {
        source: 'blowerDoor',
        ach: volumeFt3 > 0 ? (cfm * MINUTES_PER_HOUR) / volumeFt3 : 0,
      };
    }
    if (house.tightness !== undefined) {
      const ach = lookUpAch(house.tightness, house, getTotalFloorAreaFt2(rooms), season);
      return { source: 'tightness', ach };
    }
    if (house.infiltrationAch !== undefined) return { source: 'ach', ach: house.infiltrationAch };
    return { source: 'notEntered', ach: 0 };
  }

  function calculateSeason(season: Season, fireplaceCfm: number): SeasonalInfiltration {
    const { source, ach } = selectAch(season);
    const leakageCfm = (ach * volumeFt3) / MINUTES_PER_HOUR + fireplaceCfm;
    return { source, ach, cfm: applyFanImbalance(leakageCfm, house) };
  }

  return {
    volumeFt3,
    winter: calculateSeason('winter', CFM_PER_FIREPLACE * (house.fireplaceCount ?? 0)),
    summer: calculateSeason('summer', 0),
  };
}

export function addInfiltrationLoads(
  ledgers: readonly RoomLedger[],
  exposedWallAreasFt2: readonly number[],
  { winter, summer }: Infiltration,
  basis: DesignBasis,
): void {
  for (const load of loadKinds) {
    allocateLoad(ledgers, exposedWallAreasFt2, {
      component: 'infiltration',
      load,
      term: 'outdoorAir',
      factors: getOutdoorAirFactors(load, load === 'heating' ? winter.cfm : summer.cfm, basis),
    });
  }
}
