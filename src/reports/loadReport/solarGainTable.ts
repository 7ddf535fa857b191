import type { CalculatedProject } from '../../calculation/calculateProject';
import { facesOutdoors } from '../../calculation/opaque';
import { calculateSolarMultipliers, DEFAULT_WINDOW_HEIGHT_FT } from '../../calculation/solar';
import type { GlazingType } from '../../domain/glazingType';
import { orientationLabels, type Orientation } from '../../domain/orientation';
import type { Project } from '../../domain/project';
import { findRecord } from '../../domain/records';
import { getUnitLabel, toDisplayValue } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { renderSection } from '../html/blocks';
import type { HtmlContent } from '../html/html';
import { renderTable, type TableColumn, type TableRow } from '../html/table';
import { describeOptionalQuantity, renderDetailedName, renderUnitHeading } from './annotations';

/** Openings that share one solar gain per area. */
interface GlassGroup {
  type: GlazingType;
  orientation: Orientation;
  /** Present only under an overhang, where the gain depends on it. */
  heightFt: number | undefined;
}

function listGlassGroups({ rooms, glazingTypes }: Project): GlassGroup[] {
  const groupsByKey = new Map<string, GlassGroup>();
  for (const surface of rooms.flatMap((room) => room.surfaces).filter(facesOutdoors)) {
    for (const opening of surface.openings) {
      const type = findRecord(glazingTypes, opening.typeId);
      if (!type) continue;
      const orientation = type.kind === 'skylight' ? 'horizontal' : surface.orientation;
      const heightFt = type.overhangDepthFt
        ? (opening.heightFt ?? type.windowHeightFt ?? DEFAULT_WINDOW_HEIGHT_FT)
        : undefined;
      groupsByKey.set(`${type.id} ${orientation} ${heightFt}`, { type, orientation, heightFt });
    }
  }
  const groups = [...groupsByKey.values()];
  return glazingTypes.flatMap((type) => groups.filter((group) => group.type === type));
}

/** Adds the shades to bare glass one at a time, so that their factors multiply to the gain. */
function createGroupRow(
  { type, orientation, heightFt }: GlassGroup,
  lat: number,
  unitSystem: UnitSystem,
): TableRow {
  const calculateGain = (changes: Partial<GlazingType>): number =>
    calculateSolarMultipliers({ ...type, ...changes }, orientation, lat, heightFt).average;
  const formatGain = (gain: number): string =>
    formatNumber(toDisplayValue(gain, 'heatFlowPerArea', unitSystem), 2);
  const formatFactor = (gain: number, previousGain: number): string =>
    formatNumber(previousGain > 0 ? gain / previousGain : 1, 3);

  const noShades = { intShade: 'none', extShade: 'none', overhangDepthFt: 0 } as const;
  const fullSunGain = calculateGain({ ...noShades, shgc: 1 });
  const bareGain = calculateGain(noShades);
  const insideShadedGain = calculateGain({ extShade: 'none', overhangDepthFt: 0 });
  const outsideShadedGain = calculateGain({ overhangDepthFt: 0 });
  const gain = calculateGain({});
  return {
    cells: [
      renderDetailedName(type.name, [
        orientationLabels[orientation],
        describeOptionalQuantity('height', heightFt, 'length', unitSystem),
      ]),
      formatGain(fullSunGain),
      formatFactor(bareGain, fullSunGain),
      formatFactor(insideShadedGain, bareGain),
      formatFactor(outsideShadedGain, insideShadedGain),
      formatFactor(gain, outsideShadedGain),
      formatGain(gain),
    ],
  };
}

/** Derives the solar gain of each "Sun through glass" line item. Renders nothing without glass. */
export function renderSolarGainSection(
  { project, conditions }: CalculatedProject,
  unitSystem: UnitSystem,
): HtmlContent {
  const rows = listGlassGroups(project).map((group) =>
    createGroupRow(group, conditions.lat, unitSystem),
  );
  if (rows.length === 0) return undefined;
  const unit = getUnitLabel('heatFlowPerArea', unitSystem);
  const labels = [
    renderUnitHeading('Sun', unit),
    '× SHGC',
    '× Inside shade',
    '× Outside shade',
    '× Overhang',
    renderUnitHeading('= Solar gain', unit),
  ];
  const columns: TableColumn[] = [
    { label: 'Glass', widthPercent: 34 },
    ...labels.map((label) => ({ label, isNumeric: true })),
  ];
  return renderSection('Solar gain', renderTable(columns, rows), {
    description:
      'Sun is the daily average through unshaded glass, from a table by direction and latitude.',
  });
}
