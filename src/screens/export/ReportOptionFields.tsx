import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { SwitchField } from '../../components/fields/SwitchField';
import { ListRow } from '../../components/ListRow';
import { getPageLayout } from '../../reports/html/pageLayout';
import type { PaperSize } from '../../services/Printer';
import { useCompany, useServices } from '../../store/AppContext';
import { BORDER_WIDTH, spacing } from '../../theme/metrics';
import type { ReportOptions } from './createReportFiles';
import { FormatOption } from './FormatOption';

const paperLabels: Record<PaperSize, string> = { letter: 'Letter', a4: 'A4' };

interface ReportOptionFieldsProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
  onEditCompany: () => void;
}

export function ReportOptionFields({
  options,
  onChange,
  onEditCompany,
}: ReportOptionFieldsProps): ReactElement {
  const company = useCompany();
  const { paperSize } = getPageLayout(useServices().regionCode);
  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label="Format" gap="sm">
        <FormatOption
          title="PDF report"
          subtitle={`For the homeowner or the permit office, on ${paperLabels[paperSize]} paper`}
          icon="file-document-outline"
          isSelected={options.format === 'pdf'}
          onPress={() => onChange({ ...options, format: 'pdf' })}
        />
        <FormatOption
          title="HTML report and CSV"
          subtitle="For work at a desk, with a spreadsheet of the rooms"
          icon="file-table-outline"
          isSelected={options.format === 'html'}
          onPress={() => onChange({ ...options, format: 'html' })}
        />
      </Column>
      <Column gap="xs" style={styles.details}>
        {options.format === 'html' && (
          <SwitchField
            label="Add line items"
            help="A second CSV with all the arithmetic"
            value={options.includesLineItems}
            onChange={(includesLineItems) => onChange({ ...options, includesLineItems })}
          />
        )}
        <ListRow
          icon="domain"
          title={company.name || 'Add your company'}
          subtitle={
            company.name ? 'Shown at the top of the report' : 'Put your name and logo on the report'
          }
          onPress={onEditCompany}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.xs, paddingHorizontal: spacing.md + BORDER_WIDTH },
});
