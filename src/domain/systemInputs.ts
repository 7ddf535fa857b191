import { z } from 'zod';

import { createQuantitySchema, quantityRules } from './quantityRules';

export const tightnessClasses = ['veryTight', 'tight', 'average', 'leaky', 'veryLeaky'] as const;
export type Tightness = (typeof tightnessClasses)[number];

export const ductLocations = [
  'attic150Radial',
  'attic150Trunk',
  'attic130Radial',
  'attic130Trunk',
  'attic120Radial',
  'attic120Trunk',
  'attic110Radial',
  'attic110Trunk',
  'attic105Radial',
  'attic105Trunk',
  'attic95Radial',
  'attic95Trunk',
  'attic130RadialAbridged',
  'openCrawlspaceRadial',
  'openCrawlspaceTrunk',
  'closedCrawlspace',
  'closedCrawlspaceInsulated',
  'underSlab',
  'underSlabAtticReturn',
] as const;
export type DuctLocation = (typeof ductLocations)[number];

export const ductSealings = [
  'unsealed',
  'partlySealed',
  'sealed',
  'notablySealed',
  'extremelySealed',
] as const;
export type DuctSealing = (typeof ductSealings)[number];

/** Values that the method suggests. None applies until the user or a template sets it. */
export const suggestedInputs = {
  applianceBtuh: 2400,
  applianceWithFreezerBtuh: 3600,
  blowerHeatBtuh: 1707,
  ductRValue: 6,
  ductSealing: 'sealed',
  heatPumpSupplyDeltaF: 35,
} as const;

const ductsSchema = z.object({
  location: z.enum(ductLocations),
  rValue: createQuantitySchema(quantityRules.ductRValue),
  sealing: z.enum(ductSealings),
  servedFloorAreaFt2: createQuantitySchema(quantityRules.area).optional(),
  exposedFraction: createQuantitySchema(quantityRules.fraction).optional(),
  /** The measured areas apply only when both are present. */
  supplyAreaFt2: createQuantitySchema(quantityRules.areaOrZero).optional(),
  returnAreaFt2: createQuantitySchema(quantityRules.areaOrZero).optional(),
});
export type Ducts = z.infer<typeof ductsSchema>;

/** Whole-house inputs for air leakage, ventilation, internal gains and ducts. */
export const systemInputsSchema = z.object({
  infiltrationAch: createQuantitySchema(quantityRules.airChanges).optional(),
  heatingAch: createQuantitySchema(quantityRules.airChanges).optional(),
  coolingAch: createQuantitySchema(quantityRules.airChanges).optional(),
  tightness: z.enum(tightnessClasses).optional(),
  blowerDoorCfm50: createQuantitySchema(quantityRules.blowerDoorCfm50).optional(),
  /** Stored as read, so that its CFM50 follows the volume as rooms are added. */
  blowerDoorAch50: createQuantitySchema(quantityRules.blowerDoorAch50).optional(),
  storyCount: createQuantitySchema(quantityRules.stories).optional(),
  isAttached: z.boolean().optional(),
  shieldingClass: createQuantitySchema(quantityRules.shieldingClass).optional(),
  fireplaceCount: createQuantitySchema(quantityRules.fireplaces).optional(),

  ventCfm: createQuantitySchema(quantityRules.airflow),
  exhaustCfm: createQuantitySchema(quantityRules.airflow).optional(),
  ventSensibleRecoveryPct: createQuantitySchema(quantityRules.recovery).optional(),
  ventLatentRecoveryPct: createQuantitySchema(quantityRules.recovery).optional(),

  applianceBtuh: createQuantitySchema(quantityRules.heatGain).optional(),
  applianceLatentBtuh: createQuantitySchema(quantityRules.heatGain).optional(),
  blowerHeatBtuh: createQuantitySchema(quantityRules.heatGain).optional(),

  ductLossPct: createQuantitySchema(quantityRules.ductLoss).optional(),
  ductHeatingPct: createQuantitySchema(quantityRules.ductLoss).optional(),
  ductSensiblePct: createQuantitySchema(quantityRules.ductLoss).optional(),
  ductLatentBtuh: createQuantitySchema(quantityRules.heatGain).optional(),
  ducts: ductsSchema.optional(),
  heatingSupplyDeltaF: createQuantitySchema(quantityRules.heatingSupplyDelta).optional(),
});
export type SystemInputs = z.infer<typeof systemInputsSchema>;
