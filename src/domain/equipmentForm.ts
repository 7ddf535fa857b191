import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import { equipmentSchema, type Equipment } from './equipment';
import { formatInstallDate, parseInstallDate } from './installDate';

/** The text and choices of the editor. `installDate` is the text as typed. */
export type EquipmentFormValues = Omit<EquipmentFields, 'installDate'> & { installDate: string };

/** The part of a unit that its editor changes. */
export type EquipmentFields = Omit<
  Equipment,
  'id' | 'maintenanceEntries' | 'createdAt' | 'updatedAt'
>;

/** Parses the editor's values: applies the rules of `equipmentSchema`, and trims the text. */
export function createEquipmentFormSchema(
  today: CalendarDate,
): z.ZodType<EquipmentFields, EquipmentFormValues> {
  return equipmentSchema
    .omit({ id: true, maintenanceEntries: true, createdAt: true, updatedAt: true })
    .extend({
      installDate: z.string().transform((text, context) => {
        const parsed = parseInstallDate(text, today);
        if (parsed.isValid) return parsed.installDate;
        context.addIssue(parsed.message);
        return z.NEVER;
      }),
    })
    .transform((fields) => ({
      ...fields,
      make: fields.make.trim(),
      model: fields.model.trim(),
      serial: fields.serial.trim(),
      capacity: fields.capacity.trim(),
      refrigerant: fields.refrigerant?.trim() || undefined,
      site: fields.site?.trim() || undefined,
      location: fields.location.trim(),
    }));
}

/** The editor's first values. A new unit has no `type` until the user chooses one. */
export function createEquipmentFormValues(
  unit: Partial<EquipmentFields>,
): Partial<EquipmentFormValues> {
  return {
    projectId: unit.projectId,
    type: unit.type,
    make: unit.make ?? '',
    model: unit.model ?? '',
    serial: unit.serial ?? '',
    capacity: unit.capacity ?? '',
    refrigerant: unit.refrigerant ?? '',
    installDate: unit.installDate ? formatInstallDate(unit.installDate) : '',
    site: unit.site ?? '',
    location: unit.location ?? '',
    photoFileNames: unit.photoFileNames ?? [],
  };
}
