import { formatEquipmentName } from '../../../domain/equipment';
import type { Company } from '../../../domain/settings';
import { EQUIPMENT_REPORT_KIND, renderEquipmentReport } from '../../../reports/equipmentReport';
import type { SharedEquipment } from '../../../reports/equipmentSummary';
import { createExportFileName } from '../../../reports/exportFileName';
import type { ImageOptions } from '../../../services/ImagePicker';
import type { Services } from '../../../services/Services';
import type { OutgoingFile } from '../../../services/Sharer';
import { deleteExpiredExports, printExportFile } from '../../export/exportFiles';
import { loadDocumentContext } from '../../export/loadDocumentContext';

/** More than 300 dpi at half the width of a page. */
const printedPhotoOptions: ImageOptions = { maxSidePx: 1200, format: 'jpeg' };

/** Resolves to undefined for a file that is missing or cannot be decoded. */
async function loadPhotoDataUri(
  { fileStore, imagePicker, errorReporter }: Services,
  fileName: string,
): Promise<string | undefined> {
  if (!(await fileStore.hasFile('images', fileName))) return undefined;
  try {
    return await imagePicker.createDataUri(
      fileStore.getUri('images', fileName),
      printedPhotoOptions,
    );
  } catch (error) {
    errorReporter.captureException(error);
    return undefined;
  }
}

/** Photos that the app hides, because library access is denied, stay out of the PDF too. */
async function loadPhotoDataUris(
  services: Services,
  fileNames: readonly string[],
): Promise<(string | undefined)[]> {
  if ((await services.imagePicker.getLibraryPermission()) === 'denied') return [];
  const dataUris = [];
  // One at a time, because a decoded photo takes more than 10 MB.
  for (const fileName of fileNames) dataUris.push(await loadPhotoDataUri(services, fileName));
  return dataUris;
}

export async function printEquipmentPdf(
  services: Services,
  equipment: SharedEquipment,
  company: Company,
): Promise<OutgoingFile> {
  const { unit } = equipment;
  await deleteExpiredExports(services);
  const context = await loadDocumentContext(services, company);
  const photoDataUris = await loadPhotoDataUris(services, unit.photoFileNames);
  const markup = renderEquipmentReport({ ...equipment, photoDataUris }, context);
  // The serial number tells two units of one model apart.
  const subject = `${formatEquipmentName(unit)} ${unit.serial}`;
  const fileName = createExportFileName(subject, EQUIPMENT_REPORT_KIND, 'pdf', context.date);
  return printExportFile(services, fileName, markup, context.layout);
}
