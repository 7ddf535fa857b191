import { formatMailBody, formatReportTitle } from '../../reports/loadReport/reportMessage';
import { useCompany, useServices, useUnitSystem } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { createReportFiles, createSingleReportFile, type ReportOptions } from './createReportFiles';
import { deleteExpiredExports } from './exportFiles';
import { loadDocumentContext } from './loadDocumentContext';
import {
  useFileDelivery,
  type Delivery,
  type Destination,
  type FileDelivery,
} from './useFileDelivery';

/** Exports the open project as it is at the moment of the press. */
export function useReportExport(options: ReportOptions): FileDelivery {
  const services = useServices();
  const company = useCompany();
  const unitSystem = useUnitSystem();
  const { calculateNow } = useProjectActions();

  async function createDelivery(destination: Destination): Promise<Delivery> {
    const result = calculateNow();
    if (result.status !== 'calculated') {
      throw new RangeError(`result.status must be "calculated", received "${result.status}"`);
    }
    const context = await loadDocumentContext(services, company);
    const request = { ...options, result, unitSystem, context };
    const title = formatReportTitle(result);
    if (destination === 'share') {
      return { destination, title, file: await createSingleReportFile(services, request) };
    }
    const files = await createReportFiles(services, request);
    if (destination === 'save') return { destination, files };
    const body = formatMailBody(result, unitSystem, company);
    const attachmentUris = files.map((file) => file.uri);
    return { destination, message: { subject: title, body, attachmentUris } };
  }

  return useFileDelivery(createDelivery, () => void deleteExpiredExports(services));
}
