import { publishedHouses } from '../../test/fixtures/houses/publishedHouses';
import { calculateValidProject } from '../../test/support/calculateValidProject';
import { loadKinds } from '../domain/loadComponents';
import { statedErrorsPct } from './methodNotes';

test.each(loadKinds)('the stated %s error is the largest over the published houses', (load) => {
  const errorsPct = Object.values(publishedHouses).flatMap(({ project, publishedBtuh }) => {
    const expectedBtuh = publishedBtuh[load]?.total;
    if (expectedBtuh === undefined) return [];
    const actualBtuh = calculateValidProject(project).loads.totals[`${load}Btuh`];
    return 100 * Math.abs(actualBtuh / expectedBtuh - 1);
  });
  expect(statedErrorsPct[load]).toBe(Math.ceil(Math.max(...errorsPct)));
});
