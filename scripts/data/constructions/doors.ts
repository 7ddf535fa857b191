import { z } from 'zod';

import { createKeyCell, numberCell, readSourceTable } from '../readSourceTable';
import type { Definition } from './definition';

const doorKinds = {
  wood: { prefix: 'D11A', group: 'Wood' },
  insulated: { prefix: 'D11B', group: 'Insulated fiberglass or steel' },
  steel: { prefix: 'D11C', group: 'Steel' },
  garage: { prefix: 'D11D', group: 'Garage door' },
};

const stormDoors = {
  wood: { code: '+SW', label: ', with wood storm door' },
  metal: { code: '+SM', label: ', with metal storm door' },
  any: { code: '+S', label: ', with storm door' },
};

const commonDoorNumbers = ['D11A-SC', 'D11A-PN', 'D11B-FG', 'D11C-UR', 'D11C-PS'];

const doorSchema = z.object({
  kind: createKeyCell(doorKinds),
  code: z.string(),
  name: z.string(),
  storm: createKeyCell(stormDoors).optional(),
  uFactor: numberCell,
});

export function defineDoors(): Definition[] {
  return readSourceTable('doors.csv', doorSchema).map((door) => {
    const { prefix, group } = doorKinds[door.kind];
    const storm = door.storm ? stormDoors[door.storm] : { code: '', label: '' };
    const number = `${prefix}-${door.code}${storm.code}`;
    const name = `${door.name}${storm.label}`;
    return {
      number,
      category: 'door',
      family: 'door',
      group,
      name,
      description: name,
      uFactor: door.uFactor,
      isCommon: commonDoorNumbers.includes(number),
    };
  });
}
