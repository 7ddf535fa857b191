import { createEntry, createUnit } from '../../test/support/createUnit';
import type { Equipment } from '../domain/equipment';
import { renderEquipmentReport } from './equipmentReport';
import { createEquipmentSummaryText } from './equipmentSummary';

const company = { name: 'Ortiz Heating', lines: ['(614) 555-0100'] };

function renderReport(unit: Equipment, projectName?: string) {
  return renderEquipmentReport(
    { unit, projectName, photoDataUris: [] },
    {
      company,
      logoDataUri: undefined,
      date: new Date(2027, 0, 10),
      layout: { paperSize: 'letter', marginPt: 36 },
    },
  );
}

describe('renderEquipmentReport', () => {
  it('starts with the company header', () => {
    expect(renderReport(createUnit())).toMatch(/<header.*Ortiz Heating.*<\/header>/s);
  });

  it('escapes every text that a user enters', () => {
    const text = '<script>"A" & B</script>';
    const nameplate = { make: text, model: text, serial: text, capacity: text, refrigerant: text };
    const maintenanceEntries = [createEntry({ technician: text, work: text, parts: text })];
    const unit = createUnit({ ...nameplate, site: text, location: text, maintenanceEntries });
    const markup = renderReport(unit, text);
    expect(markup).not.toContain('<script');
    expect(markup).toContain('&lt;script&gt;&quot;A&quot; &amp; B&lt;/script&gt;');
  });

  it('lists the newest visit first', () => {
    const maintenanceEntries = [
      createEntry({ id: 'older', date: '2024-07-02' }),
      createEntry({ id: 'newer', date: '2025-12-15' }),
    ];
    const markup = renderReport(createUnit({ maintenanceEntries }));
    expect(markup).toMatch(/Dec 15, 2025.*Jul 2, 2024/s);
  });
});

describe('createEquipmentSummaryText', () => {
  it('lists the nameplate, the next service, the log and the sender', () => {
    const maintenanceEntries = [createEntry({ parts: 'Filter', nextDue: '2026-12-15' })];
    const equipment = { unit: createUnit({ maintenanceEntries }), projectName: 'Miller' };
    expect(createEquipmentSummaryText(equipment, company, '2027-01-10')).toBe(`Carrier 24ACC648

Type: AC condenser
Make: Carrier
Model: 24ACC648
Serial number: 4006A17320
Capacity: 4 tons
Refrigerant: R-410A
Install date: 2006
Site: 14 Alder Street
Location: Side yard
Project: Miller

Next service was due Dec 15, 2026 · 26 days overdue

MAINTENANCE LOG

Dec 15, 2025 · Dana Ortiz
Annual service
Parts: Filter
Next due: Dec 15, 2026

Ortiz Heating
(614) 555-0100`);
  });

  it('omits a field that has no value', () => {
    const equipment = { unit: createUnit({ serial: '' }), projectName: undefined };
    const text = createEquipmentSummaryText(equipment, company, '2027-01-10');
    expect(text).not.toMatch(/Serial number|Project/);
  });
});
