import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { formatEquipmentName } from '../../../domain/equipment';
import {
  createEquipmentSummaryText,
  type SharedEquipment,
} from '../../../reports/equipmentSummary';
import { useCompany, useServices } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';
import { useToday } from '../../../store/useToday';
import { useShareAnchor } from '../../export/useShareAnchor';
import { printEquipmentPdf } from './printEquipmentPdf';

export function ShareButton(equipment: SharedEquipment): ReactElement {
  const services = useServices();
  const company = useCompany();
  const today = useToday();
  const runTask = useTaskRunner();
  const { anchorRef, measureAnchor } = useShareAnchor();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isPrinting, setIsPrinting] = useState(false);
  const title = formatEquipmentName(equipment.unit);

  function sharePdf(): void {
    runTask('The PDF could not be shared.', async () => {
      setIsPrinting(true);
      const file = await printEquipmentPdf(services, equipment, company).finally(() =>
        setIsPrinting(false),
      );
      await services.sharer.shareFile(file, { title, anchor: measureAnchor() });
    });
  }

  function shareText(): void {
    const text = createEquipmentSummaryText(equipment, company, today);
    runTask('The summary could not be shared.', () => services.sharer.shareText(text, { title }));
  }

  return (
    <>
      <Button
        ref={anchorRef}
        label="Share"
        icon="export-variant"
        variant="navy"
        isBusy={isPrinting}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={`Share ${title}`}
          actions={[
            {
              label: 'PDF',
              help: 'Nameplate, log and photos under your company header',
              icon: 'file-document-outline',
              onPress: sharePdf,
            },
            {
              label: 'Text summary',
              help: 'Nameplate and log, for a message or an email',
              icon: 'message-text-outline',
              onPress: shareText,
            },
          ]}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
