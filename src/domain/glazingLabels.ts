import type {
  ExternalShade,
  GlassClass,
  GlazingKind,
  InternalShade,
  ScreenType,
  ShadeColor,
} from './glazingType';

export const glazingKindLabels: Record<GlazingKind, string> = {
  window: 'Window',
  skylight: 'Skylight',
};

export const internalShadeLabels: Record<InternalShade, string> = {
  none: 'None',
  blinds: 'Blinds',
  drapes: 'Drapes',
  shades: 'Shades',
};

export const externalShadeLabels: Record<ExternalShade, string> = {
  none: 'None',
  screen: 'Screen',
  trees: 'Trees',
};

export const shadeColorLabels: Record<ShadeColor, string> = {
  dark: 'Dark',
  medium: 'Medium',
  light: 'Light',
};

export const screenTypeLabels: Record<ScreenType, string> = {
  insectOutdoor: 'Full insect screen',
  insectOutdoorHalf: 'Half insect screen',
  insectIndoor: 'Inside insect screen',
  solar: 'Solar screen',
};

export const glassClassLabels: Record<GlassClass, string> = {
  singleClear: 'Single pane, clear',
  singleTinted: 'Single pane, tinted',
  singleReflective: 'Single pane, reflective',
  doubleClear: 'Double pane, clear',
  doubleLowEHighGain: 'Double pane, high-gain low-e',
  doubleLowEMediumGain: 'Double pane, medium-gain low-e',
  doubleLowELowGain: 'Double pane, low-gain low-e',
  doubleTinted: 'Double pane, tinted',
  doubleReflective: 'Double pane, reflective',
  tripleClear: 'Triple pane, clear',
  tripleTinted: 'Triple pane, tinted or low-e',
  tripleReflective: 'Triple pane, reflective',
};
