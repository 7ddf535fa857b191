import type { Framing, Layer } from './assembly';
import type { Variant } from './definition';

export const wallFilms: Layer[] = ['film_inside_wall', 'film_outside_winter'];

export const woodSiding: Variant = {
  code: 'W',
  label: 'wood siding',
  layers: ['siding_wood_0.75'],
};
export const vinylSiding: Variant = { code: 'V', label: 'vinyl siding', layers: ['siding_vinyl'] };
export const stucco: Variant = { code: 'S', label: 'stucco', layers: ['stucco_0.875'] };
export const brickVeneer: Variant = {
  code: 'B',
  label: 'brick veneer',
  layers: ['air_wall_0.75', 'brick_veneer'],
};

/** The label of `cladding` together with the cladding of nearly equal R-value that it stands for. */
export function describeCladding(cladding: Variant): string {
  if (cladding === vinylSiding) return 'vinyl or aluminum siding';
  return cladding === stucco ? 'stucco or fiber-cement siding' : cladding.label;
}

export function selectStudSize(cavityR: number): string {
  return cavityR <= 15 ? '2x4' : '2x6';
}

function getCavityLayers(cavityR: number): Layer[] {
  if (cavityR === 0) return ['air_wall_3.5'];
  // An R-7 batt leaves part of the cavity empty, and an R-19 batt is compressed to fit.
  if (cavityR === 7) return [7, 'air_wall_1.5'];
  return cavityR === 19 ? ['batt_r19_2x6'] : [cavityR];
}

export function createStudFraming(cavityR: number, fractionId: string): Framing {
  return {
    fractionId,
    framingPath: [`lumber_${selectStudSize(cavityR)}`],
    cavityPath: getCavityLayers(cavityR),
  };
}
