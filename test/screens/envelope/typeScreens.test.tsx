import { screen, within } from '@testing-library/react-native';

import type { Project } from '../../../src/domain/project';
import { createHouse } from '../../support/createHouse';
import { loadStoredProject } from '../../support/loadStoredProject';
import {
  advanceTime,
  enterText,
  getInput,
  openProject,
  openSection,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const house = createHouse(2);
const emptyHouse: Project = { ...house, rooms: [], envelopeTypes: [], glazingTypes: [] };
const assumedHouse: Project = {
  ...house,
  envelopeTypes: house.envelopeTypes.map((type) => ({ ...type, isAssumed: true })),
};

async function openTypes(section: string, project: Project) {
  const services = await renderApp({ projects: [project] });
  await openProject(project.name);
  await openSection(section);
  return () => loadStoredProject(services, project.id);
}

async function startEnvelopeType() {
  const loadProject = await openTypes('Envelope types', emptyHouse);
  await pressControl('Add envelope type');
  return loadProject;
}

function listAssumedIds(project: Project) {
  return project.envelopeTypes.filter((type) => type.isAssumed).map((type) => type.id);
}

describe('a library type', () => {
  it('is found by search and takes the number and name of its construction', async () => {
    const loadProject = await startEnvelopeType();
    await pressControl(/^Construction:/);
    await enterText('Search constructions', '2x4 r13 brick');
    await pressControl(/^W12A-13-B,/);
    await pressControl('Save');

    expect((await loadProject()).envelopeTypes).toMatchObject([
      {
        constructionNo: 'W12A-13-B',
        family: 'woodFrameBrickVeneer',
        name: expect.stringMatching(/R-13/),
      },
    ]);
  });

  it('is narrowed by family', async () => {
    await startEnvelopeType();
    await pressControl(/^Construction:/);
    await pressControl('Log');

    const rows = screen.getAllByLabelText(/, U \d/);
    expect(rows.filter((row) => !/log/i.test(row.props.accessibilityLabel))).toEqual([]);
  });

  it('offers custom values when nothing matches', async () => {
    await startEnvelopeType();
    await pressControl(/^Construction:/);
    await enterText('Search constructions', 'cardboard');
    await pressControl('Enter my own values');

    expect(getInput('U-factor')).toBeTruthy();
  });

  it('asks for a construction when saved without one', async () => {
    await startEnvelopeType();
    await pressControl('Save');

    expect(screen.getAllByText('Pick a construction, or choose Custom')).not.toHaveLength(0);
  });
});

describe('a custom type', () => {
  it('is a frame wall unless another family is chosen', async () => {
    const loadProject = await startEnvelopeType();
    await pressControl('Custom');
    await enterText('U-factor', '0.081');
    await pressControl('Save');

    expect((await loadProject()).envelopeTypes).toMatchObject([
      { name: 'Frame wall', family: 'woodFrame', uFactor: 0.081, cltdGroup: 'wallD' },
    ]);
  });

  it('takes an F-factor when it is a slab', async () => {
    const loadProject = await startEnvelopeType();
    await pressControl('Floor');
    await pressControl('Custom');
    await enterText('F-factor', '1.358');
    await pressControl('Save');

    expect((await loadProject()).envelopeTypes).toMatchObject([
      { family: 'slab', fFactor: 1.358, uFactor: expect.closeTo(0.14, 2), cltdGroup: 'ground' },
    ]);
  });

  it('offers R-13 for a U-factor of 13', async () => {
    const loadProject = await openTypes('Envelope types', house);
    await pressControl(/^2×4 wall/);
    await enterText('U-factor', '13');
    await pressControl('Use R-13');

    expect((await loadProject()).envelopeTypes[0]?.uFactor).toBeCloseTo(1 / 13);
  });

  it('stores neither a U-factor of 13 nor its prefix', async () => {
    const loadProject = await openTypes('Envelope types', house);
    await pressControl(/^2×4 wall/);
    await enterText('U-factor', '13');

    expect((await loadProject()).envelopeTypes[0]?.uFactor).toBe(0.089);
  });

  it('offers 0.30 for an SHGC of 30, and keeps the stored value until then', async () => {
    const loadProject = await openTypes('Window types', house);
    await pressControl(/^Double low-e/);
    await enterText('SHGC', '30');

    expect(screen.getByLabelText('Use 0.30')).toBeTruthy();
    expect((await loadProject()).glazingTypes[0]?.shgc).toBe(0.4);
  });
});

describe('a stored type', () => {
  it('changes its cooling group with its roof finish', async () => {
    const loadProject = await openTypes('Envelope types', house);
    await pressControl(/^Attic ceiling/);
    await pressControl('Vented attic');

    expect((await loadProject()).envelopeTypes[1]?.cltdGroup).toBe('attic150');
  });

  it('keeps an overridden cooling group when its U-factor changes', async () => {
    const loadProject = await openTypes('Envelope types', house);
    await pressControl(/^2×4 wall/);
    await pressControl('More detail: cooling group');
    await pressControl(/^Cooling group:/);
    await pressControl(/^Wall group K/);
    await enterText('U-factor', '0.2');

    expect((await loadProject()).envelopeTypes[0]?.cltdGroup).toBe('wallK');
  });

  it('offers no other category while it is in use', async () => {
    await openTypes('Envelope types', house);
    await pressControl(/^2×4 wall/);

    expect(screen.queryByLabelText('Category')).toBeNull();
  });

  it('names the rooms that lack a depth when it becomes a basement wall', async () => {
    await openTypes('Envelope types', house);
    await pressControl(/^2×4 wall/);
    await pressControl(/^Family:/);
    await pressControl('Basement wall, hollow block');

    expect(screen.getByText(/depth below grade in Living room, Kitchen/)).toBeTruthy();
  });

  it('is duplicated with other shading, and stays as it was', async () => {
    const loadProject = await openTypes('Window types', house);
    await pressControl(/^Double low-e/);
    await pressControl('Duplicate type');
    await pressControl('Drapes');
    await pressControl('Save');

    expect((await loadProject()).glazingTypes).toMatchObject([
      { name: 'Double low-e, vinyl', intShade: 'blinds' },
      { name: 'Double low-e, vinyl (copy)', intShade: 'drapes', shgc: 0.4, overhangDepthFt: 1.5 },
    ]);
  });
});

it('asks for no overhang on a skylight', async () => {
  await openTypes('Skylight types', house);
  await pressControl('Add skylight type');

  expect(screen.getByText('Internal shading')).toBeTruthy();
  expect(screen.queryByText('Overhang depth')).toBeNull();
});

describe('deleting', () => {
  it('refuses a door type that only an opening uses, and names its room', async () => {
    const loadProject = await openTypes('Envelope types', house);
    await pressControl(/^Insulated steel door/);
    await pressControl('Delete');

    const dialog = within(screen.getByLabelText('This type is in use'));
    expect(dialog.getByText('Kitchen')).toBeTruthy();
    expect(dialog.queryByText('Living room')).toBeNull();
    expect((await loadProject()).envelopeTypes).toHaveLength(4);
  });

  it('refuses a window type in use', async () => {
    await openTypes('Window types', house);
    await pressControl(/^Double low-e/);
    await pressControl('Delete');

    const dialog = within(screen.getByLabelText('This type is in use'));
    expect(dialog.getByText('Living room, Kitchen')).toBeTruthy();
  });

  it('removes an unused type and returns to the list', async () => {
    await openTypes('Window types', { ...house, rooms: [] });
    await pressControl(/^Double low-e/);
    await pressControl('Delete');
    await advanceTime(500);

    expect(screen.getByText('No window types yet')).toBeTruthy();
  });
});

describe('an assumed type', () => {
  it('is confirmed alone', async () => {
    const loadProject = await openTypes('Envelope types', assumedHouse);
    await pressControl('Confirm Slab, R-10 edge');

    expect(listAssumedIds(await loadProject())).toEqual(['wall', 'ceiling', 'door']);
  });

  it('is confirmed with all the others', async () => {
    const loadProject = await openTypes('Envelope types', assumedHouse);
    await pressControl('Confirm all');

    expect(listAssumedIds(await loadProject())).toEqual([]);
  });

  it('is confirmed by a change', async () => {
    const loadProject = await openTypes('Envelope types', assumedHouse);
    await pressControl(/^2×4 wall/);
    await enterText('U-factor', '0.07');

    expect(listAssumedIds(await loadProject())).toEqual(['ceiling', 'slab', 'door']);
  });
});
