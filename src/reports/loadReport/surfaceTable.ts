import { adjacentSpaceLabels } from '../../domain/adjacentSpaceLabels';
import { orientationLabels } from '../../domain/orientation';
import type { Project } from '../../domain/project';
import { findRecord } from '../../domain/records';
import { getNetAreaFt2, type Opening, type Room, type Surface } from '../../domain/room';
import { getUnitLabel } from '../../units/conversions';
import { formatOpeningSize, formatQuantityParts } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import type { Html } from '../html/html';
import { renderTable, type TableRow } from '../html/table';
import { describeOptionalQuantity, markAssumed, renderDetailedName } from './annotations';

function formatSize(
  widthFt: number | undefined,
  heightFt: number | undefined,
  unitSystem: UnitSystem,
): string {
  if (widthFt === undefined || heightFt === undefined) return '';
  return formatOpeningSize(widthFt, heightFt, unitSystem);
}

/** Renders the surfaces of `room`, each followed by its openings. */
export function renderSurfaceTable(project: Project, room: Room, unitSystem: UnitSystem): Html {
  const types = [...project.envelopeTypes, ...project.glazingTypes];
  const formatArea = (areaFt2: number): string =>
    formatQuantityParts(areaFt2, 'area', unitSystem).number;

  function createSurfaceRow(surface: Surface): TableRow {
    const { adjacentSpace = 'outdoors' } = surface;
    const type = findRecord(types, surface.envelopeTypeId);
    const name = renderDetailedName(markAssumed(type?.name, surface.isAssumed), [
      adjacentSpace !== 'outdoors' &&
        `next to ${adjacentSpaceLabels[adjacentSpace].label.toLowerCase()}`,
      describeOptionalQuantity(
        'crawlspace wall U',
        surface.crawlspaceWallUFactor,
        'uFactor',
        unitSystem,
      ),
      describeOptionalQuantity('exposed edge', surface.exposedPerimeterFt, 'length', unitSystem),
      describeOptionalQuantity('below grade', surface.depthBelowGradeFt, 'length', unitSystem),
      describeOptionalQuantity('wall height', surface.wallHeightFt, 'length', unitSystem),
      surface.isRadiantFloor && 'heated floor',
    ]);
    return {
      cells: [
        name,
        orientationLabels[surface.orientation],
        formatSize(surface.lengthFt, surface.heightFt, unitSystem),
        formatArea(surface.grossAreaFt2),
        formatArea(getNetAreaFt2(surface)),
      ],
    };
  }

  function createOpeningRow(opening: Opening): TableRow {
    const name = renderDetailedName(
      `${opening.count} × ${findRecord(types, opening.typeId)?.name}`,
      [
        describeOptionalQuantity('curb', opening.curbAreaFt2, 'area', unitSystem),
        describeOptionalQuantity('shaft', opening.shaftAreaFt2, 'area', unitSystem),
      ],
    );
    const size = formatSize(opening.widthFt, opening.heightFt, unitSystem);
    return {
      cells: [name, '', size, '', formatArea(opening.areaFt2 * opening.count)],
      kind: 'part',
    };
  }

  const areaUnit = getUnitLabel('area', unitSystem);
  return renderTable(
    [
      { label: 'Surfaces and openings', widthPercent: 48 },
      { label: 'Faces', widthPercent: 12 },
      { label: 'Size', widthPercent: 18 },
      { label: `Gross, ${areaUnit}`, isNumeric: true, widthPercent: 11 },
      { label: `Net, ${areaUnit}`, isNumeric: true },
    ],
    room.surfaces.flatMap((surface) => [
      createSurfaceRow(surface),
      ...surface.openings.map(createOpeningRow),
    ]),
  );
}
