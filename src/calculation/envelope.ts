import type { EnvelopeType } from '../domain/envelopeType';
import type { DesignBasis } from './designBasis';
import { createGlassCurve, type GlassCurve } from './glassCurve';
import { addGlazingLoads } from './glazing';
import type { RoomLedger } from './ledger';
import type { LoadInput } from './loadInput';
import { addDoorLoads, addSurfaceLoads, getExposedWallAreaFt2 } from './opaque';
import { createSolarCache } from './solar';

/** What the whole-house loads need to know about one room's envelope. */
export interface RoomEnvelope {
  exposedWallAreaFt2: number;
  glassCurve: GlassCurve;
}

/** Adds every surface and opening to the ledger of its room. */
export function addEnvelopeLoads(
  ledgers: readonly RoomLedger[],
  input: LoadInput,
  basis: DesignBasis,
): RoomEnvelope[] {
  const envelopeTypes = new Map(input.envelopeTypes.map((type) => [type.id, type]));
  const glazingTypes = new Map(input.glazingTypes.map((type) => [type.id, type]));
  const getSolarMultipliers = createSolarCache(input.city.lat);

  function getEnvelopeType(typeId: string): EnvelopeType {
    const type = envelopeTypes.get(typeId);
    if (!type) throw new RangeError(`typeId must name a type of the input, received ${typeId}`);
    return type;
  }

  return ledgers.map((ledger) => {
    let exposedWallAreaFt2 = 0;
    const hourlyGains: number[][] = [];
    for (const surface of ledger.room.surfaces) {
      const surfaceType = getEnvelopeType(surface.envelopeTypeId);
      addSurfaceLoads(ledger, surface, surfaceType, basis);
      exposedWallAreaFt2 += getExposedWallAreaFt2(ledger.room, surface, surfaceType);

      for (const opening of surface.openings) {
        const glazing = glazingTypes.get(opening.typeId);
        if (glazing) {
          hourlyGains.push(
            addGlazingLoads(ledger, surface, opening, glazing, basis, getSolarMultipliers),
          );
        } else {
          addDoorLoads(ledger, surface, opening, getEnvelopeType(opening.typeId), basis);
        }
      }
    }
    return { exposedWallAreaFt2, glassCurve: createGlassCurve(hourlyGains) };
  });
}
