import type { LoadKind } from '../domain/loadComponents';
import type { DesignBasis } from './designBasis';
import { createFactor, type Factor } from './lineItem';

/** Btuh per CFM·°F of sea-level air. */
const SENSIBLE_AIR_FACTOR = 1.1;
/** Btuh per CFM·gr/lb of sea-level air. */
const LATENT_AIR_FACTOR = 0.68;

function getDrivingDifference(load: LoadKind, basis: DesignBasis): Factor {
  if (load === 'latent') return createFactor('humidityDifference', basis.grainsDiff);
  const deltaF = load === 'heating' ? basis.heatDeltaF : basis.coolDeltaF;
  return createFactor('temperatureDifference', deltaF);
}

/** Returns the factors of the load that `cfm` of outdoor air brings into the house. */
export function getOutdoorAirFactors(load: LoadKind, cfm: number, basis: DesignBasis): Factor[] {
  return [
    load === 'latent'
      ? createFactor('latentAirFactor', LATENT_AIR_FACTOR)
      : createFactor('sensibleAirFactor', SENSIBLE_AIR_FACTOR),
    createFactor('altitudeFactor', basis.altitudeFactor),
    createFactor('airflow', cfm),
    getDrivingDifference(load, basis),
  ];
}
