import { createHouse } from '../../test/support/createHouse';
import type { Project } from './project';
import {
  resetDucts,
  resolveDuctMethod,
  resolveLeakageMethod,
  selectLeakageMethod,
  setDuctSpace,
} from './systemEdits';

const house: Project = { ...createHouse(1), tightness: undefined, ducts: undefined };

describe('selectLeakageMethod', () => {
  const everyValue = {
    infiltrationAch: 0.5,
    heatingAch: 0.6,
    coolingAch: 0.3,
    tightness: 'tight',
    blowerDoorCfm50: 1500,
    blowerDoorAch50: 7,
  } as const;

  it.each([
    ['ach', ['infiltrationAch']],
    ['seasonalAch', ['heatingAch', 'coolingAch']],
    ['tightness', ['tightness']],
    ['cfm50', ['blowerDoorCfm50']],
    ['ach50', ['blowerDoorAch50']],
  ] as const)('keeps only the fields of %s', (method, expectedFields) => {
    const project = selectLeakageMethod({ ...house, ...everyValue }, method);
    expect(Object.keys(everyValue).filter((field) => field in project)).toEqual(expectedFields);
  });

  it('carries one rate over to both seasons', () => {
    const project = selectLeakageMethod({ ...house, infiltrationAch: 0.5 }, 'seasonalAch');
    expect(project).toMatchObject({ heatingAch: 0.5, coolingAch: 0.5 });
  });

  it('leaves the rate unanswered when the seasons differed', () => {
    const project = selectLeakageMethod({ ...house, heatingAch: 0.6, coolingAch: 0.3 }, 'ach');
    expect(resolveLeakageMethod(project)).toBeUndefined();
  });
});

describe('resolveDuctMethod', () => {
  it('reads a loss of 0 as no ducts', () => {
    expect(resolveDuctMethod({ ...house, ductLossPct: 0 })).toBe('none');
  });

  it('stays with a chosen percentage at 0', () => {
    expect(resolveDuctMethod({ ...house, ductLossPct: 0 }, 'percent')).toBe('percent');
  });

  it('is unanswered once the answer of no ducts is undone', () => {
    expect(resolveDuctMethod(house, 'none')).toBeUndefined();
  });

  it('shows an entered figure that has no base percentage', () => {
    expect(resolveDuctMethod({ ...house, ductSensiblePct: 20 })).toBe('percent');
  });
});

describe('duct edits', () => {
  const ducts = { location: 'attic130Radial', rValue: 4, sealing: 'unsealed' } as const;

  it('leaves the ducts unanswered after a change of method', () => {
    const project = resetDucts({ ...house, ducts, ductLatentBtuh: 500 }, 'percent');
    expect(resolveDuctMethod(project)).toBeUndefined();
  });

  it('keeps the layout, insulation and sealing in another space', () => {
    const project = setDuctSpace({ ...house, ducts }, 'attic95');
    expect(project.ducts).toEqual({ ...ducts, location: 'attic95Radial' });
  });
});
