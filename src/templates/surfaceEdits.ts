import { dequal } from 'dequal/lite';
import type { z } from 'zod';

import { getSurfaceDefaults, type SurfaceDefaults } from '../catalog/typeFactories';
import type { EnvelopeType } from '../domain/envelopeType';
import { findRecord } from '../domain/records';
import { surfaceSchema, type Surface } from '../domain/room';
import { removeFloatError } from '../units/rounding';

type SurfaceDraft = Partial<Surface>;

/** A new slab needs its edge, and a new basement wall its depth. */
export function createNewSurfaceSchema(types: readonly EnvelopeType[]): z.ZodType<Surface> {
  function findDefaults(surface: Surface): SurfaceDefaults | undefined {
    const type = findRecord(types, surface.envelopeTypeId);
    return type && getSurfaceDefaults(type);
  }
  return surfaceSchema
    .refine(
      (surface) =>
        surface.exposedPerimeterFt !== undefined || !findDefaults(surface)?.asksForExposedPerimeter,
      { path: ['exposedPerimeterFt'], message: 'Enter the exposed edge, or 0 if there is none' },
    )
    .refine(
      (surface) =>
        surface.depthBelowGradeFt !== undefined || !findDefaults(surface)?.asksForDepthBelowGrade,
      {
        path: ['depthBelowGradeFt'],
        message: 'Enter the depth below grade, or 0 if there is none',
      },
    );
}

function hasSameDetails(first: EnvelopeType, second: EnvelopeType): boolean {
  return (
    first.category === second.category &&
    (first.cltdGroup === 'ground') === (second.cltdGroup === 'ground') &&
    dequal(getSurfaceDefaults(first), getSurfaceDefaults(second))
  );
}

/**
 * Changes the type of a surface entered by hand. Details that belong to `previousType` are reset,
 * because they would alter the load. A flat surface that becomes a wall loses its orientation.
 */
export function setSurfaceType(
  surface: SurfaceDraft,
  previousType: EnvelopeType | undefined,
  type: EnvelopeType,
): SurfaceDraft {
  if (previousType && hasSameDetails(previousType, type)) {
    return { ...surface, envelopeTypeId: type.id };
  }
  const { adjacentSpace, isHorizontal } = getSurfaceDefaults(type);
  const retyped: SurfaceDraft = {
    ...surface,
    envelopeTypeId: type.id,
    adjacentSpace,
    crawlspaceWallUFactor: undefined,
    exposedPerimeterFt: undefined,
    depthBelowGradeFt: undefined,
    isRadiantFloor: type.category === 'floor' ? surface.isRadiantFloor : undefined,
  };
  if (isHorizontal) return { ...retyped, orientation: 'horizontal', wallHeightFt: undefined };
  return surface.orientation === 'horizontal' ? { ...retyped, orientation: undefined } : retyped;
}

/** The area follows once both sides are known. A wall's height is also its `wallHeightFt`. */
export function setSurfaceDimensions(
  surface: SurfaceDraft,
  { lengthFt, heightFt }: Pick<Surface, 'lengthFt' | 'heightFt'>,
  isWall: boolean,
): SurfaceDraft {
  const resized = { ...surface, lengthFt, heightFt, wallHeightFt: isWall ? heightFt : undefined };
  if (lengthFt === undefined || heightFt === undefined) return resized;
  return { ...resized, grossAreaFt2: removeFloatError(lengthFt * heightFt) };
}

export function setSurfaceArea(surface: SurfaceDraft, grossAreaFt2: number): SurfaceDraft {
  return { ...surface, grossAreaFt2, lengthFt: undefined, heightFt: undefined };
}
