import { createUnit } from '../../test/support/createUnit';
import { formatEquipmentCaption } from './equipment';

describe('formatEquipmentCaption', () => {
  const unnamedUnit = createUnit({ make: '', model: '' });

  it('gives the type and the site', () => {
    expect(formatEquipmentCaption(createUnit(), '9 Elm Road')).toBe('AC condenser · 9 Elm Road');
  });

  it('omits a type that serves as the name', () => {
    expect(formatEquipmentCaption(unnamedUnit, '9 Elm Road')).toBe('9 Elm Road');
  });

  it('says what is missing when a unit has only a type', () => {
    expect(formatEquipmentCaption(unnamedUnit, undefined)).toBe('No make or model');
  });
});
