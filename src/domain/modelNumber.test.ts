import { findNominalCapacityBtuh, formatNominalCapacity } from './modelNumber';

describe('findNominalCapacityBtuh', () => {
  it.each([
    ['Trane', '4TTR4036', 3],
    ['Trane', ' 4twr6024h1000a ', 2],
    ['Trane', 'TTR030C100A', 2.5],
    ['American Standard', '4A7A4042L1000A', 3.5],
    ['Carrier', '24ACC636', 3],
    ['Carrier', '25HCB648A003', 4],
    ['Carrier', '38CKC024340', 2],
    ['Carrier', '38MAQB12R--3', 1],
    ['Carrier', 'FB4CNF030L00', 2.5],
    ['Bryant', '113ANA060000', 5],
    ['Payne', 'PA13NA018', 1.5],
    ['Goodman', 'GSH130241AC', 2],
    ['Goodman', 'GSXC180481', 4],
    ['Goodman', 'GSXN403010', 2.5],
    ['Amana', 'ASZ160601', 5],
    ['Daikin', 'DX14SA0361', 3],
    ['Daikin', 'FTXS12LVJU', 1],
    ['York', 'YCE48B21SA', 4],
    ['York', 'YCJF30S41S1', 2.5],
    ['Coleman', 'TC4B2422S', 2],
    ['Lennox', 'XC21-036-230', 3],
    ['Lennox', '13ACX-024-230', 2],
    ['Lennox', 'ML14XC1-042-230', 3.5],
    ['Rheem', 'RA1436AJ1NA', 3],
    ['Rheem', 'RA14AZ24AJ1NA', 2],
    ['Rheem', '13AJN30A01', 2.5],
    ['Ruud', 'UAND-048JAZ', 4],
    ['Heil', 'N4A336AKB', 3],
    ['Mitsubishi', 'MSZ-GL09NA', 0.75],
    ['Mitsubishi', 'MXZ-3C24NA2', 2],
    ['Fujitsu', 'AOU9RLS3', 0.75],
    ['LG', 'LSU180HSV5', 1.5],
    ['LG', 'LMU24CHV', 2],
  ])('reads %s %s as %d tons', (_make, model, expectedTons) => {
    expect(findNominalCapacityBtuh(model)).toBe(expectedTons * 12000);
  });

  it.each([
    ['furnace', 'TUD060C936A'],
    ['furnace', '59SC5A060S171114'],
    ['furnace', '310AAV036070'],
    ['furnace', 'PG8MAA036070'],
    ['furnace', 'GMSS960603BN'],
    ['furnace', 'TM9V060B12MP11'],
    ['furnace', 'ML180UH070E36A'],
    ['furnace', 'RGPH-07EAMER'],
    ['furnace', 'N9MSE0601714A'],
    ['water heater', 'XE30S06ST45U1'],
    ['water heater', 'RG240T6N'],
    ['water heater', 'GCR-30'],
    ['metric mini-split', 'MSZ-AP42VG'],
    ['20-ton commercial unit', '38AKS024'],
    ['partial model', '4TTR403'],
    ['bare size', '036'],
    ['blank', ''],
  ])('suggests nothing for the %s %s', (_description, model) => {
    expect(findNominalCapacityBtuh(model)).toBeUndefined();
  });
});

describe('formatNominalCapacity', () => {
  it.each([
    [36000, '3 tons'],
    [30000, '2.5 tons'],
    [12000, '1 ton'],
    [15000, '15,000 Btuh'],
    [6000, '6,000 Btuh'],
  ])('formats %d as %s', (capacityBtuh, expectedText) => {
    expect(formatNominalCapacity(capacityBtuh)).toBe(expectedText);
  });
});
