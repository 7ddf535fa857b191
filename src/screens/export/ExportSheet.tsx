import { useState, type ReactElement } from 'react';

import { describeDraftReason } from '../../calculation/draftReasonText';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useUnitSystem } from '../../store/AppContext';
import { useLiveResult, useProject } from '../../store/OpenProjectContext';
import { useTheme } from '../../theme/ThemeProvider';
import type { ReportOptions } from './createReportFiles';
import { ExportActions } from './ExportActions';
import { NothingToExport } from './NothingToExport';
import { ReportOptionFields } from './ReportOptionFields';

/** With larger text the actions could fill a small phone, so they scroll with the options. */
const MAX_FIXED_ACTIONS_FONT_SCALE = 1.3;

interface ExportSheetProps {
  onCompleteDraft: () => void;
  onEditCompany: () => void;
  onDismiss: () => void;
}

export function ExportSheet({
  onCompleteDraft,
  onEditCompany,
  onDismiss,
}: ExportSheetProps): ReactElement {
  const result = useLiveResult();
  const unitSystem = useUnitSystem();
  const hasFixedActions = useTheme().fontScale <= MAX_FIXED_ACTIONS_FONT_SCALE;
  const projectName = useProject((project) => project.name);
  const [options, setOptions] = useState<ReportOptions>({
    format: 'pdf',
    includesLineItems: false,
  });
  const sheetProps = { title: 'Export report', subtitle: projectName, onDismiss };

  if (result.status !== 'calculated') {
    return (
      <Sheet {...sheetProps}>
        <NothingToExport status={result.status} onComplete={onCompleteDraft} />
      </Sheet>
    );
  }

  const openItems = result.draftReasons.map(
    (reason) => describeDraftReason(reason, unitSystem).title,
  );
  const actions = <ExportActions options={options} />;
  return (
    <Sheet {...sheetProps} footer={hasFixedActions && actions}>
      {openItems.length > 0 && (
        <Notice
          tone="warning"
          title="The report will be marked as a draft"
          message={openItems.join(' · ')}
        >
          <Chip label="Complete it first" trailingIcon="chevron-right" onPress={onCompleteDraft} />
        </Notice>
      )}
      <ReportOptionFields options={options} onChange={setOptions} onEditCompany={onEditCompany} />
      {!hasFixedActions && actions}
    </Sheet>
  );
}
