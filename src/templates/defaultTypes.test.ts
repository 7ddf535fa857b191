import { createEnvelopeType } from '../catalog/typeFactories';
import { getConstruction } from '../catalog/constructions';
import { familiesByCategory } from '../domain/envelopeType';
import { createBlankProject, type Project } from '../domain/project';
import { defaultSettings } from '../domain/settings';
import { ensureEnvelopeType, ensureWindowType, getEnvelopeRole } from './defaultTypes';

const blankProject = createBlankProject('project', defaultSettings, new Date(0));
const columbus1978: Project = {
  ...blankProject,
  cityId: '724280',
  typicalHouse: { yearBuilt: 1978, foundation: 'slab' },
};
const createId = (): string => 'new';

describe('ensureEnvelopeType', () => {
  it.each([
    'wall',
    'garageWall',
    'basementWall',
    'atticCeiling',
    'roof',
    'door',
    ...familiesByCategory.floor,
  ] as const)('adds an assumed type for the role %s to a blank project', (role) => {
    const { envelopeTypes } = ensureEnvelopeType(blankProject, role, createId).project;
    expect(envelopeTypes.map((type) => [getEnvelopeRole(type), type.isAssumed])).toEqual([
      [role, true],
    ]);
  });

  it('follows the era and climate zone of a typical house', () => {
    const { project } = ensureEnvelopeType(columbus1978, 'wall', createId);
    expect(project.envelopeTypes[0]?.constructionNo).toBe('W12A-7-W');
  });

  it('returns the most used type of the role and leaves the project unchanged', () => {
    const project: Project = {
      ...blankProject,
      envelopeTypes: [
        createEnvelopeType('garage', getConstruction('W12P-11')),
        createEnvelopeType('siding', getConstruction('W12A-13-V')),
        createEnvelopeType('brick', getConstruction('W12A-11-B')),
      ],
      rooms: [
        {
          id: 'room',
          name: 'Den',
          floorAreaFt2: 100,
          ceilingHeightFt: 8,
          surfaces: ['garage', 'garage', 'brick'].map((envelopeTypeId, index) => ({
            id: `surface-${index}`,
            envelopeTypeId,
            orientation: 'N',
            grossAreaFt2: 80,
            openings: [],
          })),
        },
      ],
    };
    expect(ensureEnvelopeType(project, 'wall', createId)).toEqual({ project, typeId: 'brick' });
  });
});

describe('ensureWindowType', () => {
  it('adds an assumed window of the era', () => {
    expect(ensureWindowType(columbus1978, createId).project.glazingTypes).toMatchObject([
      { kind: 'window', name: 'Double pane, clear', isAssumed: true },
    ]);
  });

  it('reuses the window type that the project has', () => {
    const first = ensureWindowType(blankProject, createId);
    expect(ensureWindowType(first.project, () => 'second')).toEqual(first);
  });
});
