import type { CompressorType, CoolingKind, HeatingKind, ImprovementKind } from './sizingPlan';

export const unitKindLabels: Record<CoolingKind | HeatingKind, string> = {
  airConditioner: 'Air conditioner',
  heatPump: 'Heat pump',
  furnace: 'Furnace',
  boiler: 'Boiler',
};

export const compressorLabels: Record<CompressorType, string> = {
  singleSpeed: 'Single speed',
  twoSpeed: 'Two speed',
  variableSpeed: 'Variable speed',
};

export const improvementLabels: Record<ImprovementKind, string> = {
  atticInsulation: 'Attic insulation',
  wallInsulation: 'Wall insulation',
  windows: 'New windows',
  airSealing: 'Air sealing',
  ductSealing: 'Duct sealing',
};
