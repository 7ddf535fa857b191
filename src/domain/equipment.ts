import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  longTextSchema,
  shortTextSchema,
  storedFileNameSchema,
  timestampSchema,
} from './commonSchemas';

export const equipmentTypes = [
  'furnace',
  'heatPump',
  'acCondenser',
  'airHandler',
  'boiler',
  'waterHeater',
  'other',
] as const;
export type EquipmentType = (typeof equipmentTypes)[number];

export const equipmentTypeLabels: Record<EquipmentType, string> = {
  furnace: 'Furnace',
  heatPump: 'Heat pump',
  acCondenser: 'AC condenser',
  airHandler: 'Air handler',
  boiler: 'Boiler',
  waterHeater: 'Water heater',
  other: 'Other',
};

export const maintenanceEntrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  technician: shortTextSchema,
  work: longTextSchema.regex(/\S/, 'Describe the work done'),
  parts: longTextSchema.optional(),
  nextDue: calendarDateSchema.optional(),
});
export type MaintenanceEntry = z.infer<typeof maintenanceEntrySchema>;

/** An installed unit with its maintenance log, stored and shared as one aggregate. */
export const equipmentSchema = z.object({
  id: idSchema,
  projectId: idSchema.optional(),
  type: z.enum(equipmentTypes, 'Choose the type of unit'),
  make: shortTextSchema,
  model: shortTextSchema,
  serial: shortTextSchema,
  /** As printed on the nameplate, such as "3 tons" or "40 gal". */
  capacity: shortTextSchema,
  refrigerant: shortTextSchema.optional(),
  /** `YYYY-MM-DD`, or `YYYY` when only the year is known. */
  installDate: z.union([calendarDateSchema, z.string().regex(/^\d{4}$/)]).optional(),
  /** The address or building. */
  site: longTextSchema.optional(),
  /** Where the unit stands at its site. */
  location: shortTextSchema,
  photoFileNames: z.array(storedFileNameSchema),
  maintenanceEntries: z.array(maintenanceEntrySchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Equipment = z.infer<typeof equipmentSchema>;

/** The make and model, or the type of a unit that has neither. */
export function formatEquipmentName(unit: Pick<Equipment, 'type' | 'make' | 'model'>): string {
  return `${unit.make} ${unit.model}`.trim() || equipmentTypeLabels[unit.type];
}

/** The line over a unit's name: its type, unless that is already the name, and its `site`. */
export function formatEquipmentCaption(
  unit: Pick<Equipment, 'type' | 'make' | 'model'>,
  site: string | undefined,
): string {
  const typeLabel = equipmentTypeLabels[unit.type];
  if (formatEquipmentName(unit) !== typeLabel) return joinDetails([typeLabel, site]);
  return site ?? 'No make or model';
}

export const equipmentFieldLabels = {
  type: 'Type',
  make: 'Make',
  model: 'Model',
  serial: 'Serial number',
  capacity: 'Capacity',
  refrigerant: 'Refrigerant',
  installDate: 'Install date',
  site: 'Site',
  location: 'Location',
  projectId: 'Project',
} satisfies Partial<Record<keyof Equipment, string>>;

export const maintenanceFieldLabels = {
  date: 'Date',
  technician: 'Technician',
  work: 'Work done',
  parts: 'Parts',
  nextDue: 'Next due',
} satisfies Partial<Record<keyof MaintenanceEntry, string>>;

/** Joins the parts that are not blank with a middle dot. */
export function joinDetails(parts: readonly (string | undefined)[]): string {
  return parts.filter((part) => part?.trim()).join(' · ');
}
