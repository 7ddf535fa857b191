/** Winter heat loss, summer heat gain and summer moisture gain. */
export const loadKinds = ['heating', 'sensible', 'latent'] as const;
export type LoadKind = (typeof loadKinds)[number];

export const opaqueComponents = ['walls', 'doors', 'ceilings', 'roofs', 'floors'] as const;

/** The sources of a load. */
export const physicalComponents = [
  ...opaqueComponents,
  'windows',
  'skylights',
  'infiltration',
  'ventilation',
  'internal',
  'aedExcursion',
  'ducts',
  'blower',
] as const;

/** `adjustment` keeps totals from going below zero, which dry outdoor air can cause. */
export const loadComponents = [...physicalComponents, 'adjustment'] as const;
export type LoadComponent = (typeof loadComponents)[number];
