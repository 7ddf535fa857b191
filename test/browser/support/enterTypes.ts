import type { Page } from '@playwright/test';

import {
  envelopeCategoryLabels,
  envelopeFamilyLabels,
  roofColorLabels,
  roofMaterialLabels,
} from '../../../src/domain/envelopeLabels';
import { familiesByCategory, type EnvelopeType } from '../../../src/domain/envelopeType';
import {
  externalShadeLabels,
  glassClassLabels,
  glazingKindLabels,
  internalShadeLabels,
  screenTypeLabels,
  shadeColorLabels,
} from '../../../src/domain/glazingLabels';
import { glazingKinds, type GlazingType } from '../../../src/domain/glazingType';
import type { Project } from '../../../src/domain/project';
import {
  chooseOption,
  enterValues,
  openDetails,
  pickOption,
  runInSection,
  setSwitch,
} from './formActions';
import { pressControl } from './preview';

async function enterEnvelopeType(page: Page, type: EnvelopeType) {
  const { category, family, uFactor, fFactor, roofFinish } = type;
  await pressControl(page, 'Add envelope type');
  await chooseOption(page, 'Category', envelopeCategoryLabels[category]);
  await pressControl(page, 'Custom');
  if (family && family !== familiesByCategory[category][0]) {
    await pickOption(page, 'Family', envelopeFamilyLabels[family]);
  }
  await enterValues(
    page,
    fFactor === undefined ? { 'U-factor': uFactor } : { 'F-factor': fFactor },
  );
  await enterValues(page, { Name: type.name });
  if (roofFinish) {
    await chooseOption(page, 'Roof covering', roofMaterialLabels[roofFinish.material]);
    await chooseOption(page, 'Roof color', roofColorLabels[roofFinish.color]);
  }
  if (roofFinish && family !== 'roof') {
    await setSwitch(page, 'Vented attic', roofFinish.isAtticVented);
    await setSwitch(page, 'Radiant barrier', roofFinish.hasRadiantBarrier);
  }
  await pressControl(page, 'Save');
}

async function enterGlazingType(page: Page, type: GlazingType) {
  const { intShadeColor, screenType, glassClass } = type;
  await pressControl(page, `Add ${type.kind} type`);
  await pressControl(page, 'Custom');
  await enterValues(page, {
    'U-factor': type.uFactor,
    SHGC: type.shgc,
    Name: type.name,
    'Overhang depth': type.overhangDepthFt,
    'Height above window': type.overhangHeightFt,
  });
  await chooseOption(page, 'Internal shading', internalShadeLabels[type.intShade]);
  await chooseOption(page, 'External shading', externalShadeLabels[type.extShade]);
  await openDetails(page, 'shading');
  if (intShadeColor) await chooseOption(page, 'Shade color', shadeColorLabels[intShadeColor]);
  if (screenType) await chooseOption(page, 'Screen type', screenTypeLabels[screenType]);
  if (glassClass) await pickOption(page, 'Glass class', glassClassLabels[glassClass]);
  await enterValues(page, { 'Window height': type.windowHeightFt });
  await pressControl(page, 'Save');
}

/** Enters every type of `project` as a custom type. */
export async function enterTypes(page: Page, project: Project) {
  await runInSection(page, 'Envelope types', async () => {
    for (const type of project.envelopeTypes) await enterEnvelopeType(page, type);
  });
  for (const kind of glazingKinds) {
    await runInSection(page, `${glazingKindLabels[kind]} types`, async () => {
      const types = project.glazingTypes.filter((type) => type.kind === kind);
      for (const type of types) await enterGlazingType(page, type);
    });
  }
}
