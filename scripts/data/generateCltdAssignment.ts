import { z } from 'zod';

import type { CltdAssignmentAsset } from '../../src/catalog/cltdAssignment';
import {
  cltdGroups,
  envelopeFamilies,
  roofColors,
  roofMaterials,
  roofShades,
} from '../../src/domain/envelopeType';
import { numberCell, readSourceTable } from './readSourceTable';

const groupCell = z.enum(cltdGroups);

const wallGroupSchema = z.object({
  family: z.enum(envelopeFamilies),
  maxUFactor: numberCell.optional(),
  group: groupCell,
});

const roofFinishSchema = z.object({
  material: z.enum(roofMaterials),
  color: z.enum(roofColors),
  vented: groupCell,
  ventedWithBarrier: groupCell,
  unvented: groupCell,
  unventedWithBarrier: groupCell,
  roofShade: z.enum(roofShades),
});

export function generateCltdAssignment(): CltdAssignmentAsset {
  return {
    wallGroups: readSourceTable('wall-cltd-groups.csv', wallGroupSchema),
    roofFinishes: readSourceTable('roof-finish-cltd-groups.csv', roofFinishSchema),
  };
}
