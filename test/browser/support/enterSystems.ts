import type { Page } from '@playwright/test';

import { tightnessLabels } from '../../../src/domain/airLeakageLabels';
import {
  ductLayoutLabels,
  ductLocationParts,
  ductSealingLabels,
  ductSpaceLabels,
} from '../../../src/domain/ductLabels';
import type { SystemInputs } from '../../../src/domain/systemInputs';
import { chooseOption, enterValues, openDetails, pickOption, runInSection } from './formActions';
import { pressControl } from './preview';

async function enterAirLeakage(page: Page, inputs: SystemInputs) {
  const { tightness, storyCount = 1, infiltrationAch } = inputs;
  if (!tightness) {
    await pressControl(page, 'Air changes');
    return enterValues(page, { 'Air changes per hour': infiltrationAch });
  }
  await pressControl(page, 'Tightness');
  await pressControl(page, tightnessLabels[tightness].label);
  await chooseOption(page, 'Stories above grade', ['One', 'Two', 'Three'][storyCount - 1]!);
}

async function enterDucts(page: Page, { ducts, ductLossPct, ductHeatingPct }: SystemInputs) {
  if (!ducts && ductLossPct === 0) return pressControl(page, 'None or inside');
  if (!ducts) {
    await pressControl(page, 'Percent');
    return enterValues(page, { 'Duct loss': ductLossPct });
  }
  const { space, layout } = ductLocationParts[ducts.location];
  await pressControl(page, 'By location');
  await pickOption(page, 'Duct location', ductSpaceLabels[space].label);
  if (layout) await pickOption(page, 'Duct layout', ductLayoutLabels[layout].label);
  await pickOption(page, 'Duct sealing', ductSealingLabels[ducts.sealing].label);
  await openDetails(page, 'ducts');
  await enterValues(page, {
    'Duct insulation': ducts.rValue,
    'Supply duct area': ducts.supplyAreaFt2,
    'Return duct area': ducts.returnAreaFt2,
    'Heating duct loss': ductHeatingPct,
  });
}

/** Enters the kinds of whole-house input that the published houses have. */
export async function enterSystems(page: Page, inputs: SystemInputs) {
  await runInSection(page, 'Internal & ventilation', async () => {
    await enterAirLeakage(page, inputs);
    await enterDucts(page, inputs);
    for (const subject of ['appliances', 'ventilation', 'blower and airflow']) {
      await openDetails(page, subject);
    }
    await enterValues(page, {
      Appliances: inputs.applianceBtuh,
      'Moisture from appliances': inputs.applianceLatentBtuh,
      'Ventilation airflow': inputs.ventCfm,
      'Exhaust airflow': inputs.exhaustCfm,
      'Heat recovery': inputs.ventSensibleRecoveryPct,
      'Moisture recovery': inputs.ventLatentRecoveryPct,
      'Blower heat': inputs.blowerHeatBtuh,
    });
  });
}
