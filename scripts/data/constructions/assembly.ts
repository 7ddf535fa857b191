import { z } from 'zod';

import { numberCell, readSourceTable } from '../readSourceTable';

/** A material id, a material with a thickness in inches, or an R-value. */
export type Layer = string | { materialId: string; thicknessIn: number } | number;

export interface Framing {
  /** The id of the material that gives the framed share of the area. */
  fractionId: string;
  framingPath: Layer[];
  cavityPath: Layer[];
}

export interface Assembly {
  /** The layers that cover the whole area, air films included. */
  series: Layer[];
  framing?: Framing;
}

const materialSchema = z.object({
  id: z.string(),
  rValue: numberCell.optional(),
  rPerInch: numberCell.optional(),
  framingFraction: numberCell.optional(),
});

const materialsById = new Map(
  readSourceTable('materials.csv', materialSchema).map((material) => [material.id, material]),
);

function getMaterialProperty(
  id: string,
  property: 'rValue' | 'rPerInch' | 'framingFraction',
): number {
  const value = materialsById.get(id)?.[property];
  if (value === undefined) throw new RangeError(`materials.csv has no ${property} for id ${id}`);
  return value;
}

export function createLayer(materialId: string, thicknessIn: number): Layer {
  return { materialId, thicknessIn };
}

function getLayerRValue(layer: Layer): number {
  if (typeof layer === 'number') return layer;
  if (typeof layer === 'string') return getMaterialProperty(layer, 'rValue');
  return getMaterialProperty(layer.materialId, 'rPerInch') * layer.thicknessIn;
}

function sumRValues(layers: Layer[]): number {
  return layers.reduce<number>((total, layer) => total + getLayerRValue(layer), 0);
}

/** The parallel-path U-factor, in Btu/(h·ft²·°F): the area-weighted mean of the two paths. */
export function calculateUFactor({ series, framing }: Assembly): number {
  const seriesRValue = sumRValues(series);
  if (!framing) return 1 / seriesRValue;

  const fraction = getMaterialProperty(framing.fractionId, 'framingFraction');
  return (
    fraction / (seriesRValue + sumRValues(framing.framingPath)) +
    (1 - fraction) / (seriesRValue + sumRValues(framing.cavityPath))
  );
}
