import { screen, within } from '@testing-library/react-native';

import { createHouse } from '../support/createHouse';
import { loadStoredProject } from '../support/loadStoredProject';
import {
  advanceTime,
  enterText,
  openProject,
  openSection,
  pressControl,
  renderApp,
} from '../support/renderApp';

function readTotal(name: string): number {
  const label: string = screen.getByLabelText(new RegExp(`^${name} load:`)).props['aria-label'];
  return Number(label.replace(/[^\d.]/g, ''));
}

describe.each(['phone', 'tablet'] as const)('on a %s', (size) => {
  it('check 5: a fourth person raises the cooling total within one second, unsaved', async () => {
    const house = { ...createHouse(2), people: 3, ducts: undefined, ductLossPct: 0 };
    await renderApp({ size, projects: [house] });
    await openProject(house.name);
    await openSection('Internal & ventilation');
    const sensibleBefore = readTotal('Sensible cooling');
    const tonsBefore = readTotal('Total cooling');

    await enterText('People', '4');
    await advanceTime(900);

    expect(readTotal('Sensible cooling') - sensibleBefore).toBe(230);
    expect(readTotal('Total cooling')).toBeGreaterThan(tonsBefore);
  });

  it('check 10: deleting an envelope type in use is refused and lists the room', async () => {
    const house = createHouse(1);
    const services = await renderApp({ size, projects: [house] });
    await openProject(house.name);
    await openSection('Envelope types');
    await pressControl(/^2×4 wall/);

    await pressControl('Delete');

    const dialog = within(screen.getByLabelText('This type is in use'));
    expect(dialog.getByText('Living room')).toBeTruthy();
    expect((await loadStoredProject(services, house.id)).envelopeTypes).toEqual(
      house.envelopeTypes,
    );
  });
});
