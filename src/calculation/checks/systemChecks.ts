import { getDefaultPeopleCount, getPeopleCount } from '../../domain/project';
import { removeFloatError } from '../../units/rounding';
import { sumRoomValues } from '../internalGains';
import { createFieldFix, type CheckContext, type CheckTarget, type InputCheck } from './inputCheck';

/** The ends of the duct tables. */
const MIN_TABLE_DUCT_R_VALUE = 2;
const MAX_TABLE_DUCT_AREA_FT2 = 3000;

const gainsTarget: CheckTarget = { kind: 'inputGroup', group: 'internalGains' };
const ductsTarget: CheckTarget = { kind: 'inputGroup', group: 'ducts' };

const ductPercentNames = {
  ductLossPct: 'Duct loss',
  ductHeatingPct: 'Heating duct loss',
  ductSensiblePct: 'Cooling duct gain',
};

export function checkPeopleCount({ project }: CheckContext): InputCheck[] {
  const peopleCount = getPeopleCount(project);
  const usualCount = getDefaultPeopleCount(project.bedrooms);
  if (peopleCount <= usualCount) return [];
  return [
    {
      id: 'peopleAboveBedrooms',
      severity: 'warning',
      title: 'More people than bedrooms + 1',
      message: `The load counts ${peopleCount} people where ${usualCount} is usual. Count those who live here, not guests.`,
      target: gainsTarget,
      fix: createFieldFix(`Use ${usualCount}`, { people: undefined }),
    },
  ];
}

export function checkRoomGains({ project, format }: CheckContext): InputCheck[] {
  const gains = [
    { field: 'people', name: 'people', kind: 'count', houseValue: getPeopleCount(project) },
    {
      field: 'applianceBtuh',
      name: 'appliances',
      kind: 'heatFlow',
      houseValue: project.applianceBtuh ?? 0,
    },
  ] as const;
  return gains.flatMap(({ field, name, kind, houseValue }): InputCheck[] => {
    const roomTotal = sumRoomValues(project.rooms, field);
    if (removeFloatError(roomTotal) <= removeFloatError(houseValue)) return [];
    return [
      {
        id: `roomsAboveHouse:${field}`,
        severity: 'warning',
        title: `Rooms have more ${name} than the house`,
        message: `The rooms add up to ${format(roomTotal, kind)}, so they are scaled down to the ${format(houseValue, kind)} entered for the house.`,
        target: gainsTarget,
        fix: createFieldFix(`Use ${format(roomTotal, kind)} for the house`, { [field]: roomTotal }),
      },
    ];
  });
}

export function checkDuctPercentages({ project, loads, format }: CheckContext): InputCheck[] {
  const usesDuctLossPct = Object.values(loads.ductLosses).some(
    (loss) => loss.source === 'ductLossPct',
  );
  const fields = ['ductLossPct', 'ductHeatingPct', 'ductSensiblePct'] as const;
  return fields.flatMap((field): InputCheck[] => {
    const enteredPct = project[field] ?? 0;
    if (enteredPct === 0 || enteredPct >= 1) return [];
    if (field === 'ductLossPct' && !usesDuctLossPct) return [];
    const likelyPct = removeFloatError(enteredPct * 100);
    return [
      {
        id: `ductFraction:${field}`,
        severity: 'warning',
        title: `${ductPercentNames[field]} looks like a fraction`,
        message: `It is under 1%. Did you mean ${format(likelyPct, 'percent')}?`,
        target: ductsTarget,
        fix: createFieldFix(`Use ${format(likelyPct, 'percent')}`, { [field]: likelyPct }),
      },
    ];
  });
}

export function checkDuctTableLimits({ project, loads, format }: CheckContext): InputCheck[] {
  const { ducts } = project;
  const isEstimateUsed = Object.values(loads.ductLosses).some(
    (loss) => loss.source === 'estimated',
  );
  if (!ducts || !isEstimateUsed) return [];

  const checks: InputCheck[] = [];
  if (ducts.rValue < MIN_TABLE_DUCT_R_VALUE) {
    checks.push({
      id: 'bareDucts',
      severity: 'warning',
      title: 'Bare ducts lose more than this',
      message: `The duct tables start at ${format(MIN_TABLE_DUCT_R_VALUE, 'rValue')}, so the estimate is too low. Insulate the ducts, or enter your own percentages.`,
      target: ductsTarget,
    });
  }
  if ((ducts.servedFloorAreaFt2 ?? loads.floorAreaFt2) > MAX_TABLE_DUCT_AREA_FT2) {
    checks.push({
      id: 'largeDuctSystem',
      severity: 'warning',
      title: 'The ducts serve more than the tables cover',
      message: `The duct tables end at ${format(MAX_TABLE_DUCT_AREA_FT2, 'area')} of floor, so the estimate may be low. With several systems, enter the area that one serves.`,
      target: { kind: 'inputGroup', group: 'ductArea' },
    });
  }
  return checks;
}
