import type { CalculatedProject } from '../../calculation/calculateProject';
import { DEFAULT_SHIELDING_CLASS } from '../../calculation/infiltration';
import { shieldingClasses, shieldingLabels, tightnessLabels } from '../../domain/airLeakageLabels';
import { ductSealingLabels } from '../../domain/ductLabels';
import type { AssumableInput } from '../../domain/project';
import type { Ducts } from '../../domain/systemInputs';
import { formatQuantity } from '../../units/formatQuantity';
import type { QuantityKind, UnitSystem } from '../../units/quantityKinds';
import { createHouseFigureRows } from '../designConditionRows';
import {
  renderColumns,
  renderFacts,
  renderSection,
  renderSubsection,
  type Fact,
} from '../html/blocks';
import type { Html } from '../html/html';
import { markAssumed, renderTableNote } from './annotations';

/** An input that was not entered has no value and gets no row. */
interface OptionalFact {
  label: string;
  value: string | undefined;
}

type CreateFact = (label: string, value: number | undefined, kind: QuantityKind) => OptionalFact;

/** Lists the inputs of the methods that are in use, since a project can hold overridden ones. */
function listLeakageFacts(
  { project, loads }: CalculatedProject,
  createFact: CreateFact,
): OptionalFact[] {
  const sources = [loads.infiltration.winter.source, loads.infiltration.summer.source];
  const { tightness, shieldingClass = DEFAULT_SHIELDING_CLASS } = project;
  const shielding = shieldingClasses.find((candidate) => candidate === shieldingClass);
  const blowerDoorFacts = [
    project.blowerDoorCfm50 === undefined
      ? createFact('Blower door at 50 Pa', project.blowerDoorAch50, 'airChanges')
      : createFact('Blower door at 50 Pa', project.blowerDoorCfm50, 'airflow'),
    { label: 'Wind shelter', value: shielding && shieldingLabels[shielding].label },
  ];
  const tightnessFacts = [
    { label: 'Tightness', value: tightness && tightnessLabels[tightness].label },
    { label: 'Building', value: project.isAttached ? 'Attached' : 'Detached' },
  ];
  return [
    ...(sources.includes('blowerDoor') ? blowerDoorFacts : []),
    ...(sources.includes('tightness') ? tightnessFacts : []),
    createFact(
      'Air changes',
      sources.includes('ach') ? project.infiltrationAch : undefined,
      'airChanges',
    ),
    createFact('Winter air changes', project.heatingAch, 'airChanges'),
    createFact('Summer air changes', project.coolingAch, 'airChanges'),
  ];
}

function listDuctFacts(ducts: Ducts, floorAreaFt2: number, createFact: CreateFact): OptionalFact[] {
  return [
    createFact('Duct insulation', ducts.rValue, 'rValue'),
    { label: 'Duct sealing', value: ductSealingLabels[ducts.sealing].label },
    createFact('Floor area served by ducts', ducts.servedFloorAreaFt2 ?? floorAreaFt2, 'area'),
    createFact('Fraction of ducts exposed', ducts.exposedFraction, 'ratio'),
    createFact('Supply duct area', ducts.supplyAreaFt2, 'area'),
    createFact('Return duct area', ducts.returnAreaFt2, 'area'),
  ];
}

function listInputFacts(result: CalculatedProject, unitSystem: UnitSystem): Fact[] {
  const { project, loads } = result;
  const createFact: CreateFact = (label, value, kind) => ({
    label,
    value: value === undefined ? undefined : formatQuantity(value, kind, unitSystem),
  });
  function selectEntered(facts: OptionalFact[], input?: AssumableInput): Fact[] {
    const isAssumed = input && project.assumedInputs.includes(input);
    return facts
      .filter(({ value }) => value !== undefined)
      .map(({ label, value }) => ({ label, value: markAssumed(value, isAssumed) }));
  }

  return [
    ...selectEntered(listLeakageFacts(result, createFact), 'airLeakage'),
    ...selectEntered([
      createFact('Stories', project.storyCount, 'count'),
      createFact('Fireplaces', project.fireplaceCount, 'count'),
      createFact('Exhaust airflow', project.exhaustCfm, 'airflow'),
      createFact('Heat recovery', project.ventSensibleRecoveryPct, 'percent'),
      createFact('Moisture recovery', project.ventLatentRecoveryPct, 'percent'),
    ]),
    ...selectEntered(
      [
        createFact('Appliance heat', project.applianceBtuh, 'heatFlow'),
        createFact('Appliance moisture', project.applianceLatentBtuh, 'heatFlow'),
      ],
      'appliances',
    ),
    ...selectEntered(
      project.ducts
        ? listDuctFacts(project.ducts, loads.floorAreaFt2, createFact)
        : [createFact('Duct loss', project.ductLossPct, 'percent')],
      'ducts',
    ),
    ...selectEntered([
      createFact('Blower heat', project.blowerHeatBtuh, 'heatFlow'),
      { label: 'Glass peak', value: project.includeAedExcursion ? 'Included' : 'Not included' },
      createFact('Glass gain, sunniest hour', loads.glassCurve.peakBtuh, 'heatFlow'),
      createFact('Glass gain, daily average', loads.glassCurve.meanBtuh, 'heatFlow'),
    ]),
  ];
}

export function renderHouseInputSection(result: CalculatedProject, unitSystem: UnitSystem): Html {
  return renderSection('Air leakage, ventilation, ducts and internal gains', [
    renderColumns([
      renderSubsection('Inputs', renderFacts(listInputFacts(result, unitSystem))),
      renderSubsection('Figures used', renderFacts(createHouseFigureRows(result, unitSystem))),
    ]),
    renderTableNote(
      'Air leakage is air changes per hour (ACH) × volume above grade, then adjusted for fireplaces and for unbalanced ventilation fans.',
    ),
  ]);
}
