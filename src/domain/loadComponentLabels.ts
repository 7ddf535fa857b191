import type { LoadComponent, LoadKind } from './loadComponents';
import type { OptionLabel } from './optionLabel';

export const loadKindLabels: Record<LoadKind, OptionLabel> = {
  heating: { label: 'Heating', help: 'Heat lost at the winter design temperature.' },
  sensible: { label: 'Sensible cooling', help: 'Heat gained on the summer design day.' },
  latent: { label: 'Latent cooling', help: 'Moisture to remove on the summer design day.' },
};

export const loadComponentLabels: Record<LoadComponent, OptionLabel> = {
  walls: { label: 'Walls', help: 'Wall area less its windows and doors.' },
  doors: { label: 'Doors', help: 'Solid doors. A glass door counts as a window.' },
  ceilings: { label: 'Ceilings', help: 'Ceilings under an attic.' },
  roofs: { label: 'Roofs', help: 'Roofs with no attic below them.' },
  floors: { label: 'Floors', help: 'Slabs, basement floors and floors over unheated space.' },
  windows: { label: 'Windows', help: 'Sun and heat through windows and glass doors.' },
  skylights: { label: 'Skylights', help: 'Sun and heat through skylights, curbs and shafts.' },
  infiltration: { label: 'Infiltration', help: 'Outside air that leaks in.' },
  ventilation: { label: 'Ventilation', help: 'Outside air that a fan brings in.' },
  internal: { label: 'Internal', help: 'Heat and moisture from people and appliances.' },
  aedExcursion: {
    label: 'Glass peak',
    help: 'The sunniest hour beyond what the daily average covers (AED excursion).',
  },
  ducts: { label: 'Ducts', help: 'Heat and leakage of ducts outside the conditioned space.' },
  blower: { label: 'Blower heat', help: 'Heat that the indoor fan adds to the air.' },
  adjustment: {
    label: 'Raised to zero',
    help: 'Dry outside air removes moisture, but a load never goes below zero.',
  },
};

export const opaqueGroupLabel: OptionLabel = {
  label: 'Opaque',
  help: 'Walls, doors, ceilings, roofs and floors.',
};
