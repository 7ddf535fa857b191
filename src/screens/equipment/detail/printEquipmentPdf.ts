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

/** Photos that the app hides, because library access is denied, stay out of the PDF too. */
async function loadPhotoDataUris(
  { fileStore, imagePicker }: Services,
  fileNames: readonly string[],
): Promise<(string | undefined)[]> {
  if ((await imagePicker.getLibraryPermission()) === 'denied') return [];
  const dataUris = [];
  // One at a time, because a decoded photo takes more than 10 MB.
  for (const fileName of fileNames) {
    const uri = fileStore.getUri('images', fileName);
    const hasFile = await fileStore.hasFile('images', fileName);
    dataUris.push(hasFile ? await imagePicker.createDataUri(uri, printedPhotoOptions) : undefined);
  }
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
