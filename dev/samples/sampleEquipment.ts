import { subHours } from 'date-fns/subHours';

import { addCalendarDays, addCalendarMonths, toCalendarDate } from '../../src/domain/calendarDate';
import type { Equipment, MaintenanceEntry } from '../../src/domain/equipment';

type SampleUnit = Omit<Equipment, 'photoFileNames' | 'createdAt' | 'updatedAt'>;

const alderStreet = { projectId: 'sample-alder', site: '14 Alder Street' };

/** Five units, dated from `now` so that one is always overdue and one due soon. */
export function createSampleEquipment(now: Date): Equipment[] {
  const today = toCalendarDate(now);

  function createAnnualService(daysUntilDue: number, description: string): MaintenanceEntry {
    const nextDue = addCalendarDays(today, daysUntilDue);
    return {
      id: 'annual-service',
      date: addCalendarMonths(nextDue, -12),
      technician: 'Luis Ortiz',
      work: `Annual service\n${description}`,
      nextDue,
    };
  }

  const units: SampleUnit[] = [
    {
      ...alderStreet,
      id: 'sample-condenser',
      type: 'acCondenser',
      make: 'Carrier',
      model: '24ACC648',
      serial: '4006A17320',
      capacity: '4 tons',
      refrigerant: 'R-410A',
      installDate: '2006',
      location: 'Side yard',
      maintenanceEntries: [
        {
          id: 'repair',
          date: addCalendarMonths(today, -30),
          technician: 'Sam Okafor',
          work: 'Repair\nReplaced run capacitor',
          parts: '45/5 µF capacitor',
        },
        createAnnualService(-26, 'Cleaned coil, checked charge'),
      ],
    },
    {
      ...alderStreet,
      id: 'sample-furnace',
      type: 'furnace',
      make: 'Goodman',
      model: 'GMS80804',
      serial: '0910554821',
      capacity: '80,000 Btuh',
      installDate: '2009-11-04',
      location: 'Basement',
      maintenanceEntries: [createAnnualService(22, 'Cleaned flame sensor, checked draft')],
    },
    {
      id: 'sample-heat-pump',
      type: 'heatPump',
      make: 'Trane',
      model: '4TWR4036',
      serial: '21153KL42F',
      capacity: '3 tons',
      refrigerant: 'R-410A',
      installDate: '2021',
      site: '220 Birch Lane',
      location: 'Rear patio',
      maintenanceEntries: [createAnnualService(275, 'Checked defrost cycle')],
    },
    {
      id: 'sample-water-heater',
      type: 'waterHeater',
      make: 'Rheem',
      model: 'XG40T06',
      serial: 'Q341812907',
      capacity: '40 gal',
      installDate: '2018',
      site: '220 Birch Lane',
      location: 'Garage',
      maintenanceEntries: [createAnnualService(215, 'Flushed tank, tested relief valve')],
    },
    {
      id: 'sample-mini-split',
      type: 'heatPump',
      make: 'Mitsubishi',
      model: 'MUZ-FH12NA',
      serial: '7001843T',
      capacity: '1 ton',
      refrigerant: 'R-410A',
      site: 'Maple Court Dental',
      location: 'Roof',
      maintenanceEntries: [],
    },
  ];
  return units.map((unit, index) => {
    const timestamp = subHours(now, index + 1).toISOString();
    return { ...unit, photoFileNames: [], createdAt: timestamp, updatedAt: timestamp };
  });
}
