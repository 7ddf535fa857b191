import { formatRoofFinish } from './envelopeLabels';
import type { RoofFinish } from './envelopeType';

const finish: RoofFinish = {
  material: 'asphaltShingle',
  color: 'dark',
  isAtticVented: true,
  hasRadiantBarrier: false,
};

describe('formatRoofFinish', () => {
  it('describes the attic and the covering above a ceiling', () => {
    expect(formatRoofFinish(finish, 'atticCeiling')).toBe('Vented attic, dark shingles');
  });

  it('names an unvented attic and its radiant barrier', () => {
    expect(formatRoofFinish({ ...finish, isAtticVented: false, hasRadiantBarrier: true })).toBe(
      'Unvented attic, dark shingles, radiant barrier',
    );
  });

  it('describes only the covering of a roof with no attic', () => {
    expect(formatRoofFinish(finish, 'roof')).toBe('Dark shingles');
  });
});
