import { DEFAULT_SCREEN_TYPE, DEFAULT_SHADE_COLOR } from '../../calculation/solar';
import { findConstruction } from '../../catalog/constructions';
import { CONSTRUCTION_NUMBERS_NOTICE } from '../../catalog/dataCredits';
import { estimateGlassClass, getDefaultCltdGroup } from '../../catalog/loadTables';
import { cltdGroupLabels } from '../../domain/cltdGroupLabels';
import { envelopeCategoryLabels, formatRoofFinish } from '../../domain/envelopeLabels';
import type { EnvelopeType } from '../../domain/envelopeType';
import {
  externalShadeLabels,
  glassClassLabels,
  glazingKindLabels,
  internalShadeLabels,
  screenTypeLabels,
  shadeColorLabels,
} from '../../domain/glazingLabels';
import type { GlazingType } from '../../domain/glazingType';
import type { Project } from '../../domain/project';
import { getUnitLabel } from '../../units/conversions';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { renderNote, renderPhrases, renderSection } from '../html/blocks';
import type { HtmlContent } from '../html/html';
import { renderTable, type TableColumn, type TableRow } from '../html/table';
import {
  describeOptionalQuantity,
  markAssumed,
  renderTableNote,
  renderUnitHeading,
} from './annotations';

/** Returns the name and number cells that start a row of either schedule. */
function createTypeCells(type: EnvelopeType | GlazingType, kindLabel: string): HtmlContent[] {
  const description = findConstruction(type.constructionNo)?.description;
  return [
    [markAssumed(type.name, type.isAssumed), description && renderNote(description)],
    [kindLabel, renderNote(type.constructionNo ?? 'Custom')],
  ];
}

function createEnvelopeRow(type: EnvelopeType, unitSystem: UnitSystem): TableRow {
  const { cltdGroup = getDefaultCltdGroup(type.category), roofFinish, fFactor } = type;
  return {
    cells: [
      ...createTypeCells(type, envelopeCategoryLabels[type.category]),
      [
        cltdGroupLabels[cltdGroup],
        roofFinish && renderNote(formatRoofFinish(roofFinish, type.family)),
        type.isCltdGroupOverridden && renderNote('Chosen by user'),
      ],
      formatQuantity(type.uFactor, 'uFactor', unitSystem),
      fFactor === undefined ? '' : formatQuantity(fFactor, 'fFactor', unitSystem),
    ],
  };
}

function describeShading(type: GlazingType, unitSystem: UnitSystem): HtmlContent {
  const { intShade, extShade, intShadeColor = DEFAULT_SHADE_COLOR } = type;
  const glassClass = type.glassClass ?? estimateGlassClass(type.uFactor, type.shgc);
  const classSource = type.glassClass ? '' : ', estimated from U-factor and SHGC';
  const hasInsideShade = intShade !== 'none';
  const color = hasInsideShade ? `, ${shadeColorLabels[intShadeColor].toLowerCase()}` : '';
  const outside =
    extShade === 'screen'
      ? screenTypeLabels[type.screenType ?? DEFAULT_SCREEN_TYPE]
      : externalShadeLabels[extShade];
  const details = [
    describeOptionalQuantity('Overhang', type.overhangDepthFt, 'length', unitSystem),
    describeOptionalQuantity('Gap above glass', type.overhangHeightFt, 'length', unitSystem),
    describeOptionalQuantity('Glass height', type.windowHeightFt, 'length', unitSystem),
    hasInsideShade &&
      `Shade factor for ${glassClassLabels[glassClass].toLowerCase()}${classSource}`,
  ];
  return [
    renderPhrases([`Inside: ${internalShadeLabels[intShade]}${color}`, `Outside: ${outside}`]),
    renderNote(details.filter(Boolean).join(' · ')),
  ];
}

function createGlazingRow(type: GlazingType, unitSystem: UnitSystem): TableRow {
  return {
    cells: [
      ...createTypeCells(type, glazingKindLabels[type.kind]),
      describeShading(type, unitSystem),
      formatQuantity(type.uFactor, 'uFactor', unitSystem),
      formatQuantity(type.shgc, 'ratio', unitSystem),
    ],
  };
}

/** Renders the envelope schedule and the glazing schedule. One with no types is left out. */
export function renderTypeSchedules(project: Project, unitSystem: UnitSystem): HtmlContent {
  function renderSchedule(
    title: string,
    detailLabel: string,
    lastLabel: HtmlContent,
    rows: TableRow[],
  ): HtmlContent {
    const columns: TableColumn[] = [
      { label: 'Type', widthPercent: 33 },
      { label: 'Kind and number', widthPercent: 16 },
      { label: detailLabel },
      {
        label: renderUnitHeading('U-factor', getUnitLabel('uFactor', unitSystem)),
        isNumeric: true,
        widthPercent: 11,
      },
      { label: lastLabel, isNumeric: true, widthPercent: 10 },
    ];
    return rows.length > 0 && renderSection(title, renderTable(columns, rows));
  }

  const hasNumbers = [...project.envelopeTypes, ...project.glazingTypes].some(
    (type) => type.constructionNo,
  );
  return [
    renderSchedule(
      'Envelope types',
      'Summer heat gain',
      renderUnitHeading('F-factor', getUnitLabel('fFactor', unitSystem)),
      project.envelopeTypes.map((type) => createEnvelopeRow(type, unitSystem)),
    ),
    renderSchedule(
      'Window and skylight types',
      'Shading',
      'SHGC',
      project.glazingTypes.map((type) => createGlazingRow(type, unitSystem)),
    ),
    hasNumbers && renderTableNote(CONSTRUCTION_NUMBERS_NOTICE),
  ];
}
