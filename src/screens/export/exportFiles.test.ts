import { subHours } from 'date-fns/subHours';

import { createMemoryFileStore } from '../../../test/fakes/fileStore';
import { createExportFileName } from '../../reports/exportFileName';
import { deleteExpiredExports } from './exportFiles';

async function createServicesWithExport(ageHours: number) {
  const fileStore = createMemoryFileStore();
  const name = createExportFileName('House', 'Rooms', 'csv', subHours(new Date(), ageHours));
  await fileStore.writeFile('exports', name, '');
  return { fileStore, errorReporter: { captureException: jest.fn(), recordScreen: jest.fn() } };
}

describe('deleteExpiredExports', () => {
  it('deletes an export from four days ago', async () => {
    const services = await createServicesWithExport(96);
    await deleteExpiredExports(services);
    expect(await services.fileStore.listNames('exports')).toEqual([]);
  });

  it('keeps an export from yesterday, which a mail may still need', async () => {
    const services = await createServicesWithExport(24);
    await deleteExpiredExports(services);
    expect(await services.fileStore.listNames('exports')).toHaveLength(1);
  });

  it('reports a failed deletion without rejecting', async () => {
    const services = await createServicesWithExport(96);
    services.fileStore.faults.failMatching(/^deleteFile/);
    await deleteExpiredExports(services);
    expect(services.errorReporter.captureException).toHaveBeenCalledTimes(1);
  });
});
