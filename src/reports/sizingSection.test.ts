import fc from 'fast-check';

import { calculateValidProject } from '../../test/support/calculateValidProject';
import { COLUMBUS_CITY_ID, createHouse } from '../../test/support/createHouse';
import { createProjectArbitrary } from '../../test/support/projectArbitrary';
import {
  createSizedHouse,
  furnaceAndAirConditionerOption,
  heatPumpOption,
} from '../../test/support/sizingFixtures';
import type { Project } from '../domain/project';
import { unitSystems, type UnitSystem } from '../units/quantityKinds';
import { html } from './html/html';
import { renderSizingSection } from './sizingSection';

function renderMarkup(project: Project, unitSystem: UnitSystem = 'IP'): string {
  return html`${renderSizingSection(calculateValidProject(project), unitSystem)}`.markup;
}

const options = [heatPumpOption, furnaceAndAirConditionerOption];
const improvements = { airSealing: { isSelected: true }, windows: { isSelected: false } };

it('renders nothing when no option is chosen and no improvement is selected', () => {
  expect(renderMarkup(createHouse())).toBe('');
});

it('shows the chosen option with its chart, and no other', () => {
  const markup = renderMarkup(createSizedHouse({ options }));
  expect(markup).toContain(heatPumpOption.name);
  expect(markup).toMatch(/Balance point \d+°F/);
  expect(markup).not.toContain(furnaceAndAirConditionerOption.name);
});

it('shows only the selected improvements', () => {
  const markup = renderMarkup(createSizedHouse({ improvements }));
  expect(markup).toContain('Air sealing: Tight');
  expect(markup).not.toContain('New windows');
});

it('gives a draft no verdict', () => {
  const markup = renderMarkup(createSizedHouse({ options }, { applianceBtuh: undefined }));
  expect(markup).toContain('No verdict yet');
  expect(markup).not.toContain('of the load');
});

it('uses no IP unit in SI', () => {
  expect(renderMarkup(createSizedHouse({ options, improvements }), 'SI')).not.toMatch(
    /Btuh|°F|tons/,
  );
});

it('escapes the name of an option', () => {
  const markup = renderMarkup(createSizedHouse({ options: [{ ...heatPumpOption, name: '<i>' }] }));
  expect(markup).toContain('&lt;i&gt;');
});

it('shows only finite figures for any complete project', () => {
  const projects = createProjectArbitrary({ isFullyPopulated: true });
  fc.assert(
    fc.property(projects, fc.constantFrom(...unitSystems), (project, unitSystem) => {
      const markup = renderMarkup(
        {
          ...project,
          cityId: COLUMBUS_CITY_ID,
          absentEnvelopeParts: ['walls', 'ceilingOrRoof', 'floor'],
          sizing: { ...project.sizing, chosenOptionId: project.sizing.options[0]?.id },
        },
        unitSystem,
      );
      expect(markup).toContain('Fit to this house');
      expect(markup).not.toMatch(/NaN|Infinity|undefined/);
    }),
    { numRuns: 40 },
  );
});
