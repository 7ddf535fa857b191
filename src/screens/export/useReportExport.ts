import { useEffect, useRef, useState } from 'react';

import { formatMailBody, formatReportTitle } from '../../reports/loadReport/reportMessage';
import type { ShareAnchor } from '../../services/Sharer';
import { useCompany, useServices, useUnitSystem } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import {
  createReportFiles,
  createSingleReportFile,
  type ReportOptions,
  type ReportRequest,
} from './createReportFiles';
import { deleteExpiredExports } from './exportFiles';
import { loadDocumentContext } from './loadDocumentContext';

export type ExportDestination = 'email' | 'share' | 'save';

/** `creating` writes the files, and `delivering` waits for the system's dialog. */
export type ExportStep = 'creating' | 'delivering';

export type ExportState =
  | { status: 'idle' | 'saved' }
  | { status: 'running' | 'failed'; step: ExportStep; destination: ExportDestination };

/** Opens the system's dialog for files that already exist. Resolves to the resulting status. */
type Delivery = () => Promise<'idle' | 'saved'>;

interface ReportExport {
  state: ExportState;
  startExport: (destination: ExportDestination) => void;
}

/** Exports the open project as it is at that moment. Unmounting cancels an undelivered export. */
export function useReportExport(
  options: ReportOptions,
  measureAnchor: () => ShareAnchor | undefined,
): ReportExport {
  const services = useServices();
  const company = useCompany();
  const unitSystem = useUnitSystem();
  const { calculateNow } = useProjectActions();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function prepareDelivery(
    destination: ExportDestination,
    request: ReportRequest,
  ): Promise<Delivery> {
    const title = formatReportTitle(request.result);
    if (destination === 'share') {
      const file = await createSingleReportFile(services, request);
      return async () => {
        await services.sharer.shareFile(file, { title, anchor: measureAnchor() });
        return 'idle';
      };
    }
    const files = await createReportFiles(services, request);
    if (destination === 'save') {
      return async () =>
        (await services.fileSaver.saveFiles(files)) === 'saved' ? 'saved' : 'idle';
    }
    return async () => {
      await services.mailer.composeMessage({
        subject: title,
        body: formatMailBody(request.result, unitSystem, company),
        attachmentUris: files.map((file) => file.uri),
      });
      return 'idle';
    };
  }

  async function runExport(destination: ExportDestination): Promise<void> {
    const result = calculateNow();
    if (result.status !== 'calculated') return;
    let step: ExportStep = 'creating';
    setState({ status: 'running', step, destination });
    try {
      await deleteExpiredExports(services);
      const context = await loadDocumentContext(services, company);
      const deliverFiles = await prepareDelivery(destination, {
        ...options,
        result,
        unitSystem,
        context,
      });
      if (!isMounted.current) return;
      step = 'delivering';
      setState({ status: 'running', step, destination });
      setState({ status: await deliverFiles() });
    } catch (error) {
      services.errorReporter.captureException(error);
      setState({ status: 'failed', step, destination });
    }
  }

  return { state, startExport: (destination) => void runExport(destination) };
}
